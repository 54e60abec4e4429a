import type { Candidate } from '../../engine/types';
import { commitRawText, commitSelection } from './commit';
import { decodeComposition } from './composition';
import { pressBackspace, pressReturn, pressSpace, typeCharacter } from './keyActions';
import {
  chooseOption,
  createSegmentEditor,
  getResultSegments,
  selectSegment,
} from './segmentEditor';
import type { IdleState, InputState, TypingContext } from './state';
import { commitSuggestion, getSuggestions } from './suggestions';
import type { InputAction } from './types';

const GRID_CANDIDATE_COUNT = 36;

type ActiveState = Exclude<InputState, IdleState>;
type EditingState = Extract<InputState, { kind: 'editingSegment' }>;

function selectCandidate(
  context: TypingContext,
  state: ActiveState,
  candidate: Candidate | undefined,
): InputState {
  return candidate === undefined
    ? state
    : commitSelection(context, state.composition, candidate.segments);
}

function toggleGrid(context: TypingContext, { kind, composition }: ActiveState): InputState {
  if (kind === 'showingGrid') {
    return { kind: 'composing', composition, undo: null };
  }
  const { candidates } = decodeComposition(context, composition, GRID_CANDIDATE_COUNT);
  return { kind: 'showingGrid', composition, candidates };
}

/** The editor lists Thai words, so it stays closed at the daily limit. */
function openSegmentEditor(context: TypingContext, state: ActiveState, index: number): InputState {
  const { composition } = state;
  const candidate: Candidate | undefined = composition.candidates[index];
  if (candidate === undefined || context.plan.getRemainingWordCount() === 0) {
    return state;
  }
  const editor = createSegmentEditor(context.engine, composition, candidate.segments);
  return { kind: 'editingSegment', composition, editor };
}

function applyEditorAction(
  context: TypingContext,
  state: EditingState,
  action: InputAction,
): InputState {
  const { engine } = context;
  const { composition, editor } = state;
  switch (action.kind) {
    case 'selectSegment': {
      const index = composition.run.fixedCount + action.index;
      return action.index >= 0 && index in editor.segments
        ? { ...state, editor: selectSegment(engine, composition, editor, index) }
        : state;
    }
    case 'selectSegmentOption': {
      const option = editor.options[action.index];
      return action.index in editor.options
        ? { ...state, editor: chooseOption(engine, composition, editor, option) }
        : state;
    }
    case 'confirmSegmentEditor': {
      const segments = getResultSegments(engine, editor);
      return commitSelection(context, composition, segments, editor.chosenSegments);
    }
    case 'cancelSegmentEditor':
      return { kind: 'composing', composition, undo: null };
    default:
      return state;
  }
}

function applyCandidateAction(
  context: TypingContext,
  state: ActiveState,
  action: InputAction,
): InputState {
  switch (action.kind) {
    case 'selectRawText':
      return commitRawText(context, state.composition);
    case 'selectCandidate':
      return selectCandidate(context, state, state.composition.candidates[action.index]);
    case 'selectGridCandidate':
      return state.kind === 'showingGrid'
        ? selectCandidate(context, state, state.candidates[action.index])
        : state;
    case 'toggleGrid':
      return toggleGrid(context, state);
    case 'openSegmentEditor':
      return openSegmentEditor(context, state, action.index);
    default:
      return state.kind === 'editingSegment' ? applyEditorAction(context, state, action) : state;
  }
}

/** An action that the state does not offer, such as a tap on an outdated view, changes nothing. */
export function applyThaiAction(
  context: TypingContext,
  state: InputState,
  action: InputAction,
): InputState {
  switch (action.kind) {
    case 'typeCharacter':
      return typeCharacter(context, state, action.character);
    case 'pressSpace':
      return pressSpace(context, state);
    case 'pressReturn':
      return pressReturn(context, state);
    case 'pressBackspace':
      return pressBackspace(context, state, action.isRepeat);
    case 'selectSuggestion': {
      const words = state.kind === 'idle' ? getSuggestions(context) : [];
      return action.index in words ? commitSuggestion(context, words[action.index]) : state;
    }
    default:
      return state.kind === 'idle' ? state : applyCandidateAction(context, state, action);
  }
}

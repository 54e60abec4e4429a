import type { Candidate, Engine, Segment } from '../../engine/types';
import type { KeyboardLearning } from '../../learning/keyboardLearning';
import type { KeyboardPlan } from '../../plan/keyboardPlan';
import type { Settings } from '../../settings/settings';
import type { TextField } from '../document/textField';
import type { TextChange } from './commitChange';
import type { Token } from './latinToken';
import type { Run } from './run';

/** What a transition in Thai mode reads and changes. */
export type TypingContext = Readonly<{
  engine: Engine;
  field: TextField;
  plan: KeyboardPlan;
  learning: KeyboardLearning;
  settings: Settings;
}>;

/** The uncommitted letters, and the committed text that they may still change. */
export type CompositionInput = Readonly<{ buffer: string; run: Run; token: Token | null }>;

export type Composition = CompositionInput &
  Readonly<{ candidates: readonly Candidate[]; spaceCommitsFirstCandidate: boolean }>;

/** What Backspace needs to undo a commit. `composition` is null after a next-word suggestion. */
export type UndoRecord = Readonly<{
  change: TextChange;
  composition: CompositionInput | null;
  revertRecords(): void;
}>;

export type SegmentEditor = Readonly<{
  /** A reading of the whole run and buffer. */
  segments: readonly Segment[];
  selectedIndex: number;
  options: readonly Segment[];
  /** The options that the user has chosen. */
  chosenSegments: readonly Segment[];
}>;

export type IdleState = Readonly<{
  kind: 'idle';
  run: Run | null;
  token: Token | null;
  undo: UndoRecord | null;
  /** The kind of a word that the user finished without a space being inserted after it. */
  unspacedWordKind: 'thai' | 'latin' | null;
}>;

export type InputState =
  | IdleState
  | Readonly<{ kind: 'composing'; composition: Composition; undo: UndoRecord | null }>
  | Readonly<{ kind: 'showingGrid'; composition: Composition; candidates: readonly Candidate[] }>
  | Readonly<{ kind: 'editingSegment'; composition: Composition; editor: SegmentEditor }>;

export const IDLE_STATE: IdleState = {
  kind: 'idle',
  run: null,
  token: null,
  undo: null,
  unspacedWordKind: null,
};

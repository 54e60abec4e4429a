import { isSameSegment } from '../../engine/segments';
import type { Segment } from '../../engine/types';
import { appendRawText, applyWordLimit, diffRuns } from './commitChange';
import {
  createIsolatedInput,
  decodeComposition,
  decodeWithSegments,
  getChangedSegments,
  showComposition,
} from './composition';
import { completesLatinToken, type Token } from './latinToken';
import { listPicks } from './picks';
import { extendRun, type Run } from './run';
import { getSeparator } from './spacing';
import {
  IDLE_STATE,
  type Composition,
  type CompositionInput,
  type InputState,
  type TypingContext,
  type UndoRecord,
} from './state';

/** `contraction` is an apostrophe, which shows that the buffer is an English word. */
type CommitTrigger = 'space' | 'contraction' | 'otherKey';

type Commit = Readonly<{ run: Run; undo: UndoRecord }>;

/** Edits the field and counts the words. Null when earlier words could not be replaced. */
function commitSegments(
  { field, plan, settings: { autoSpace } }: TypingContext,
  composition: CompositionInput,
  segments: readonly Segment[],
  isSpaceKey: boolean,
): Commit | null {
  const allowedSegments = applyWordLimit(composition.run, segments, plan.getRemainingWordCount());
  const run = extendRun(composition.run, allowedSegments, { autoSpace, isSpaceKey });
  const change = diffRuns(composition.run, run, autoSpace);
  if (!field.deleteVerified(change.deletedText)) {
    return null;
  }
  field.commitText(change.insertedText);
  return { run, undo: { change, composition, revertRecords: plan.countWords(change.wordCount) } };
}

/** The reading that leaves the run as it is and the buffer in Latin letters. */
function getRawSegments({ run, buffer }: CompositionInput): readonly Segment[] {
  return appendRawText(run, run.segments, run.input + buffer);
}

function getDefaultSegments(
  context: TypingContext,
  composition: Composition,
  trigger: CommitTrigger,
): readonly Segment[] {
  const { run, buffer, candidates, spaceCommitsFirstCandidate } = composition;
  if (!spaceCommitsFirstCandidate) {
    return getRawSegments(composition);
  }
  if (trigger !== 'contraction') {
    return candidates[0].segments;
  }
  const start = run.input.length;
  return decodeWithSegments(context.engine, composition, [
    { start, end: start + buffer.length, roman: buffer, thai: buffer, kind: 'english' },
  ]);
}

/** Commits the highlighted reading. If the field refuses a reconversion, commits the buffer alone. */
export function commitDefault(
  context: TypingContext,
  composition: Composition,
  trigger: CommitTrigger,
): Commit {
  const segments = getDefaultSegments(context, composition, trigger);
  const commit = commitSegments(context, composition, segments, trigger === 'space');
  if (commit !== null) {
    return commit;
  }
  const isolatedInput = createIsolatedInput(context, composition.buffer);
  return commitDefault(context, decodeComposition(context, isolatedInput), trigger);
}

/** Returns a function that reverts the picks. */
function learnPicks(
  { engine, learning }: TypingContext,
  { run, candidates }: Composition,
  segments: readonly Segment[],
  chosenSegments: readonly Segment[],
): () => void {
  // The segment editor shows the whole reconversion window; a candidate, only what it changes.
  const shownSegments =
    chosenSegments.length > 0 ? segments.slice(run.fixedCount) : getChangedSegments(run, segments);
  const bestSegments = candidates.at(0)?.segments ?? [];
  const isCorrected = segments.some(
    (segment, index) => !isSameSegment(segment, bestSegments[index]),
  );
  const picks = listPicks(shownSegments, chosenSegments, isCorrected);
  return learning.recordPicks(
    picks.map((pick) => ({ ...pick, romanKey: engine.normalizeRoman(pick.roman) })),
  );
}

/** Commits a reading that the user selected. It is final; letters after it stay in the buffer. */
export function commitSelection(
  context: TypingContext,
  composition: Composition,
  segments: readonly Segment[],
  chosenSegments: readonly Segment[] = [],
): InputState {
  const commit = commitSegments(context, composition, segments, false);
  if (commit === null) {
    return showComposition(context, createIsolatedInput(context, composition.buffer));
  }
  const revertPicks = learnPicks(context, composition, commit.run.segments, chosenSegments);
  const undo = {
    ...commit.undo,
    revertRecords: () => {
      revertPicks();
      commit.undo.revertRecords();
    },
  };
  const letters = (composition.run.input + composition.buffer).slice(commit.run.input.length);
  if (letters !== '') {
    return showComposition(context, createIsolatedInput(context, letters), undo);
  }
  const endsInThai = commit.run.segments.at(-1)?.kind === 'thai';
  return { ...IDLE_STATE, undo, unspacedWordKind: endsInThai ? null : 'latin' };
}

/** Commits `buffer` in Latin letters, after restoring the typed text of `token` where possible. */
export function commitLatinToken(
  { field, plan }: TypingContext,
  token: Token | null,
  buffer: string,
): void {
  let latinText = buffer;
  if (token !== null && token.insertedText !== token.typedText) {
    if (field.deleteVerified(token.insertedText)) {
      field.commitText(token.deletedText);
      plan.countWords(-token.wordCount);
      latinText = token.typedText + buffer;
    }
  }
  if (latinText !== '') {
    field.commitText(getSeparator(field.getLeftText(), 'raw', false) + latinText);
  }
}

/** Commits the buffer as it was typed, together with an address that it completes. */
export function commitRawText(context: TypingContext, composition: Composition): InputState {
  const { token, buffer } = composition;
  if (!completesLatinToken(token, buffer)) {
    return commitSelection(context, composition, getRawSegments(composition));
  }
  commitLatinToken(context, token, buffer);
  return { ...IDLE_STATE, unspacedWordKind: 'latin' };
}

/** Null when the committed text could not be verified, and is unchanged. */
export function undoCommit(context: TypingContext, undo: UndoRecord): InputState | null {
  if (!context.field.deleteVerified(undo.change.insertedText)) {
    return null;
  }
  context.field.commitText(undo.change.deletedText);
  undo.revertRecords();
  return undo.composition === null ? IDLE_STATE : showComposition(context, undo.composition);
}

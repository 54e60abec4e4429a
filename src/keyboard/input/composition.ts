import { joinSegments } from '../../engine/segments';
import type { Candidate, Engine, Segment } from '../../engine/types';
import { countAddedWords } from './commitChange';
import { completesLatinToken } from './latinToken';
import { countUnchangedSegments, createRequest, createRun, type Run } from './run';
import type { Composition, CompositionInput, InputState, TypingContext, UndoRecord } from './state';

const BAR_CANDIDATE_COUNT = 5;

/** The segments of a reading that the user sees: the buffer's, and the earlier ones it changes. */
export function getChangedSegments(run: Run, segments: readonly Segment[]): readonly Segment[] {
  return segments.slice(countUnchangedSegments(run, segments));
}

/** Readings that replace different earlier words can look the same in the bar. Keeps the best. */
export function removeDuplicateLabels(
  run: Run,
  candidates: readonly Candidate[],
  autoSpace: boolean,
): Candidate[] {
  const labels = candidates.map(({ segments }) =>
    joinSegments(getChangedSegments(run, segments), autoSpace),
  );
  return candidates.filter((_, index) => labels.indexOf(labels[index]) === index);
}

/** True when `candidate` replaces committed Thai words without increasing their number. */
function isFreeReconversion(run: Run, { segments }: Candidate): boolean {
  const replacedSegments = run.segments.slice(countUnchangedSegments(run, segments));
  return (
    replacedSegments.some(({ kind }) => kind === 'thai') && countAddedWords(run, segments) <= 0
  );
}

/** English readings of the buffer, other than its raw text, after the run's words as they are. */
function listEnglishAlternatives(
  { run, buffer }: CompositionInput,
  candidates: readonly Candidate[],
): Candidate[] {
  const alternativesByText = new Map<string, Candidate>();
  for (const candidate of candidates.filter(({ kind }) => kind === 'english')) {
    const bufferSegments = candidate.segments.filter(({ end }) => end > run.input.length);
    if (bufferSegments[0].start === run.input.length && bufferSegments[0].thai !== buffer) {
      const segments = [...run.segments, ...bufferSegments];
      const text = joinSegments(segments, false);
      alternativesByText.set(text, { ...candidate, text, segments });
    }
  }
  return [...alternativesByText.values()];
}

/** At the daily limit, keeps English alternatives and a best reading that adds no Thai word. */
export function decodeComposition(
  { engine, plan, settings }: TypingContext,
  input: CompositionInput,
  limit: number = BAR_CANDIDATE_COUNT,
): Composition {
  const { buffer, run, token } = input;
  const options = { limit, englishGuess: settings.englishGuess };
  const ranked = engine.getCandidates(createRequest(run, buffer), options);
  const isAtLimit = plan.getRemainingWordCount() === 0;
  const isBestAllowed = !isAtLimit || isFreeReconversion(run, ranked[0]);
  const keptCount = isBestAllowed ? 1 : 0;
  const candidates = isAtLimit
    ? [...ranked.slice(0, keptCount), ...listEnglishAlternatives(input, ranked.slice(keptCount))]
    : removeDuplicateLabels(run, ranked, settings.autoSpace);
  const spaceCommitsFirstCandidate = isBestAllowed && !completesLatinToken(token, buffer);
  return { buffer, run, token, candidates, spaceCommitsFirstCandidate };
}

/** The best reading that contains `requiredSegments`, which follow the run's fixed segments. */
export function decodeWithSegments(
  engine: Engine,
  { run, buffer }: CompositionInput,
  requiredSegments: readonly Segment[],
): readonly Segment[] {
  const request = createRequest(run, buffer);
  const fixedSegments = [...request.fixedSegments, ...requiredSegments];
  const options = { limit: 1, englishGuess: false };
  return engine.getCandidates({ ...request, fixedSegments }, options)[0].segments;
}

/** A buffer for which all committed text is final, and only left context. */
export function createIsolatedInput({ field }: TypingContext, buffer: string): CompositionInput {
  return { buffer, run: createRun(field.getLeftText()), token: null };
}

/** Shows the buffer as marked text and decodes it. */
export function showComposition(
  context: TypingContext,
  input: CompositionInput,
  undo: UndoRecord | null = null,
): InputState {
  context.field.markText(input.buffer);
  return { kind: 'composing', composition: decodeComposition(context, input), undo };
}

import { joinSegments } from '../../engine/joinSegments';
import type { Candidate, Engine, Segment } from '../../engine/types';
import { countAddedWords } from './commitChange';
import { endsInLatinToken } from './latinToken';
import { countUnchangedSegments, createRequest, createRun, type Run } from './run';
import type { Composition, CompositionInput, InputState, TypingContext, UndoRecord } from './state';

const BAR_CANDIDATE_COUNT = 5;

/** The segments of a reading that the user sees: the buffer's, and the earlier ones it changes. */
export function getChangedSegments(run: Run, segments: readonly Segment[]): readonly Segment[] {
  return segments.slice(countUnchangedSegments(run, segments));
}

function isFreeReconversion(run: Run, { segments }: Candidate): boolean {
  const changesRun = countUnchangedSegments(run, segments) < run.segments.length;
  return changesRun && countAddedWords(run, segments) <= 0;
}

function isEnglishAlternative({ run, buffer }: CompositionInput, candidate: Candidate): boolean {
  const segments = getChangedSegments(run, candidate.segments);
  return (
    segments.every(({ kind }) => kind === 'english') && joinSegments(segments, false) !== buffer
  );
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
  const candidates = isAtLimit
    ? ranked.filter(
        (candidate, index) =>
          (index === 0 && isBestAllowed) || isEnglishAlternative(input, candidate),
      )
    : ranked;
  const isLatinToken = token !== null && endsInLatinToken(token.typedText + buffer);
  const spaceCommitsFirstCandidate = isBestAllowed && !isLatinToken;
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

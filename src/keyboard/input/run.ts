import { isSameSegment } from '../../engine/segments';
import type { DecodeRequest, Segment } from '../../engine/types';
import { formatSegments } from './spacing';

/** How many committed words a new buffer may still change; all of them fit in the bar. */
const WINDOW_WORD_COUNT = 3;

/** In letters. Dropping a run's fixed prefix makes the engine decode the window again. */
const MAX_RUN_LENGTH = 150;

/** Consecutive automatic commits, kept as Latin text so that later input can reconvert them. */
export type Run = Readonly<{
  /** The field's text before the run. */
  leftContext: string;
  input: string;
  /** Offsets of `input` at which Space was pressed. */
  boundaries: readonly number[];
  segments: readonly Segment[];
  /** The number of leading segments that have left the reconversion window. */
  fixedCount: number;
  /** Exactly what the run inserted into the field, spaces included. */
  text: string;
}>;

export function createRun(leftContext: string): Run {
  return { leftContext, input: '', boundaries: [], segments: [], fixedCount: 0, text: '' };
}

export function createRequest(run: Run, buffer: string): Required<DecodeRequest> {
  return {
    input: run.input + buffer,
    bufferStart: run.input.length,
    boundaries: run.boundaries,
    leftContext: run.leftContext,
    fixedSegments: run.segments.slice(0, run.fixedCount),
  };
}

/** The run's text after its first `segmentCount` segments. */
export function getTextAfter(run: Run, segmentCount: number, autoSpace: boolean): string {
  const prefix = formatSegments(run.leftContext, run.segments.slice(0, segmentCount), autoSpace);
  return run.text.slice(prefix.length);
}

/** The number of the run's leading segments that the reading `segments` leaves as they are. */
export function countUnchangedSegments(run: Run, segments: readonly Segment[]): number {
  let count = run.fixedCount;
  while (count < run.segments.length && isSameSegment(run.segments[count], segments[count])) {
    count++;
  }
  return count;
}

/** The run after committing `segments`, a reading of its input and of the buffer. */
export function extendRun(
  run: Run,
  segments: readonly Segment[],
  { autoSpace, isSpaceKey }: Readonly<{ autoSpace: boolean; isSpaceKey: boolean }>,
): Run {
  const input = segments.map((segment) => segment.roman).join('');
  const endsWithSpace = isSpaceKey && (autoSpace || segments.at(-1)?.kind !== 'thai');
  return {
    leftContext: run.leftContext,
    input,
    boundaries: isSpaceKey ? [...run.boundaries, input.length] : run.boundaries,
    segments,
    fixedCount: Math.max(run.fixedCount, segments.length - WINDOW_WORD_COUNT),
    text: formatSegments(run.leftContext, segments, autoSpace) + (endsWithSpace ? ' ' : ''),
  };
}

/** Moves the fixed segments of a long run into its left context. */
export function rebaseRun(run: Run, autoSpace: boolean): Run {
  if (run.input.length <= MAX_RUN_LENGTH) {
    return run;
  }
  const segments = run.segments.slice(run.fixedCount);
  const offset = segments[0].start;
  if (run.input.length - offset > MAX_RUN_LENGTH) {
    return createRun(run.text);
  }
  const text = getTextAfter(run, run.fixedCount, autoSpace).trimStart();
  return {
    leftContext: run.text.slice(0, -text.length),
    input: run.input.slice(offset),
    boundaries: run.boundaries.filter((end) => end > offset).map((end) => end - offset),
    segments: segments.map((segment) => ({
      ...segment,
      start: segment.start - offset,
      end: segment.end - offset,
    })),
    fixedCount: 0,
    text,
  };
}

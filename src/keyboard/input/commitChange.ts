import type { Segment } from '../../engine/types';
import { startsInsideGrapheme } from '../document/graphemes';
import { countUnchangedSegments, getTextAfter, type Run } from './run';
import { isThaiWord } from './thaiWords';

/** An edit before the caret. `wordCount` is the net number of Thai words, and may be negative. */
export type TextChange = Readonly<{ deletedText: string; insertedText: string; wordCount: number }>;

function countThaiWords(segments: readonly Segment[]): number {
  return segments.filter(isThaiWord).length;
}

export function countAddedWords(run: Run, segments: readonly Segment[]): number {
  return countThaiWords(segments) - countThaiWords(run.segments);
}

/** `segments`, then the rest of `input` as raw text, split only where Space was pressed. */
export function appendRawText(run: Run, segments: readonly Segment[], input: string): Segment[] {
  const last = segments.at(-1);
  const continuesRawText = last?.kind === 'raw' && !run.boundaries.includes(last.end);
  const result = continuesRawText ? segments.slice(0, -1) : [...segments];
  for (const end of [...run.boundaries, input.length]) {
    const start = result.at(-1)?.end ?? 0;
    if (start < end && end <= input.length) {
      const roman = input.slice(start, end);
      result.push({ start, end, roman, thai: roman, kind: 'raw' });
    }
  }
  return result;
}

/** Keeps at most `remainingWordCount` more Thai words than the run has; the rest becomes raw. */
export function applyWordLimit(
  run: Run,
  segments: readonly Segment[],
  remainingWordCount: number,
): readonly Segment[] {
  const allowedWordCount = countThaiWords(run.segments) + remainingWordCount;
  const firstExcess = segments.filter(isThaiWord).at(allowedWordCount);
  if (firstExcess === undefined) {
    return segments;
  }
  const input = segments.map((segment) => segment.roman).join('');
  return appendRawText(run, segments.slice(0, segments.indexOf(firstExcess)), input);
}

/** The edit that turns the text of `run` into that of `nextRun`. It deletes only whole words. */
export function diffRuns(run: Run, nextRun: Run, autoSpace: boolean): TextChange {
  const wordCount = countAddedWords(run, nextRun.segments);
  const appendedText = nextRun.text.slice(run.text.length);
  if (nextRun.text.startsWith(run.text) && !startsInsideGrapheme(appendedText)) {
    return { deletedText: '', insertedText: appendedText, wordCount };
  }
  const unchangedCount = countUnchangedSegments(run, nextRun.segments);
  return {
    deletedText: getTextAfter(run, unchangedCount, autoSpace),
    insertedText: getTextAfter(nextRun, unchangedCount, autoSpace),
    wordCount,
  };
}

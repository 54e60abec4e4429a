import { distance } from 'fastest-levenshtein';

import type { HeadlessKeyboard } from '../../dev/keyboard/headlessKeyboard';
import { sumValues } from '../data/collections';
import type { EvaluationRow } from './evaluationSets';
import { typeLine } from './typeLine';

export const SPACING_MODES = ['without spaces', 'with spaces'] as const;
export type SpacingMode = (typeof SPACING_MODES)[number];

/** `expected` and `actual` have no spaces. */
export type RowResult = Readonly<{
  typed: string;
  expected: string;
  actual: string;
  isInTop5: boolean;
}>;

/** In percent. */
export type Scores = Readonly<{ top1: number; top5: number; characterErrorRate: number }>;

export function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

export function evaluateRow(
  keyboard: HeadlessKeyboard,
  row: EvaluationRow,
  mode: SpacingMode,
): RowResult {
  const typed = mode === 'with spaces' ? row.input : removeSpaces(row.input);
  const { candidates, fieldText } = typeLine(keyboard, typed);
  const [expected, actual] = [row.expected, fieldText].map(removeSpaces);
  // A candidate starts at the first committed word that it would change.
  const committedText = actual.slice(0, -removeSpaces(candidates[0] ?? '').length);
  const isInTop5 =
    actual === expected ||
    candidates
      .map(removeSpaces)
      .some(
        (text) =>
          expected.endsWith(text) && committedText.startsWith(expected.slice(0, -text.length)),
      );
  return { typed, expected, actual, isInTop5 };
}

function getPercentage(count: number, total: number): number {
  return Number(((100 * count) / total).toFixed(1));
}

export function computeScores(results: readonly RowResult[]): Scores {
  const correctCount = results.filter(({ actual, expected }) => actual === expected).length;
  const editCount = sumValues(results.map(({ actual, expected }) => distance(actual, expected)));
  const characterCount = sumValues(results.map(({ expected }) => expected.length));
  return {
    top1: getPercentage(correctCount, results.length),
    top5: getPercentage(results.filter(({ isInTop5 }) => isInTop5).length, results.length),
    characterErrorRate: getPercentage(editCount, characterCount),
  };
}

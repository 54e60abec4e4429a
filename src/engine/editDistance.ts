import { getSubstitutionTypo, HALF_EDITS_PER_EDIT } from './typos';

/**
 * Damerau–Levenshtein distance in half edits. Any result above `limit` only means "too far", which
 * lets the search stop after a few mismatches instead of filling a table.
 */
export function countHalfEdits(intended: string, typed: string, limit: number): number {
  const intendedLength = intended.length;
  const typedLength = typed.length;

  function countFrom(intendedStart: number, typedStart: number, halfEdits: number): number {
    const lengthDifference = Math.abs(intendedLength - intendedStart - (typedLength - typedStart));
    const minHalfEdits = halfEdits + lengthDifference * HALF_EDITS_PER_EDIT;
    if (minHalfEdits > limit || intendedStart === intendedLength || typedStart === typedLength) {
      return minHalfEdits;
    }
    const intendedLetter = intended[intendedStart];
    const typedLetter = typed[typedStart];
    if (intendedLetter === typedLetter) {
      return countFrom(intendedStart + 1, typedStart + 1, halfEdits);
    }
    const afterEdit = halfEdits + HALF_EDITS_PER_EDIT;
    const afterSubstitution =
      halfEdits + getSubstitutionTypo(intendedLetter, typedLetter).halfEdits;
    const bySubstitution = countFrom(intendedStart + 1, typedStart + 1, afterSubstitution);
    if (afterEdit > limit) {
      return bySubstitution;
    }
    const isTransposed =
      intendedLetter === typed[typedStart + 1] && typedLetter === intended[intendedStart + 1];
    return Math.min(
      bySubstitution,
      countFrom(intendedStart + 1, typedStart, afterEdit),
      countFrom(intendedStart, typedStart + 1, afterEdit),
      isTransposed ? countFrom(intendedStart + 2, typedStart + 2, afterEdit) : limit + 1,
    );
  }

  return countFrom(0, 0, 0);
}

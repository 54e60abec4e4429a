import { convertToCost, convertToScore } from '../cost';
import type { Lexicon } from '../lexicon/readLexicon';

/** Within a sentence, one pick adds at most this much to a word's frequency. */
const MAX_FREQUENCY_PER_PICK = 3e-5;

/** ln(1 + picks) as a cost, which is zero or negative. */
export function getBoostCost(picks: number): number {
  return convertToCost(Math.log(1 + picks));
}

/**
 * Every tapped sentence picks ไม่ and ไป again. At the full boost, such words would soon outweigh
 * context and split longer words, so a common word's picks count for less.
 */
export function getSentenceBoostCost(lexicon: Lexicon, wordId: number, picks: number): number {
  if (picks === 0) {
    return 0;
  }
  const frequency = Math.exp(convertToScore(lexicon.wordCost[wordId]));
  return getBoostCost(picks * Math.min(1, MAX_FREQUENCY_PER_PICK / frequency));
}

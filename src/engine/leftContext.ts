import { MAX_COST } from './cost';
import { findEnglishWordId } from './englishWords';
import { getTransitionCost } from './lexicon/bigrams';
import { MarkerId } from './lexicon/format';
import type { Lexicon } from './lexicon/readLexicon';
import { findThaiWordId } from './lexicon/words';

/** Enough for the last few words, which is all that the language model reads. */
const CONTEXT_LENGTH = 16;
const MAX_WORD_LENGTH = 14;
const UNKNOWN_CHARACTER_COST = 2000;

type Segmentation = Readonly<{ cost: number; wordIds: readonly number[] }>;

/** Viterbi segmentation of unspaced Thai. A character outside any word counts as a user word. */
function segmentThai(lexicon: Lexicon, thai: string): readonly number[] {
  const bestByEnd: Segmentation[] = [{ cost: 0, wordIds: [MarkerId.boundary] }];
  for (let end = 1; end <= thai.length; end++) {
    let best: Segmentation = { cost: MAX_COST, wordIds: [] };
    for (let start = Math.max(0, end - MAX_WORD_LENGTH); start < end; start++) {
      const { cost: startCost, wordIds } = bestByEnd[start];
      const wordId = findThaiWordId(lexicon, thai.slice(start, end));
      const cost =
        wordId === null
          ? startCost + UNKNOWN_CHARACTER_COST * (end - start)
          : startCost + getTransitionCost(lexicon, wordIds[wordIds.length - 1], wordId);
      if (cost < best.cost) {
        best = { cost, wordIds: [...wordIds, wordId ?? MarkerId.userWord] };
      }
    }
    bestByEnd.push(best);
  }
  return bestByEnd[thai.length].wordIds;
}

/**
 * Ids of the last words of `leftContext`, never empty. Punctuation ends a Thai phrase, whereas
 * English carries over apostrophes, commas and numbers, as in "it's ok" and "at 5pm".
 */
export function parseLeftContext(lexicon: Lexicon, leftContext: string): readonly number[] {
  const text = leftContext.slice(-CONTEXT_LENGTH).replace(/ +$/, '');
  const thai = /[ก-ฺเ-๎]+$/.exec(text);
  if (thai !== null) {
    return segmentThai(lexicon, thai[0]);
  }
  const latin = /([a-z]+)(['’][a-z]+)?[\d ,:]*$/i.exec(text);
  const englishWordId = latin && findEnglishWordId(lexicon, latin[1].toLowerCase());
  if (englishWordId !== null) {
    return [englishWordId];
  }
  if (/[\d๐-๙]$/.test(text)) {
    return [MarkerId.number];
  }
  return [latin === null ? MarkerId.boundary : MarkerId.rawText];
}

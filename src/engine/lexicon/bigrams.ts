import { WORD_CLASS_COUNT } from './format';
import type { Lexicon } from './readLexicon';

/** Cost of `wordId` given the previous word: its frequency plus the bigram adjustment. */
export function getTransitionCost(lexicon: Lexicon, previousId: number, wordId: number): number {
  const { bigramStart, bigramWord, wordClass } = lexicon;
  let low = bigramStart[previousId];
  let high = bigramStart[previousId + 1];
  while (low < high) {
    const middle = low + ((high - low) >>> 1);
    const middleWordId = bigramWord[middle];
    if (middleWordId === wordId) {
      return lexicon.bigramCost[middle];
    }
    if (middleWordId < wordId) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  const classIndex = wordClass[previousId] * WORD_CLASS_COUNT + wordClass[wordId];
  return lexicon.backoffCost[previousId] + lexicon.classCost[classIndex] + lexicon.wordCost[wordId];
}

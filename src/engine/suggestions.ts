import { MarkerId } from './lexicon/format';
import type { Lexicon } from './lexicon/readLexicon';
import { getWordKind } from './lexicon/words';

/** A probability of about 0.4%; anything less likely would be noise in the bar. */
const MAX_SUGGESTION_COST = 550;

function isSuggestible(lexicon: Lexicon, wordId: number): boolean {
  const kind = getWordKind(lexicon, wordId);
  const isThai = wordId === MarkerId.repetition || (kind !== 'marker' && kind !== 'english');
  return isThai && lexicon.wordIsProfane[wordId] === 0;
}

/** The words most often seen after `previousId`, best first. */
export function listNextWords(lexicon: Lexicon, previousId: number, limit: number): string[] {
  if (previousId === MarkerId.boundary) {
    return [];
  }
  const { bigramStart, bigramWord, bigramCost } = lexicon;
  const end = Math.min(bigramStart[previousId + 1], bigramWord.length);
  const bigramIndexes: number[] = [];
  for (let index = bigramStart[previousId]; index < end; index++) {
    if (bigramCost[index] <= MAX_SUGGESTION_COST && isSuggestible(lexicon, bigramWord[index])) {
      bigramIndexes.push(index);
    }
  }
  return bigramIndexes
    .sort((first, second) => bigramCost[first] - bigramCost[second])
    .slice(0, limit)
    .map((index) => lexicon.getWordText(bigramWord[index]));
}

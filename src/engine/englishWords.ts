import { MAX_COST } from './cost';
import { countHalfEdits } from './editDistance';
import {
  getBucketIndex,
  getLetterMask,
  listOneEditKeys,
  listTwoEditKeys,
} from './lexicon/indexKeys';
import type { Lexicon } from './lexicon/readLexicon';
import { readString } from './lexicon/strings';
import { findLetterPath, NO_NODE } from './lexicon/trie';
import { HALF_EDIT_COST, HALF_EDITS_PER_EDIT } from './typos';

export type EnglishCorrection = Readonly<{ wordId: number; typoCost: number }>;

const MAX_EDIT_COUNT = 2;
/** Rarity of each edit. English is misspelled by ear as well as mistyped, so all kinds cost alike. */
const MISSPELLING_RARITY_COST = 500;
/** People seldom get the first letter wrong: `adress` is address, not dress. */
const FIRST_LETTER_COST = 300;

function getMisspellingCost(halfEdits: number): number {
  const editCount = Math.ceil(halfEdits / HALF_EDITS_PER_EDIT);
  return halfEdits * HALF_EDIT_COST + editCount * MISSPELLING_RARITY_COST;
}

const MIN_ONE_EDIT_COST = getMisspellingCost(1);
const MIN_TWO_EDIT_COST = getMisspellingCost(HALF_EDITS_PER_EDIT + 1);

/** A cheap necessary test: each edit adds at most one distinct letter and removes at most one. */
function areLettersSimilar(firstMask: number, secondMask: number, editCount: number): boolean {
  let addedLetters = firstMask & ~secondMask;
  let removedLetters = secondMask & ~firstMask;
  for (let edit = 0; edit < editCount; edit++) {
    addedLetters &= addedLetters - 1;
    removedLetters &= removedLetters - 1;
  }
  return addedLetters === 0 && removedLetters === 0;
}

/** `letters` is lowercase. */
export function findEnglishWordId(lexicon: Lexicon, letters: string): number | null {
  const { wordTrieBase, wordTrieLabel, entryStart } = lexicon;
  const node = findLetterPath(wordTrieBase, wordTrieLabel, letters, lexicon.firstEnglishSymbol);
  const isWord = node !== NO_NODE && entryStart[node] < entryStart[node + 1];
  return isWord ? lexicon.entryWord[entryStart[node]] : null;
}

/** The best-scoring English word within two edits; null when `letters` is itself a word. */
export function findEnglishCorrection(lexicon: Lexicon, letters: string): EnglishCorrection | null {
  if (findEnglishWordId(lexicon, letters) !== null) {
    return null;
  }
  const { englishBucketStart, englishBucketWord, englishLetterMask, wordCost, textStart } = lexicon;
  const bucketCount = englishBucketStart.length - 1;
  const letterCount = letters.length;
  const firstLetterCode = letters.charCodeAt(0);
  const letterMask = getLetterMask(letters);
  const comparedIds = new Set<number>();
  let best: EnglishCorrection | null = null;
  let bestCost = MAX_COST;

  function compareWord(wordId: number, maxHalfEdits: number, firstLetterCost: number): void {
    comparedIds.add(wordId);
    const word = readString(lexicon.text, textStart, wordId);
    const halfEdits = countHalfEdits(word, letters, maxHalfEdits);
    const typoCost = getMisspellingCost(halfEdits) + firstLetterCost;
    if (halfEdits <= maxHalfEdits && wordCost[wordId] + typoCost < bestCost) {
      best = { wordId, typoCost };
      bestCost = wordCost[wordId] + typoCost;
    }
  }

  function searchBucket(deletionKey: string, minTypoCost: number): void {
    const bucket = getBucketIndex(deletionKey, bucketCount);
    const end = englishBucketStart[bucket + 1];
    for (let index = englishBucketStart[bucket]; index < end; index++) {
      const wordId = englishBucketWord[index];
      const typoBudget = bestCost - wordCost[wordId];
      // Negated so that NaN, from a damaged bucket offset, also ends the loop.
      if (!(typoBudget > minTypoCost)) {
        break;
      }
      const start = textStart[wordId];
      const lengthDifference = textStart[wordId + 1] - start - letterCount;
      if (lengthDifference > MAX_EDIT_COUNT || lengthDifference < -MAX_EDIT_COUNT) {
        continue;
      }
      const firstLetterCost = lexicon.text[start] === firstLetterCode ? 0 : FIRST_LETTER_COST;
      const editCount = typoBudget - firstLetterCost > MIN_TWO_EDIT_COST ? MAX_EDIT_COUNT : 1;
      if (
        typoBudget - firstLetterCost > minTypoCost &&
        areLettersSimilar(letterMask, englishLetterMask[wordId], editCount) &&
        !comparedIds.has(wordId)
      ) {
        compareWord(wordId, editCount * HALF_EDITS_PER_EDIT, firstLetterCost);
      }
    }
  }

  listOneEditKeys(letters).forEach((key) => searchBucket(key, MIN_ONE_EDIT_COST));
  listTwoEditKeys(letters).forEach((key) => searchBucket(key, MIN_TWO_EDIT_COST));
  return best;
}

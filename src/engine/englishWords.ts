import { MAX_COST } from './cost';
import { getBucketIndex, getDeletionPrefix, listDeletionKeys } from './lexicon/indexKeys';
import type { Lexicon } from './lexicon/readLexicon';
import { getWordText } from './lexicon/words';
import { countHalfEdits, getTypoCost, HALF_EDITS_PER_EDIT, MAX_HALF_EDITS } from './typos';

export type EnglishCorrection = Readonly<{ wordId: number; halfEdits: number }>;

function getBucketWordIds(lexicon: Lexicon, deletionKey: string): Uint16Array {
  const { englishBucketStart, englishBucketWord } = lexicon;
  const bucket = getBucketIndex(deletionKey, englishBucketStart.length - 1);
  return englishBucketWord.subarray(englishBucketStart[bucket], englishBucketStart[bucket + 1]);
}

function getWordLength(lexicon: Lexicon, wordId: number): number {
  return lexicon.textStart[wordId + 1] - lexicon.textStart[wordId];
}

/** `letters` is lowercase. */
export function findEnglishWordId(lexicon: Lexicon, letters: string): number | null {
  const wordId = getBucketWordIds(lexicon, getDeletionPrefix(letters)).find(
    (id) => getWordLength(lexicon, id) === letters.length && getWordText(lexicon, id) === letters,
  );
  return wordId ?? null;
}

/** The best-scoring English word within two edits; null when `letters` is itself a word. */
export function findEnglishCorrection(lexicon: Lexicon, letters: string): EnglishCorrection | null {
  if (findEnglishWordId(lexicon, letters) !== null) {
    return null;
  }
  const comparedIds = new Set<number>();
  let best: EnglishCorrection | null = null;
  let bestCost = MAX_COST;
  for (const deletionKey of listDeletionKeys(letters)) {
    const wordIds = getBucketWordIds(lexicon, deletionKey);
    const wordCount = wordIds.length;
    for (let index = 0; index < wordCount; index++) {
      const wordId = wordIds[index];
      if (lexicon.wordCost[wordId] + getTypoCost(1) >= bestCost) {
        break;
      }
      const lengthDifference = Math.abs(getWordLength(lexicon, wordId) - letters.length);
      if (lengthDifference * HALF_EDITS_PER_EDIT > MAX_HALF_EDITS || comparedIds.has(wordId)) {
        continue;
      }
      comparedIds.add(wordId);
      const halfEdits = countHalfEdits(getWordText(lexicon, wordId), letters);
      const cost = lexicon.wordCost[wordId] + getTypoCost(halfEdits);
      if (halfEdits <= MAX_HALF_EDITS && cost < bestCost) {
        best = { wordId, halfEdits };
        bestCost = cost;
      }
    }
  }
  return best;
}

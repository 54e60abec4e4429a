import { WORD_KINDS, type WordKind } from './format';
import { getBucketIndex } from './indexKeys';
import type { Lexicon } from './readLexicon';
import { readString } from './strings';

export function getWordGloss(lexicon: Lexicon, wordId: number): string | null {
  return readString(lexicon.gloss, lexicon.glossStart, wordId) || null;
}

export function getWordKind(lexicon: Lexicon, wordId: number): WordKind {
  return WORD_KINDS[lexicon.wordKind[wordId]];
}

export function findThaiWordId(lexicon: Lexicon, thai: string): number | null {
  const { thaiBucketStart, thaiBucketWord, textStart } = lexicon;
  const bucket = getBucketIndex(thai, thaiBucketStart.length - 1);
  const end = Math.min(thaiBucketStart[bucket + 1], thaiBucketWord.length);
  for (let index = thaiBucketStart[bucket]; index < end; index++) {
    const wordId = thaiBucketWord[index];
    const hasSameLength = textStart[wordId + 1] - textStart[wordId] === thai.length;
    if (hasSameLength && lexicon.getWordText(wordId) === thai) {
      return wordId;
    }
  }
  return null;
}

import { WORD_KINDS, type WordKind } from './format';
import { getBucketIndex } from './indexKeys';
import type { Lexicon } from './readLexicon';

/** Bounds the work that a damaged offset can cause. */
export const MAX_STRING_LENGTH = 64;

function readString(codeUnits: Uint16Array, starts: Uint32Array, wordId: number): string {
  const start = starts[wordId];
  const end = Math.min(starts[wordId + 1], start + MAX_STRING_LENGTH);
  let text = '';
  for (let index = start; index < end; index++) {
    text += String.fromCharCode(codeUnits[index]);
  }
  return text;
}

export function getWordText(lexicon: Lexicon, wordId: number): string {
  return readString(lexicon.text, lexicon.textStart, wordId);
}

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
    if (hasSameLength && getWordText(lexicon, wordId) === thai) {
      return wordId;
    }
  }
  return null;
}

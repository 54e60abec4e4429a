import { FIRST_LETTER_CODE } from './format';

/** Longer words are indexed by their first letters, which bounds the size of the English index. */
const DELETION_PREFIX_LENGTH = 6;

/** FNV-1a hash of `key`, reduced to a bucket. */
export function getBucketIndex(key: string, bucketCount: number): number {
  const length = key.length;
  let hash = 0x811c9dc5 | 0;
  for (let index = 0; index < length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 1) % bucketCount;
}

export function getDeletionPrefix(word: string): string {
  return word.slice(0, DELETION_PREFIX_LENGTH);
}

function deleteLetter(text: string, index: number): string {
  return text.slice(0, index) + text.slice(index + 1);
}

/** The start of `word` with up to two letters deleted. Words within two edits share such a key. */
export function listDeletionKeys(word: string): Set<string> {
  const prefix = getDeletionPrefix(word);
  const keys = new Set([prefix]);
  for (let firstIndex = 0; firstIndex < prefix.length; firstIndex++) {
    const shortened = deleteLetter(prefix, firstIndex);
    keys.add(shortened);
    for (let secondIndex = firstIndex; secondIndex < shortened.length; secondIndex++) {
      keys.add(deleteLetter(shortened, secondIndex));
    }
  }
  return keys;
}

/** One bit for each distinct letter of the lowercase `word`. */
export function getLetterMask(word: string): number {
  let mask = 0;
  for (let index = word.length - 1; index >= 0; index--) {
    mask |= 1 << (word.charCodeAt(index) - FIRST_LETTER_CODE);
  }
  return mask;
}

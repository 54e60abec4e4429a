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

function deleteLetter(text: string, index: number): string {
  return text.slice(0, index) + text.slice(index + 1);
}

/** The start of `word` with up to one letter deleted. Words within one edit share such a key. */
export function listOneEditKeys(word: string): string[] {
  const prefix = word.slice(0, DELETION_PREFIX_LENGTH);
  const keys = [prefix];
  for (let index = prefix.length - 1; index >= 0; index--) {
    keys.push(deleteLetter(prefix, index));
  }
  return keys;
}

/** The start of `word` with two letters deleted. Words within two edits share a key of either kind. */
export function listTwoEditKeys(word: string): string[] {
  const prefix = word.slice(0, DELETION_PREFIX_LENGTH);
  const keys: string[] = [];
  for (let lastIndex = prefix.length - 1; lastIndex > 0; lastIndex--) {
    const shortened = deleteLetter(prefix, lastIndex);
    for (let index = lastIndex - 1; index >= 0; index--) {
      keys.push(deleteLetter(shortened, index));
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

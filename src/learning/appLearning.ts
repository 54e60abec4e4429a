import { mayBeRecoverable, readRecord, writeRecord } from '../storage/records';
import type { FileStore } from '../storage/services';
import { applyDeletions, DELETIONS_FILE, NO_DELETIONS, readDeletions } from './deletions';
import { LEARNED_WORDS_FILE, type LearnedWord } from './learnedWords';

/** The words to list, most recently used first; null when the file exists but cannot be read. */
export function readLearnedWords(groupFiles: FileStore): readonly LearnedWord[] | null {
  const stored = readRecord(groupFiles, LEARNED_WORDS_FILE);
  if (stored.status !== 'valid') {
    return stored.status === 'missing' ? [] : null;
  }
  return [...applyDeletions(stored.value, readDeletions(groupFiles))].sort(
    (first, second) => second.lastUsedAt - first.lastUsedAt,
  );
}

/** Matches part of the Thai text or of the typed spelling, in any letter case. */
export function searchLearnedWords(
  words: readonly LearnedWord[],
  query: string,
): readonly LearnedWord[] {
  const term = query.replace(/\s/g, '').toLowerCase();
  return words.filter((word) => word.roman.includes(term) || word.thai.includes(term));
}

/** Returns false when the request was not stored. */
export function deleteLearnedWord(
  groupFiles: FileStore,
  word: LearnedWord,
  nowMs: number,
): boolean {
  const stored = readRecord(groupFiles, DELETIONS_FILE);
  if (mayBeRecoverable(stored)) {
    return false;
  }
  const { clearedAt, tombstones } = stored.value ?? NO_DELETIONS;
  // The keyboard has applied a tombstone once its word is gone from the mirror.
  const mirroredWords = readRecord(groupFiles, LEARNED_WORDS_FILE).value;
  const mirroredIds = new Set(mirroredWords?.map(({ id }) => id));
  const pending = tombstones.filter(({ id }) => mirroredWords === null || mirroredIds.has(id));
  // `nowMs` is earlier than `lastUsedAt` after the clock has moved backwards.
  const tombstone = { id: word.id, deletedAt: Math.max(nowMs, word.lastUsedAt) };
  return writeRecord(groupFiles, DELETIONS_FILE, {
    clearedAt,
    tombstones: [...pending, tombstone],
  });
}

/** Also discards words that cannot be read. Returns false when the request was not stored. */
export function clearLearnedWords(groupFiles: FileStore, nowMs: number): boolean {
  const mirroredWords = readRecord(groupFiles, LEARNED_WORDS_FILE).value ?? [];
  const clearedAt = mirroredWords.reduce(
    (latest, word) => Math.max(latest, word.lastUsedAt),
    Math.max(nowMs, readDeletions(groupFiles).clearedAt + 1),
  );
  return writeRecord(groupFiles, DELETIONS_FILE, { clearedAt, tombstones: [] });
}

import * as v from 'valibot';

import { readRecord, type RecordFile } from '../storage/records';
import type { FileStore } from '../storage/services';
import type { LearnedWord } from './learnedWords';

/** The app's deletion requests. Times are epoch milliseconds. */
type Deletions = Readonly<{
  /** The time of the latest Clear all; 0 when there was none. */
  clearedAt: number;
  tombstones: readonly Readonly<{ id: string; deletedAt: number }>[];
}>;

export const NO_DELETIONS: Deletions = { clearedAt: 0, tombstones: [] };

/** Written by the app. It holds identifiers, never typed text. */
export const DELETIONS_FILE: RecordFile<Deletions> = {
  fileName: 'learned-deletions.json',
  version: 1,
  schema: v.object({
    clearedAt: v.number(),
    tombstones: v.array(v.object({ id: v.string(), deletedAt: v.number() })),
  }),
  excludeFromBackup: true,
};

export function readDeletions(groupFiles: FileStore): Deletions {
  return readRecord(groupFiles, DELETIONS_FILE).value ?? NO_DELETIONS;
}

/** Keeps the words used after their deletion. Returns `words` itself when none is removed. */
export function applyDeletions(
  words: readonly LearnedWord[],
  { clearedAt, tombstones }: Deletions,
): readonly LearnedWord[] {
  const deletedAtById = new Map(tombstones.map(({ id, deletedAt }) => [id, deletedAt]));
  const keptWords = words.filter(
    ({ id, lastUsedAt }) => lastUsedAt > clearedAt && lastUsedAt > (deletedAtById.get(id) ?? 0),
  );
  return keptWords.length === words.length ? words : keptWords;
}

/**
 * A word used later than `nowMs` was picked before the clock moved backwards, so the timestamp of
 * its deletion can be too early. Adds a tombstone that covers each such word.
 */
export function adjustForClockRollback(
  { clearedAt, tombstones }: Deletions,
  words: readonly LearnedWord[],
  isClearPending: boolean,
  nowMs: number,
): Deletions {
  const deletedIds = new Set(tombstones.map(({ id }) => id));
  const addedTombstones = words
    .filter((word) => word.lastUsedAt > nowMs && (isClearPending || deletedIds.has(word.id)))
    .map(({ id, lastUsedAt }) => ({ id, deletedAt: lastUsedAt }));
  return { clearedAt, tombstones: [...tombstones, ...addedTombstones] };
}

import * as v from 'valibot';

import { readRecord, type RecordFile } from '../storage/records';
import type { FileStore } from '../storage/services';
import { formatLocalDate } from './localDate';

export const DAILY_WORD_LIMIT = 20;

export type DailyUsage = Readonly<{
  /** YYYY-MM-DD, so that string order is date order. */
  localDate: string;
  thaiWordsCommitted: number;
  checksum: string;
}>;

/** Written by the keyboard. The checksum, not the schema, rejects an edited date or count. */
export const USAGE_FILE: RecordFile<DailyUsage> = {
  fileName: 'usage.json',
  version: 1,
  schema: v.object({ localDate: v.string(), thaiWordsCommitted: v.number(), checksum: v.string() }),
  excludeFromBackup: false,
};

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. It detects an edited file; no key in an offline app could do more. */
function computeChecksum(localDate: string, wordCount: number): string {
  let hash = FNV_OFFSET_BASIS;
  for (const character of `pimdai:${localDate}:${wordCount}`) {
    hash = Math.imul(hash ^ character.charCodeAt(0), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}

export function createUsage(localDate: string, wordCount: number): DailyUsage {
  const thaiWordsCommitted = Math.min(DAILY_WORD_LIMIT, Math.max(0, wordCount));
  return {
    localDate,
    thaiWordsCommitted,
    checksum: computeChecksum(localDate, thaiWordsCommitted),
  };
}

/** Resets the count on a later date. On an earlier date the saved date and count are kept. */
export function getCurrentUsage(usage: DailyUsage | null, nowMs: number): DailyUsage {
  const today = formatLocalDate(nowMs);
  return usage === null || usage.localDate < today ? createUsage(today, 0) : usage;
}

/** A record with a wrong checksum counts as today's whole allowance. */
export function readUsage(files: FileStore, nowMs: number): DailyUsage | null {
  const usage = readRecord(files, USAGE_FILE).value;
  if (usage === null) {
    return null;
  }
  const isIntact = usage.checksum === computeChecksum(usage.localDate, usage.thaiWordsCommitted);
  return isIntact ? usage : createUsage(formatLocalDate(nowMs), DAILY_WORD_LIMIT);
}

/** The copy with the latest date and, among those, the highest count. */
export function findLatestUsage(copies: readonly (DailyUsage | null)[]): DailyUsage | null {
  return copies.reduce((latest, copy) => {
    if (latest === null || copy === null) {
      return latest ?? copy;
    }
    if (copy.localDate === latest.localDate) {
      return copy.thaiWordsCommitted > latest.thaiWordsCommitted ? copy : latest;
    }
    return copy.localDate > latest.localDate ? copy : latest;
  }, null);
}

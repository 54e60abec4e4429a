import { readRecord, writeRecord, type RecordFile } from '../storage/records';
import type { Clock, FileStore, KeyboardFiles, Keychain } from '../storage/services';
import { EMPTY_ENTITLEMENT, ENTITLEMENT_CACHE_FILE, readEntitlement } from './entitlement';
import { getPlanStatus, type PlanRecords, type PlanStatus } from './planStatus';
import { advanceTrial, isTrialOutdated, readTrial, startOrAdvanceTrial, writeTrial } from './trial';
import {
  createUsage,
  DAILY_WORD_LIMIT,
  findLatestUsage,
  getCurrentUsage,
  readUsage,
  USAGE_FILE,
} from './usage';

type PlanServices = KeyboardFiles & Readonly<{ keychain: Keychain; clock: Clock }>;

/** The keyboard's in-memory plan. Only `reload` and `save` perform I/O. */
export type KeyboardPlan = Readonly<{
  /** Reads the records, and starts the trial on the first call with full access. */
  reload(hasFullAccess: boolean): void;
  /** Notes the trial time that has elapsed, so that a backwards clock cannot return it. */
  updateTrial(): void;
  getStatus(): PlanStatus;
  /** How many more Thai words may be committed today; `Infinity` unless the plan is free. */
  getRemainingWordCount(): number;
  /** Adds `wordCount`, which may be negative, on the free plan. Returns a function to revert it. */
  countWords(wordCount: number): () => void;
  hasUnsavedChanges(): boolean;
  save(): void;
}>;

function getWritableStores(files: KeyboardFiles, hasFullAccess: boolean): readonly FileStore[] {
  return hasFullAccess ? [files.privateFiles, files.groupFiles] : [files.privateFiles];
}

/** Writes each copy that differs from `value`. Returns false when a write failed. */
function updateCopies<Value>(
  fileStores: readonly FileStore[],
  file: RecordFile<Value>,
  value: Value,
): boolean {
  return fileStores
    .filter((files) => JSON.stringify(readRecord(files, file).value) !== JSON.stringify(value))
    .map((files) => writeRecord(files, file, value))
    .every((isWritten) => isWritten);
}

function loadRecords(services: PlanServices, hasFullAccess: boolean): PlanRecords {
  const { privateFiles, groupFiles, clock } = services;
  const nowMs = clock.getTimeMs();
  const writableStores = getWritableStores(services, hasFullAccess);

  const entitlement = readEntitlement(groupFiles, privateFiles);
  if (entitlement.grants.length > 0) {
    updateCopies(writableStores, ENTITLEMENT_CACHE_FILE, entitlement);
  }
  // A read-only mirror is ignored: a wrong checksum there would use up every day's allowance.
  const usage = findLatestUsage(writableStores.map((files) => readUsage(files, nowMs)));
  if (usage !== null) {
    updateCopies(writableStores, USAGE_FILE, usage);
  }
  const trial = hasFullAccess
    ? startOrAdvanceTrial(services, nowMs)
    : readTrial(services, nowMs).trial;
  return { entitlement, trial, usage };
}

export function createKeyboardPlan(services: PlanServices): KeyboardPlan {
  let records: PlanRecords = { entitlement: EMPTY_ENTITLEMENT, trial: null, usage: null };
  let hasFullAccess = false;
  let isUsageUnsaved = false;
  let isTrialUnsaved = false;

  function reload(currentFullAccess: boolean): void {
    const unsavedUsage = isUsageUnsaved ? records.usage : null;
    const stored = loadRecords(services, currentFullAccess);
    records = { ...stored, usage: findLatestUsage([stored.usage, unsavedUsage]) };
    hasFullAccess = currentFullAccess;
  }

  function getStatus(): PlanStatus {
    return getPlanStatus(records, hasFullAccess, services.clock.getTimeMs());
  }

  function updateTrial(): void {
    const nowMs = services.clock.getTimeMs();
    if (records.trial !== null && isTrialOutdated(records.trial, nowMs)) {
      records = { ...records, trial: advanceTrial(records.trial, nowMs) };
      isTrialUnsaved = hasFullAccess;
    }
  }

  function getRemainingWordCount(): number {
    const status = getStatus();
    return status.kind === 'free' ? Math.max(0, DAILY_WORD_LIMIT - status.wordsUsed) : Infinity;
  }

  function setWordCount(localDate: string, wordCount: number): void {
    records = { ...records, usage: createUsage(localDate, wordCount) };
    isUsageUnsaved = true;
  }

  function countWords(wordCount: number): () => void {
    if (wordCount === 0 || getStatus().kind !== 'free') {
      return () => {};
    }
    const usage = getCurrentUsage(records.usage, services.clock.getTimeMs());
    setWordCount(usage.localDate, usage.thaiWordsCommitted + wordCount);
    return () => setWordCount(usage.localDate, usage.thaiWordsCommitted);
  }

  function save(): void {
    if (isTrialUnsaved && records.trial !== null) {
      isTrialUnsaved = !writeTrial(services, records.trial);
    }
    if (isUsageUnsaved && records.usage !== null) {
      const writableStores = getWritableStores(services, hasFullAccess);
      isUsageUnsaved = !updateCopies(writableStores, USAGE_FILE, records.usage);
    }
  }

  return {
    reload,
    updateTrial,
    getStatus,
    getRemainingWordCount,
    countWords,
    hasUnsavedChanges: () => isUsageUnsaved || isTrialUnsaved,
    save,
  };
}

import * as v from 'valibot';

import {
  loadRecord,
  mayBeRecoverable,
  readRecord,
  serializeRecord,
  writeRecord,
  type RecordFile,
} from '../storage/records';
import type { FileStore, Keychain } from '../storage/services';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DAY_COUNT = 7;
const TRIAL_DURATION_MS = TRIAL_DAY_COUNT * DAY_MS;

/** Times are epoch milliseconds. `lastSeenAt` is the clock's value when the record was written. */
export type Trial = Readonly<{ startedAt: number; lastSeenAt: number }>;

type TrialStorage = Readonly<{ groupFiles: FileStore; keychain: Keychain }>;

/** Written by the keyboard, and mirrored to the keychain. */
const TRIAL_FILE: RecordFile<Trial> = {
  fileName: 'trial.json',
  version: 1,
  schema: v.object({ startedAt: v.number(), lastSeenAt: v.number() }),
  excludeFromBackup: false,
};

/** Written by the app, which may see the trial advance while the keyboard is not running. */
const APP_TRIAL_FILE: RecordFile<Trial> = { ...TRIAL_FILE, fileName: 'trial-app.json' };

const KEYCHAIN_KEY = 'trial';

/** Time that has already elapsed stays elapsed when the clock moves backwards. */
export function getRemainingTrialMs(trial: Trial, nowMs: number): number {
  const elapsedMs = Math.max(nowMs, trial.lastSeenAt) - trial.startedAt;
  return Math.max(0, TRIAL_DURATION_MS - elapsedMs);
}

export function getTrialDaysLeft(trial: Trial, nowMs: number): number {
  return Math.ceil(getRemainingTrialMs(trial, nowMs) / DAY_MS);
}

/** A backwards clock moves `startedAt` back by the same amount, so the countdown continues. */
export function advanceTrial(trial: Trial, nowMs: number): Trial {
  const rollbackMs = Math.max(0, trial.lastSeenAt - nowMs);
  return { startedAt: trial.startedAt - rollbackMs, lastSeenAt: nowMs };
}

/** `trial` is the copy with the least time left. `canStart` needs proof that there is no copy. */
export function readTrial(
  { groupFiles, keychain }: TrialStorage,
  nowMs: number,
): Readonly<{ trial: Trial | null; canStart: boolean }> {
  const fileCopy = readRecord(groupFiles, TRIAL_FILE);
  const keychainCopy = loadRecord(TRIAL_FILE, () => keychain.readItem(KEYCHAIN_KEY));
  const copies = [fileCopy.value, keychainCopy.value, readRecord(groupFiles, APP_TRIAL_FILE).value]
    .filter((copy) => copy !== null)
    .sort(
      (first, second) =>
        getRemainingTrialMs(first, nowMs) - getRemainingTrialMs(second, nowMs) ||
        second.lastSeenAt - first.lastSeenAt,
    );
  if (copies.length > 0) {
    return { trial: copies[0], canStart: false };
  }
  return {
    trial: null,
    canStart: keychainCopy.status === 'missing' && !mayBeRecoverable(fileCopy),
  };
}

/** Returns true when at least one of the two copies was written. */
export function writeTrial({ groupFiles, keychain }: TrialStorage, trial: Trial): boolean {
  const isFileWritten = writeRecord(groupFiles, TRIAL_FILE, trial);
  try {
    keychain.writeItem(KEYCHAIN_KEY, serializeRecord(TRIAL_FILE, trial));
    return true;
  } catch {
    return isFileWritten;
  }
}

/** For the keyboard with full access. A trial that cannot be stored does not start. */
export function startOrAdvanceTrial(storage: TrialStorage, nowMs: number): Trial | null {
  const { trial, canStart } = readTrial(storage, nowMs);
  if (trial === null) {
    const newTrial = { startedAt: nowMs, lastSeenAt: nowMs };
    return canStart && writeTrial(storage, newTrial) ? newTrial : null;
  }
  const advancedTrial = advanceTrial(trial, nowMs);
  const fileCopy = readRecord(storage.groupFiles, TRIAL_FILE).value;
  const isEndStored = fileCopy !== null && getRemainingTrialMs(fileCopy, fileCopy.lastSeenAt) === 0;
  if (!isEndStored) {
    writeTrial(storage, advancedTrial);
  }
  return advancedTrial;
}

/** True when a running trial has lost a day, or the clock has moved back, since `lastSeenAt`. */
export function isTrialOutdated(trial: Trial, nowMs: number): boolean {
  const storedDaysLeft = getTrialDaysLeft(trial, trial.lastSeenAt);
  const hasChanged = nowMs < trial.lastSeenAt || getTrialDaysLeft(trial, nowMs) < storedDaysLeft;
  return storedDaysLeft > 0 && hasChanged;
}

/** For the app, which writes its own copy. */
export function recordTrialProgress(groupFiles: FileStore, trial: Trial, nowMs: number): void {
  if (isTrialOutdated(trial, nowMs)) {
    writeRecord(groupFiles, APP_TRIAL_FILE, advanceTrial(trial, nowMs));
  }
}

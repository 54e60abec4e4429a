import { DELETIONS_FILE, NO_DELETIONS } from '../../src/learning/deletions';
import { LEARNED_METADATA_FILE } from '../../src/learning/keyboardLearning';
import { LEARNED_WORDS_FILE, type LearnedWord } from '../../src/learning/learnedWords';
import { recordUnlock } from '../../src/plan/entitlement';
import { formatLocalDate } from '../../src/plan/localDate';
import { DAY_MS, TRIAL_DAY_COUNT, writeTrial } from '../../src/plan/trial';
import { createUsage, USAGE_FILE } from '../../src/plan/usage';
import { writeRecord, type RecordFile } from '../../src/storage/records';
import type { FakeDevice } from './fakeDevice';
import { createFakeUuid } from './fakeUuid';

/** `new` is a first install; `free` is after the trial. */
export type PlanSeed = Readonly<
  | { kind: 'new' }
  | { kind: 'trial'; elapsedDays: number }
  | { kind: 'free'; wordsUsed: number }
  | { kind: 'unlocked' }
>;

const PLAN_FILE_PATTERN = /^(entitlement|trial|usage)/;

function erasePlan({ groupFiles, privateFiles, keychain }: FakeDevice): void {
  for (const { store } of [groupFiles, privateFiles]) {
    const otherFiles = Object.entries(store.getState().files).filter(
      ([fileName]) => !PLAN_FILE_PATTERN.test(fileName),
    );
    store.setState({ files: Object.fromEntries(otherFiles) });
  }
  keychain.store.setState({ items: {} });
}

function writeBothCopies<Value>(device: FakeDevice, file: RecordFile<Value>, value: Value): void {
  writeRecord(device.privateFiles, file, value);
  writeRecord(device.groupFiles, file, value);
}

/** Replaces every plan record. A running keyboard reads them at its next appearance. */
export function seedPlan(device: FakeDevice, seed: PlanSeed): void {
  const nowMs = device.clock.getTimeMs();
  erasePlan(device);
  if (seed.kind === 'unlocked') {
    const unlock = { source: 'purchase', transactionId: 'seeded', isRefunded: false } as const;
    recordUnlock(device.groupFiles, unlock, nowMs);
  } else if (seed.kind === 'trial') {
    writeTrial(device, { startedAt: nowMs - seed.elapsedDays * DAY_MS, lastSeenAt: nowMs });
  } else if (seed.kind === 'free') {
    writeTrial(device, { startedAt: nowMs - TRIAL_DAY_COUNT * DAY_MS, lastSeenAt: nowMs });
    writeBothCopies(device, USAGE_FILE, createUsage(formatLocalDate(nowMs), seed.wordsUsed));
  }
}

/** Replaces the learned words. A running keyboard reads them at its next appearance. */
export function seedLearnedWords(device: FakeDevice, words: readonly LearnedWord[]): void {
  writeBothCopies(device, LEARNED_WORDS_FILE, words);
  writeRecord(device.groupFiles, DELETIONS_FILE, NO_DELETIONS);
  const metadata = { revision: createFakeUuid(), clearedAt: 0, isMirrored: true };
  writeRecord(device.privateFiles, LEARNED_METADATA_FILE, metadata);
}

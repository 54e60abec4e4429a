import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import { BAD_FILE_CONTENTS, overwriteFile } from '../../test/support/storedFiles';
import { loadPlanStatus } from './appPlan';
import { readEntitlement, recordReceiptCheck, recordUnlock } from './entitlement';
import { createKeyboardPlan } from './keyboardPlan';

const PURCHASE = { source: 'purchase', transactionId: '1', isRefunded: false } as const;
const REFUND = { ...PURCHASE, isRefunded: true };

let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
});

function loadKeyboardStatus(hasFullAccess = false) {
  const plan = createKeyboardPlan(device);
  plan.reload(hasFullAccess);
  return plan.getStatus();
}

test.each(['purchase', 'restore', 'code'] as const)('a %s unlocks the app', (source) => {
  recordUnlock(device.groupFiles, { ...PURCHASE, source }, 1000);

  expect(loadPlanStatus(device, true)).toEqual({ kind: 'unlocked', source, unlockedAt: 1000 });
});

test('a legacy receipt unlocks the app', () => {
  recordReceiptCheck(device.groupFiles, true, 1000);

  expect(loadPlanStatus(device, true)).toMatchObject({ kind: 'unlocked', source: 'legacy' });
});

test('any other receipt is only marked as checked', () => {
  recordReceiptCheck(device.groupFiles, false, 1000);

  expect(readEntitlement(device.groupFiles)).toEqual({ grants: [], isReceiptChecked: true });
});

test('verifying a transaction again updates only lastVerifiedAt', () => {
  recordUnlock(device.groupFiles, PURCHASE, 1000);
  recordUnlock(device.groupFiles, { ...PURCHASE, source: 'restore' }, 2000);

  expect(readEntitlement(device.groupFiles).grants).toEqual([
    { ...PURCHASE, unlockedAt: 1000, lastVerifiedAt: 2000 },
  ]);
});

test("a refund overrides the keyboard's cached unlock", () => {
  recordUnlock(device.groupFiles, PURCHASE, 1000);
  loadKeyboardStatus();
  recordUnlock(device.groupFiles, REFUND, 2000);

  expect(loadKeyboardStatus().kind).toBe('free');
});

test('a refund leaves an unlock from another source', () => {
  recordReceiptCheck(device.groupFiles, true, 500);
  recordUnlock(device.groupFiles, PURCHASE, 1000);
  recordUnlock(device.groupFiles, REFUND, 2000);

  expect(loadPlanStatus(device, true)).toMatchObject({ kind: 'unlocked', source: 'legacy' });
});

test('a new purchase after a refund unlocks the app again', () => {
  recordUnlock(device.groupFiles, REFUND, 1000);
  recordUnlock(device.groupFiles, { ...PURCHASE, transactionId: '2' }, 2000);

  expect(loadPlanStatus(device, true).kind).toBe('unlocked');
});

describe.each(BAD_FILE_CONTENTS)('after entitlement.json becomes %s', (_description, contents) => {
  beforeEach(() => {
    recordUnlock(device.groupFiles, PURCHASE, 1000);
    loadKeyboardStatus(true);
    overwriteFile(device.groupFiles, 'entitlement.json', contents);
  });

  test('the keyboard stays unlocked', () => {
    expect(loadKeyboardStatus().kind).toBe('unlocked');
  });

  test('the app stays unlocked when it writes the file again', () => {
    recordReceiptCheck(device.groupFiles, false, 2000);

    expect(loadPlanStatus(device, true).kind).toBe('unlocked');
  });
});

test('the keyboard stays unlocked while the app group cannot be read', () => {
  recordUnlock(device.groupFiles, PURCHASE, 1000);
  loadKeyboardStatus();
  device.groupFiles.store.setState({ failsReads: true });

  expect(loadKeyboardStatus().kind).toBe('unlocked');
});

test('a record without an unlock does not replace a newer-version file', () => {
  const contents = '{"version":2,"data":{}}';
  overwriteFile(device.groupFiles, 'entitlement.json', contents);
  recordReceiptCheck(device.groupFiles, false, 1000);

  expect(device.groupFiles.readFile('entitlement.json')).toBe(contents);
});

test('an unlock that cannot be stored is reported', () => {
  device.groupFiles.store.setState({ failsWrites: true });

  expect(recordUnlock(device.groupFiles, PURCHASE, 1000)).toBe(false);
});

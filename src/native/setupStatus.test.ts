import identifiers from '../identifiers.json';
import { getSetupStatus } from './setupStatus';

const KEYBOARD_ID = `${identifiers.bundleId}.${identifiers.keyboardBundleIdSuffix}`;
const SYSTEM_THAI_KEYBOARD_ID = 'th_TH@sw=Thai;hw=Automatic';

function readStatus(keyboardIds: string[] | null, hasFullAccess = async () => true) {
  return getSetupStatus({ getEnabledKeyboardIds: () => keyboardIds, hasFullAccess });
}

test('both steps are complete when the keyboard is listed and has full access', async () => {
  expect(await readStatus([KEYBOARD_ID])).toEqual({ isKeyboardAdded: true, hasFullAccess: true });
});

test("the system's Thai keyboard does not count as ours", async () => {
  expect(await readStatus([SYSTEM_THAI_KEYBOARD_ID])).toMatchObject({ isKeyboardAdded: false });
});

test('a keyboard that is not added has no full access', async () => {
  expect(await readStatus([])).toMatchObject({ hasFullAccess: false });
});

test('a missing keyboard list means unknown', async () => {
  expect(await readStatus(null)).toEqual({ isKeyboardAdded: null, hasFullAccess: true });
});

test('a failed full-access query means unknown', async () => {
  const status = await readStatus([KEYBOARD_ID], () => Promise.reject(new Error('No answer')));

  expect(status).toEqual({ isKeyboardAdded: true, hasFullAccess: null });
});

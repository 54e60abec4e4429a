import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { readLearnedWords } from '../../src/learning/appLearning';
import { loadPlanStatus } from '../../src/plan/appPlan';
import { BAD_FILE_CONTENTS, overwriteFile } from '../support/storedFiles';
import type { TypingDriver } from '../support/typingDriver';
import { openKeyboard } from '../support/typingFixture';

const FREE_PLAN = { kind: 'free', wordsUsed: 0 } as const;
const FILE_NAMES = [
  'settings.json',
  'entitlement.json',
  'entitlement-cache.json',
  'trial.json',
  'trial-app.json',
  'usage.json',
  'learned-words.json',
  'learned-metadata.json',
  'learned-deletions.json',
];

function typeAndPick(keyboard: TypingDriver) {
  keyboard.typeText('pai kin khao');
  keyboard.tapCandidate('ข้าว');
}

test('no file is written while the user keeps typing', () => {
  const keyboard = openKeyboard({ plan: FREE_PLAN });
  const onWrite = jest.fn();
  keyboard.device.groupFiles.store.subscribe(onWrite);
  keyboard.device.privateFiles.store.subscribe(onWrite);
  typeAndPick(keyboard);
  typeAndPick(keyboard);

  expect(onWrite).not.toHaveBeenCalled();
});

test('usage and picks are saved within two seconds of the last key', () => {
  const keyboard = openKeyboard({ plan: FREE_PLAN });
  typeAndPick(keyboard);
  keyboard.timers.advanceTime(2000);

  expect(loadPlanStatus(keyboard.device, true)).toMatchObject({ wordsUsed: 3 });
  expect(readLearnedWords(keyboard.device.groupFiles)).toHaveLength(1);
});

test('dismissal leaves no timer running', () => {
  const keyboard = openKeyboard({ plan: FREE_PLAN });
  keyboard.typeText('kin\n', 0);
  keyboard.session.handleDisappearance();

  expect(keyboard.timers.getPendingCount()).toBe(0);
});

test.each(BAD_FILE_CONTENTS)('typing works when every file is %s', (_description, contents) => {
  const device = createFakeDevice();
  for (const fileName of FILE_NAMES) {
    overwriteFile(device.groupFiles, fileName, contents);
    overwriteFile(device.privateFiles, fileName, contents);
  }
  const keyboard = openKeyboard({ device });
  typeAndPick(keyboard);
  keyboard.reopenKeyboard();

  expect(keyboard.field.getText()).toBe('ไปกินข้าว');
});

test('the daily limit applies when every read, write and keychain call fails', () => {
  const device = createFakeDevice();
  device.groupFiles.store.setState({ failsReads: true, failsWrites: true });
  device.privateFiles.store.setState({ failsReads: true, failsWrites: true });
  device.keychain.store.setState({ isAvailable: false });
  const keyboard = openKeyboard({ device });
  keyboard.typeText('kinkhao '.repeat(10));
  keyboard.reopenKeyboard();
  keyboard.typeText('pai ');

  expect(keyboard.field.getText()).toBe(`${'กินข้าว'.repeat(10)} pai `);
});

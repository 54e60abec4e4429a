import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedPlan } from '../../dev/fakes/seedDevice';
import { BAD_FILE_CONTENTS, overwriteFile } from '../../test/support/storedFiles';
import { readRecord } from '../storage/records';
import type { FileStore } from '../storage/services';
import { loadPlanStatus } from './appPlan';
import { createKeyboardPlan, type KeyboardPlan } from './keyboardPlan';
import { DAY_MS } from './trial';
import { createUsage, USAGE_FILE } from './usage';

let device: FakeDevice;
let plan: KeyboardPlan;

beforeEach(() => {
  device = createFakeDevice();
  seedPlan(device, { kind: 'free', wordsUsed: 12 });
  plan = createKeyboardPlan(device);
  plan.reload(true);
});

function tamperWithCount(files: FileStore) {
  const contents = files.readFile('usage.json')!;
  overwriteFile(files, 'usage.json', contents.replace('Committed":12', 'Committed":0'));
}

test('saved words appear in the app', () => {
  plan.countWords(3);
  plan.save();

  expect(loadPlanStatus(device, true)).toMatchObject({ wordsUsed: 15 });
});

test('words typed during the trial are not counted', () => {
  seedPlan(device, { kind: 'trial', elapsedDays: 6.99 });
  plan.reload(true);
  plan.countWords(30);
  device.clock.advanceTime(0.02 * DAY_MS);

  expect(plan.getRemainingWordCount()).toBe(20);
});

test('the count resets on the next date', () => {
  device.clock.advanceTime(DAY_MS);

  expect(plan.getRemainingWordCount()).toBe(20);
});

test('a backwards clock keeps the saved date and count', () => {
  device.clock.advanceTime(-DAY_MS);
  plan.countWords(1);
  plan.save();

  expect(readRecord(device.privateFiles, USAGE_FILE).value).toEqual(createUsage('2027-01-11', 13));
});

test.each(['privateFiles', 'groupFiles'] as const)(
  'a wrong checksum in %s is rewritten as today, 20 words',
  (storeName) => {
    tamperWithCount(device[storeName]);
    device.clock.advanceTime(DAY_MS);
    plan.reload(true);

    expect(readRecord(device[storeName], USAGE_FILE).value).toEqual(createUsage('2027-01-12', 20));
  },
);

test('a wrong checksum in a mirror that cannot be rewritten is ignored', () => {
  tamperWithCount(device.groupFiles);
  plan.reload(false);

  expect(plan.getRemainingWordCount()).toBe(8);
});

test.each(BAD_FILE_CONTENTS)(
  'the mirror replaces a usage.json that is %s',
  (_description, contents) => {
    overwriteFile(device.privateFiles, 'usage.json', contents);
    plan.reload(true);

    expect(plan.getRemainingWordCount()).toBe(8);
  },
);

test('a count that could not be saved survives the next appearance', () => {
  device.privateFiles.store.setState({ failsWrites: true });
  device.groupFiles.store.setState({ failsWrites: true });
  plan.countWords(3);
  plan.save();
  plan.reload(true);

  expect(plan.getRemainingWordCount()).toBe(5);
});

test('words counted without full access reach the app once it is on', () => {
  plan.reload(false);
  plan.countWords(3);
  plan.save();
  plan.reload(true);

  expect(loadPlanStatus(device, true)).toMatchObject({ wordsUsed: 15 });
});

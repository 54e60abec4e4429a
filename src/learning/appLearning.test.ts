import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedLearnedWords } from '../../dev/fakes/seedDevice';
import {
  BAD_FILE_CONTENTS,
  createLearnedWord,
  overwriteFile,
} from '../../test/support/storedFiles';
import {
  clearLearnedWords,
  deleteLearnedWord,
  readLearnedWords,
  searchLearnedWords,
} from './appLearning';

const RICE = createLearnedWord({ roman: 'khaopad', thai: 'ข้าวผัด', lastUsedAt: 1000 });
const NAME = createLearnedWord({ roman: 'ploy', thai: 'พลอย', lastUsedAt: 2000 });

let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
  seedLearnedWords(device, [RICE, NAME]);
});

test('the list is empty on a fresh install', () => {
  expect(readLearnedWords(createFakeDevice().groupFiles)).toEqual([]);
});

test('the list starts with the most recently used word', () => {
  expect(readLearnedWords(device.groupFiles)).toEqual([NAME, RICE]);
});

test.each(BAD_FILE_CONTENTS)('a file that is %s is a read failure', (_description, contents) => {
  overwriteFile(device.groupFiles, 'learned-words.json', contents);

  expect(readLearnedWords(device.groupFiles)).toBeNull();
});

test.each([
  ['PLO', [NAME]],
  ['ผัด', [RICE]],
  [' khao pad ', [RICE]],
  ['', [RICE, NAME]],
  ['.*', []],
])('searching for %p finds its words', (query, expectedWords) => {
  expect(searchLearnedWords([RICE, NAME], query)).toEqual(expectedWords);
});

describe.each([
  ['after the last pick', 3000],
  ['moved to before the picks', 500],
])('with the clock %s', (_description, nowMs) => {
  test('a deleted word leaves the list at once', () => {
    deleteLearnedWord(device.groupFiles, RICE, nowMs);

    expect(readLearnedWords(device.groupFiles)).toEqual([NAME]);
  });

  test('Clear all empties the list at once', () => {
    clearLearnedWords(device.groupFiles, nowMs);

    expect(readLearnedWords(device.groupFiles)).toEqual([]);
  });
});

test('a second deletion keeps the first', () => {
  deleteLearnedWord(device.groupFiles, RICE, 3000);
  deleteLearnedWord(device.groupFiles, NAME, 4000);

  expect(readLearnedWords(device.groupFiles)).toEqual([]);
});

test.each(['failsReads', 'failsWrites'])('a deletion reports failure when %s is set', (flag) => {
  device.groupFiles.store.setState({ [flag]: true });

  expect(deleteLearnedWord(device.groupFiles, RICE, 3000)).toBe(false);
});

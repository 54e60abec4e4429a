import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import { createFakeUuid } from '../../dev/fakes/fakeUuid';
import { BAD_FILE_CONTENTS, overwriteFile } from '../../test/support/storedFiles';
import { clearLearnedWords, deleteLearnedWord, readLearnedWords } from './appLearning';
import { readDeletions } from './deletions';
import { createKeyboardLearning, type KeyboardLearning } from './keyboardLearning';

const FILE_NAME = 'learned-words.json';

let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
});

function startKeyboard(hasFullAccess = true) {
  const learning = createKeyboardLearning(device, createFakeUuid, () => {});
  learning.reload(hasFullAccess);
  return learning;
}

function savePick(learning: KeyboardLearning, thai: string) {
  learning.recordPicks([{ roman: 'khao', romanKey: 'kao', thai }]);
  learning.save();
  return learning.getWords().find((word) => word.thai === thai)!;
}

function listAppWords() {
  return readLearnedWords(device.groupFiles)?.map(({ thai }) => thai);
}

test('a saved pick survives a restart of the keyboard', () => {
  const word = savePick(startKeyboard(), 'ข้าว');

  expect(startKeyboard().getWords()).toEqual([word]);
});

test.each(['privateFiles', 'groupFiles'] as const)(
  'the copy in %s is excluded from backups',
  (storeName) => {
    savePick(startKeyboard(), 'ข้าว');

    expect(device[storeName].store.getState().files[FILE_NAME]?.excludeFromBackup).toBe(true);
  },
);

test('picks made without full access reach the app once it is on', () => {
  savePick(startKeyboard(false), 'ข้าว');
  expect(listAppWords()).toEqual([]);

  startKeyboard(true).save();
  expect(listAppWords()).toEqual(['ข้าว']);
});

test('a keyboard process keeps the picks that another one saved', () => {
  const first = startKeyboard();
  savePick(startKeyboard(), 'ข้าว');
  first.reload(true);
  savePick(first, 'เขา');

  expect(listAppWords()).toEqual(['ข้าว', 'เขา']);
});

test("a deletion removes the word from the keyboard's private file", () => {
  const word = savePick(startKeyboard(), 'ข้าว');
  deleteLearnedWord(device.groupFiles, word, device.clock.getTimeMs());
  startKeyboard(false).save();

  expect(device.privateFiles.readFile(FILE_NAME)).not.toContain('ข้าว');
});

test('a deleted word that is picked again starts from one pick', () => {
  const word = savePick(startKeyboard(), 'ข้าว');
  deleteLearnedWord(device.groupFiles, word, device.clock.getTimeMs());
  savePick(startKeyboard(), 'ข้าว');

  expect(readLearnedWords(device.groupFiles)).toMatchObject([{ thai: 'ข้าว', picks: 1 }]);
});

test('the app drops a tombstone that the keyboard has applied', () => {
  deleteLearnedWord(device.groupFiles, savePick(startKeyboard(), 'ข้าว'), device.clock.getTimeMs());
  const secondWord = savePick(startKeyboard(), 'เขา');
  deleteLearnedWord(device.groupFiles, secondWord, device.clock.getTimeMs());

  expect(readDeletions(device.groupFiles).tombstones).toMatchObject([{ id: secondWord.id }]);
});

test('Clear all also removes words that the app has never seen', () => {
  savePick(startKeyboard(false), 'ข้าว');
  clearLearnedWords(device.groupFiles, device.clock.getTimeMs());

  expect(startKeyboard(false).getWords()).toEqual([]);
});

test('Clear all after a backwards clock removes words that the app has never seen', () => {
  savePick(startKeyboard(false), 'ข้าว');
  device.clock.advanceTime(-60_000);
  clearLearnedWords(device.groupFiles, device.clock.getTimeMs());

  expect(startKeyboard(false).getWords()).toEqual([]);
});

test('a deletion after a backwards clock covers a pick that the app has never seen', () => {
  const mirroredWord = savePick(startKeyboard(), 'ข้าว');
  device.clock.advanceTime(60_000);
  savePick(startKeyboard(false), 'ข้าว');
  device.clock.advanceTime(-60_000);
  deleteLearnedWord(device.groupFiles, mirroredWord, device.clock.getTimeMs());

  expect(startKeyboard(false).getWords()).toEqual([]);
});

test('a pick after Clear all survives a backwards clock', () => {
  clearLearnedWords(device.groupFiles, device.clock.getTimeMs());
  device.clock.advanceTime(-60_000);
  savePick(startKeyboard(), 'ข้าว');

  expect(listAppWords()).toEqual(['ข้าว']);
});

test('a failed save is repeated by the next one', () => {
  const learning = startKeyboard();
  device.privateFiles.store.setState({ failsWrites: true });
  savePick(learning, 'ข้าว');
  device.privateFiles.store.setState({ failsWrites: false });
  learning.reload(true);
  learning.save();

  expect(listAppWords()).toEqual(['ข้าว']);
});

test('words that could not be read at one appearance are intact at the next', () => {
  clearLearnedWords(device.groupFiles, device.clock.getTimeMs());
  const word = savePick(startKeyboard(false), 'ข้าว');
  device.privateFiles.store.setState({ failsReads: true });
  const learning = startKeyboard(false);
  savePick(learning, 'เขา');
  device.privateFiles.store.setState({ failsReads: false });
  learning.reload(false);

  expect(learning.getWords()).toEqual([word]);
});

test('an applied Clear all never becomes pending again after a failed read of the app group', () => {
  clearLearnedWords(device.groupFiles, device.clock.getTimeMs());
  savePick(startKeyboard(), 'ข้าว');
  device.groupFiles.store.setState({ failsReads: true });
  savePick(startKeyboard(), 'เขา');
  device.groupFiles.store.setState({ failsReads: false });
  overwriteFile(device.privateFiles, FILE_NAME, 'damaged');
  startKeyboard().save();

  expect(device.privateFiles.readFile(FILE_NAME)).toBe('damaged');
});

describe.each(BAD_FILE_CONTENTS)('a file that is %s', (_description, contents) => {
  test.each(['privateFiles', 'groupFiles'] as const)('is not overwritten in %s', (storeName) => {
    overwriteFile(device[storeName], FILE_NAME, contents);
    savePick(startKeyboard(), 'ข้าว');

    expect(device[storeName].readFile(FILE_NAME)).toBe(contents);
  });

  test('is replaced after Clear all', () => {
    overwriteFile(device.privateFiles, FILE_NAME, contents);
    clearLearnedWords(device.groupFiles, device.clock.getTimeMs());
    savePick(startKeyboard(), 'ข้าว');

    expect(listAppWords()).toEqual(['ข้าว']);
  });

  test('leaves the words of an intact mirror in use', () => {
    const word = savePick(startKeyboard(), 'ข้าว');
    overwriteFile(device.privateFiles, FILE_NAME, contents);

    expect(startKeyboard().getWords()).toEqual([word]);
  });
});

import { createFakeFileStore } from '../../dev/fakes/fakeFileStore';
import { BAD_FILE_CONTENTS, overwriteFile } from '../../test/support/storedFiles';
import { DEFAULT_SETTINGS, readSettings, writeSettings } from './settings';

test('a fresh install has the default settings', () => {
  expect(readSettings(createFakeFileStore())).toEqual({
    theme: 'system',
    keyColour: 'grey',
    haptics: true,
    autoSpace: false,
    englishGuess: true,
  });
});

test('written settings are read back', () => {
  const files = createFakeFileStore();
  const settings = { ...DEFAULT_SETTINGS, theme: 'dark', haptics: false } as const;
  writeSettings(files, settings);

  expect(readSettings(files)).toEqual(settings);
});

test('an unknown key colour resets only that setting', () => {
  const files = createFakeFileStore();
  overwriteFile(files, 'settings.json', '{"version":1,"data":{"theme":"dark","keyColour":"x"}}');

  expect(readSettings(files)).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
});

test.each(BAD_FILE_CONTENTS)('a file that is %s gives the defaults', (_description, contents) => {
  const files = createFakeFileStore();
  overwriteFile(files, 'settings.json', contents);

  expect(readSettings(files)).toEqual(DEFAULT_SETTINGS);
});

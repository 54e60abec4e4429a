import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { DEFAULT_SETTINGS, writeSettings } from '../../src/settings/settings';
import { createTypingDriver } from '../support/typingDriver';
import { openKeyboard, readLearnedTexts } from '../support/typingFixture';

describe.each([
  { keyboardType: 'emailAddress' },
  { keyboardType: 'URL' },
  { keyboardType: 'numberPad' },
  { textContentType: 'username' },
  { textContentType: 'password' },
  { textContentType: 'new-password' },
  { textContentType: 'one-time-code' },
  { isSecureTextEntry: true },
])('a field with %j', (traits) => {
  test('gets plain Latin text and no candidates', () => {
    const keyboard = openKeyboard();
    keyboard.field.focusNewField(traits);
    keyboard.typeText('kin khao');

    expect(keyboard.field.store.getState().textBefore).toBe('kin khao');
    expect(keyboard.getSnapshot()).toMatchObject({
      mode: 'plainLatin',
      rawText: '',
      candidates: [],
    });
  });

  test('adds no learned word', () => {
    const keyboard = openKeyboard();
    keyboard.field.focusNewField(traits);
    keyboard.typeText('khao');
    keyboard.performAction({ kind: 'selectCandidate', index: 0 });

    expect(readLearnedTexts(keyboard)).toEqual([]);
  });
});

test('a field that becomes secure without a callback stops converting', () => {
  const keyboard = openKeyboard();
  keyboard.field.store.setState(({ traits }) => ({
    traits: { ...traits, isSecureTextEntry: true },
  }));
  keyboard.typeText('kin ');

  expect(keyboard.field.getText()).toBe('kin ');
});

test('a search field converts', () => {
  const keyboard = openKeyboard();
  keyboard.field.focusNewField({ keyboardType: 'webSearch', returnKeyType: 'search' });
  keyboard.typeText('kin ');

  expect(keyboard.field.getText()).toBe('กิน');
});

test('settings are read at the next appearance', () => {
  const keyboard = openKeyboard();
  const settings = { ...DEFAULT_SETTINGS, theme: 'dark', haptics: false } as const;
  writeSettings(keyboard.device.groupFiles, settings);
  keyboard.reopenKeyboard();

  expect(keyboard.getSnapshot().settings).toEqual(settings);
});

describe('the EN key', () => {
  test('types English between Thai words, with a space on each side', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('pai ');
    keyboard.performAction({ kind: 'toggleEnglishMode' });
    keyboard.typeText('kin');
    keyboard.performAction({ kind: 'toggleEnglishMode' });
    keyboard.typeText('krap ');

    expect(keyboard.field.getText()).toBe('ไป kin ครับ');
  });

  test('keeps a Space that was typed before a number', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('pai ');
    keyboard.performAction({ kind: 'toggleEnglishMode' });
    keyboard.typeText('15 days');

    expect(keyboard.field.getText()).toBe('ไป 15 days');
  });

  test('separates the next word from a tapped English guess', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('recieve');
    keyboard.tapCandidate('receive');
    keyboard.performAction({ kind: 'toggleEnglishMode' });
    keyboard.typeText('it');

    expect(keyboard.field.getText()).toBe('receive it');
  });

  test('keeps a half-typed word in Latin letters', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('pai kin');
    keyboard.performAction({ kind: 'toggleEnglishMode' });
    keyboard.typeText('dle');

    expect(keyboard.field.getText()).toBe('ไป kindle');
  });
});

describe('caret movement', () => {
  test.each(['a', 'ที่', 'น้ำ', '👍🏽', '🇹🇭', '👨‍👩‍👧'])('steps over %s in both directions', (grapheme) => {
    const keyboard = openKeyboard();
    keyboard.field.setText(`1${grapheme}${grapheme}`);
    keyboard.performAction({ kind: 'moveCaret', characterCount: -2 });
    expect(keyboard.field.store.getState().textBefore).toBe('1');

    keyboard.performAction({ kind: 'moveCaret', characterCount: 1 });
    expect(keyboard.field.store.getState().textBefore).toBe(`1${grapheme}`);
  });

  test('leaves the buffer in the field as Latin text', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('kin');
    keyboard.performAction({ kind: 'moveCaret', characterCount: -1 });
    keyboard.typeText('-');

    expect(keyboard.field.getText()).toBe('ki-n');
  });
});

describe('a lexicon failure', () => {
  test('leaves plain Latin typing and a notice', () => {
    const keyboard = createTypingDriver({ lexicon: new ArrayBuffer(64) });
    keyboard.typeText('kin khaoo⌫');

    expect(keyboard.field.getText()).toBe('kin khao');
    expect(keyboard.getSnapshot().notice).toBe('dictionaryUnavailable');
  });

  test('ends at the first appearance at which the lexicon loads', () => {
    const device = createFakeDevice();
    device.system.setState({ isLexiconAvailable: false });
    const keyboard = openKeyboard({ device });
    device.system.setState({ isLexiconAvailable: true });
    keyboard.reopenKeyboard();

    expect(keyboard.getSnapshot()).toMatchObject({ mode: 'thai', notice: null });
  });
});

import { readLearnedWords } from '../../src/learning/appLearning';
import { openKeyboard, readWordsUsed, typeKeys } from '../support/typingFixture';

const FREE_PLAN = { kind: 'free', wordsUsed: 0 } as const;
const UNTRUSTED_FIELDS = [
  { contextExtent: 'none' },
  { contextUpdate: 'late' },
  { contextUpdate: 'never' },
] as const;

describe('reconversion', () => {
  test.each([
    {},
    { deletionUnit: 'grapheme' },
    { contextIncludesMarkedText: false },
    { reportsOwnEdits: true },
    { hasDocumentIdentifier: false },
  ] as const)('joins syllables into a word in a field with %j', (fieldBehaviour) => {
    expect(typeKeys('sa wat dee krap ', { fieldBehaviour })).toBe('สวัสดีครับ');
  });

  test('a later word changes an earlier one', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('khao ');
    expect(keyboard.field.getText()).toBe('เขา');

    keyboard.typeText('pad ');
    expect(keyboard.field.getText()).toBe('ข้าวผัด');
  });

  test('a candidate shows the earlier words that it changes, and no others', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('pai khao pad');

    expect(keyboard.getSnapshot().candidates[0]).toBe('ข้าวผัด');
  });

  test('an English sentence restores first words that were committed as Thai', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('i ');
    expect(keyboard.field.getText()).toBe('อี');

    keyboard.typeText('can receive it ');
    expect(keyboard.field.getText()).toBe('i can receive it ');
  });

  test.each([
    ['sa wat dee ', 1],
    ['i can ', 0],
  ])('usage counts the net result of %p', (keys, expectedCount) => {
    const keyboard = openKeyboard({ plan: FREE_PLAN });
    keyboard.typeText(keys);

    expect(readWordsUsed(keyboard)).toBe(expectedCount);
  });

  test('it continues through a long run', () => {
    expect(typeKeys('sa wat dee krap '.repeat(40))).toBe('สวัสดีครับ'.repeat(40));
  });

  test('it continues after the buffer was deleted', () => {
    expect(typeKeys('khao x⌫pad ')).toBe('ข้าวผัด');
  });

  test.each([
    ['a second Space', 'khao  pad ', 'เขา ผัด'],
    ['punctuation', 'khao ,pad ', 'เขา,ผัด'],
  ])('%s ends the run', (_description, keys, expectedText) => {
    expect(typeKeys(keys)).toBe(expectedText);
  });

  test('a tapped candidate is final', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('khao');
    keyboard.tapCandidate('เขา');
    keyboard.typeText('pad ');

    expect(keyboard.field.getText()).toBe('เขาผัด');
  });

  test('a host edit ends the run, even when the same text precedes the caret', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('khao ');
    keyboard.field.setText('ภูเขา');
    keyboard.typeText('pad ');

    expect(keyboard.field.getText()).toBe('ภูเขาผัด');
  });

  test.each(UNTRUSTED_FIELDS)(
    'earlier words stay as they are in a field with %j',
    (fieldBehaviour) => {
      expect(typeKeys('khao pad ', { fieldBehaviour })).toBe('เขาผัด');
    },
  );

  test.each(UNTRUSTED_FIELDS)(
    'earlier words are still context in a field with %j',
    (fieldBehaviour) => {
      expect(typeKeys('kin khao ', { fieldBehaviour })).toBe('กินข้าว');
    },
  );

  test('the buffer is committed alone when the field refuses the deletion', () => {
    const keyboard = openKeyboard();
    Object.assign(keyboard.field.proxy, { deleteBackward: () => {} });
    keyboard.typeText('khao pad ');

    expect(keyboard.field.getText()).toBe('เขาผัด');
  });
});

describe('Backspace directly after a commit', () => {
  test.each([
    ['kinkhao ⌫', '', 'kinkhao'],
    ['pai hello ⌫', 'ไป', 'hello'],
    ['khao pad ⌫', 'เขา', 'pad'],
  ])('%p restores the earlier text and the buffer', (keys, textBefore, markedText) => {
    const keyboard = openKeyboard();
    keyboard.typeText(keys);

    expect(keyboard.field.store.getState()).toMatchObject({ textBefore, markedText });
  });

  test('reverts the count', () => {
    const keyboard = openKeyboard({ plan: FREE_PLAN });
    keyboard.typeText('pai kinkhao ⌫');

    expect(readWordsUsed(keyboard)).toBe(1);
  });

  test('reverts a pick that was already saved', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('khao');
    keyboard.tapCandidate('ข้าว');
    keyboard.timers.advanceTime(5000);
    keyboard.typeText('⌫');
    keyboard.reopenKeyboard();

    expect(readLearnedWords(keyboard.device.groupFiles)).toEqual([]);
  });

  test.each(UNTRUSTED_FIELDS)('deletes one character in a field with %j', (fieldBehaviour) => {
    expect(typeKeys('kin ⌫', { fieldBehaviour })).toBe('กิ');
  });
});

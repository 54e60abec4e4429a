import { deleteLearnedWord, readLearnedWords } from '../../src/learning/appLearning';
import type { TypingDriver } from '../support/typingDriver';
import { openKeyboard, readLearnedTexts } from '../support/typingFixture';

function pickRepeatedly(keyboard: TypingDriver, keys: string, text: string, pickCount: number) {
  for (let count = 0; count < pickCount; count++) {
    keyboard.typeText(keys);
    keyboard.tapCandidate(text);
  }
}

test.each([
  ['a word', 'khao', 'ข้าว'],
  ['a corrected phrase', 'kinkhao', 'กินเขา'],
])('three picks of %s make it candidate 1 in the same field', (_description, keys, text) => {
  const keyboard = openKeyboard();
  pickRepeatedly(keyboard, keys, text, 3);
  keyboard.typeText(keys);

  expect(keyboard.getSnapshot().candidates[0]).toBe(text);
});

test('the app lists a pick under its typed spelling', () => {
  const keyboard = openKeyboard();
  pickRepeatedly(keyboard, 'Khao', 'ข้าว', 3);
  keyboard.reopenKeyboard();

  expect(readLearnedWords(keyboard.device.groupFiles)).toMatchObject([
    { roman: 'khao', thai: 'ข้าว', picks: 3 },
  ]);
});

test('deleting a word in the app restores the original order', () => {
  const keyboard = openKeyboard();
  const { groupFiles, clock } = keyboard.device;
  pickRepeatedly(keyboard, 'khao', 'ข้าว', 3);
  keyboard.reopenKeyboard();
  deleteLearnedWord(groupFiles, readLearnedWords(groupFiles)![0], clock.getTimeMs());
  keyboard.reopenKeyboard();
  keyboard.typeText('\nkhao');

  expect(keyboard.getSnapshot().candidates.slice(0, 2)).toEqual(['เขา', 'ข้าว']);
});

describe('after 50 picks of เขา', () => {
  function openTrainedKeyboard() {
    const keyboard = openKeyboard();
    pickRepeatedly(keyboard, 'khao', 'เขา', 50);
    keyboard.field.setText('');
    return keyboard;
  }

  test.each(['kinkhao ', 'kin khao '])('%p still gives กินข้าว', (keys) => {
    const keyboard = openTrainedKeyboard();
    keyboard.typeText(keys);

    expect(keyboard.field.getText()).toBe('กินข้าว');
  });

  test('a tapped กิน is still followed by ข้าว', () => {
    const keyboard = openTrainedKeyboard();
    pickRepeatedly(keyboard, 'kin', 'กิน', 1);
    keyboard.typeText('khao ');

    expect(keyboard.field.getText()).toBe('กินข้าว');
  });
});

test('Space is not a pick', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('kinkhao ');

  expect(readLearnedTexts(keyboard)).toEqual([]);
});

test.each([
  ['candidate 1 is learned only as its words', 'kinkhao', 'กินข้าว', ['กิน', 'ข้าว']],
  ['a correction is also learned as a phrase', 'kinkhao', 'กินเขา', ['กิน', 'เขา', 'กินเขา']],
  ['words that Space committed earlier are not learned', 'kin khao', 'ข้าว', ['ข้าว']],
  ['an English guess is not learned', 'recieve', 'receive', []],
])('%s', (_title, keys, text, expectedTexts) => {
  const keyboard = openKeyboard();
  pickRepeatedly(keyboard, keys, text, 1);

  expect(readLearnedTexts(keyboard)).toEqual(expectedTexts);
});

test('raw text is not learned', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('khao');
  keyboard.performAction({ kind: 'selectRawText' });

  expect(readLearnedTexts(keyboard)).toEqual([]);
});

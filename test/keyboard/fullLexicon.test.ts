import { readLexiconFile } from '../../scripts/lexicon/lexiconFile';
import { openKeyboard, readLearnedTexts, readWordsUsed, typeKeys } from '../support/typingFixture';

const lexicon = readLexiconFile();

test.each([
  ['sa wat dee krap ', 'สวัสดีครับ'],
  ['khao pad ', 'ข้าวผัด'],
  ['ma ha wit ta ya lai ', 'มหาวิทยาลัย'],
  ['jerkan5mong ', 'เจอกัน5โมง'],
  ['jerkan 5 mong ', 'เจอกัน 5 โมง'],
  ['eek10natee ', 'อีก10นาที'],
  ['pai google.com na ', 'ไป google.com นะ'],
])('%p gives %s', (keys, expectedText) => {
  expect(typeKeys(keys, { lexicon })).toBe(expectedText);
});

test.each(['i can go home now ', 'so do you want to come ', "i don't know ", "I'm on my way "])(
  'the English sentence %p stays English',
  (keys) => {
    expect(typeKeys(keys, { lexicon })).toBe(keys);
  },
);

test('a word typed in syllables counts once', () => {
  const keyboard = openKeyboard({ lexicon, plan: { kind: 'free', wordsUsed: 0 } });
  keyboard.typeText('sa wat dee ');

  expect(readWordsUsed(keyboard)).toBe(1);
});

describe('the repetition mark', () => {
  test('is not counted', () => {
    const keyboard = openKeyboard({ lexicon, plan: { kind: 'free', wordsUsed: 0 } });
    keyboard.typeText('makmak ');

    expect(readWordsUsed(keyboard)).toBe(1);
  });

  test('is committed with the last free word', () => {
    expect(typeKeys('makmak ', { lexicon, plan: { kind: 'free', wordsUsed: 19 } })).toBe('มากๆ');
  });

  test('is not learned as a reading of the repeated letters', () => {
    const keyboard = openKeyboard({ lexicon });
    keyboard.typeText('dek dek');
    keyboard.tapCandidate('ๆ');

    expect(readLearnedTexts(keyboard)).toEqual([]);
  });

  test('follows autoSpace when it is a suggestion', () => {
    const keyboard = openKeyboard({ lexicon, settings: { autoSpace: true } });
    keyboard.field.setText('เด็ก');
    const index = keyboard.getSnapshot().suggestions.indexOf('ๆ');
    keyboard.performAction({ kind: 'selectSuggestion', index });

    expect(keyboard.field.getText()).toBe('เด็ก ๆ');
  });
});

import { readLexiconFile } from '../../scripts/lexicon/lexiconFile';
import { openKeyboard, readWordsUsed, typeKeys } from '../support/typingFixture';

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

import { readLexiconFile } from '../lexicon/lexiconFile';
import { readEnglishWords, readThaiWords } from './vocabulary';
import { readCorrections } from './wordLists';

const words = readThaiWords();

test('the vocabulary has at least 50,000 Thai words with a pronunciation', () => {
  expect(words.filter((word) => word.pronunciations.length > 0).length).toBeGreaterThan(50_000);
});

test('the vocabulary has at least 40,000 English words', () => {
  expect(readEnglishWords().length).toBeGreaterThan(40_000);
});

test('the vocabulary has all 77 provinces', () => {
  expect(words.filter((word) => word.kind === 'province')).toHaveLength(77);
});

test('every word can be typed', () => {
  const untypable = words.filter(
    (word) => word.pronunciations.length + word.romanVariants.length === 0,
  );

  expect(untypable.map((word) => word.text)).toEqual([]);
});

test('every misspelling is corrected to words of the vocabulary', () => {
  const texts = new Set(words.map((word) => word.text));

  expect([...readCorrections().values()].flat().filter((thai) => !texts.has(thai))).toEqual([]);
});

test('the compiled lexicon is at most 20 MB', () => {
  expect(readLexiconFile().byteLength).toBeLessThanOrEqual(20_000_000);
});

import { estimateSpellings } from './estimateSpellings';

const phoneticRow = { input: 'ruk', expected: 'รัก', source: '' };
const englishRow = { input: 'japan', expected: 'ญี่ปุ่น', source: '' };
const { phonemes, unalignedRows } = estimateSpellings([
  ...new Array(300).fill(phoneticRow),
  englishRow,
]);

test('a spelling that the rows use becomes the likeliest', () => {
  const { variants } = phonemes.find((item) => item.position === 'closed' && item.phoneme === 'a')!;

  const { probabilities } = variants.find((variant) => variant.spelling === 'u')!;

  expect(Math.min(...probabilities)).toBeGreaterThan(0.5);
});

test('a row that is not phonetic is left out', () => {
  expect(unalignedRows).toEqual([englishRow]);
});

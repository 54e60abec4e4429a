import { buildEngine } from '../../test/support/engine';

const { normalizeRoman } = buildEngine({ entries: [] });

test.each([
  ['letter case', 'KHAO', 'khao'],
  ['kh and k', 'khao', 'kao'],
  ['k and g', 'kin', 'gin'],
  ['ph and p', 'phom', 'pom'],
  ['th and t', 'tham', 'tam'],
  ['ee and i', 'dee', 'di'],
  ['oo and u', 'doo', 'du'],
  ['ow and ao', 'kow', 'kao'],
  ['r after a consonant', 'khrap', 'kap'],
  ['final p and b', 'kap', 'kab'],
  ['final t and d', 'phat', 'pad'],
  ['variants inside a phrase', 'sawatdeekhrap', 'sawaddikab'],
])('the key ignores %s', (_equivalence, first, second) => {
  expect(normalizeRoman(first)).toBe(normalizeRoman(second));
});

test.each([
  ['bai', 'pai'],
  ['dee', 'tee'],
  ['nan', 'nang'],
])('"%s" and "%s" have different keys', (first, second) => {
  expect(normalizeRoman(first)).not.toBe(normalizeRoman(second));
});

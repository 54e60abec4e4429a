import { getClauseTypeAfter, type ClauseType } from './politeParticles';

test.each([
  ['ทำไม มา ช้า', 'question'],
  ['กี่ โมง แล้ว', 'question'],
  ['ไม่ ได้ ไป ไหน', 'negation'],
  ['อะไร ก็ได้', 'statement'],
  ['ไป ไหน คะ รอ ด้วย', 'statement'],
])('"%s" ends in a %s', (words, expected) => {
  expect(words.split(' ').reduce<ClauseType>(getClauseTypeAfter, 'statement')).toBe(expected);
});

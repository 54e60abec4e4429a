import { buildEngine } from '../../test/support/engine';

const engine = buildEngine({
  entries: [
    { thai: 'ดี', frequency: 0.01 },
    { thai: 'มาก', frequency: 0.01 },
    { thai: 'บาท', frequency: 0.01 },
    { thai: 'ฉิบหาย', frequency: 0.01, isProfane: true },
  ],
  bigrams: [
    { prevThai: '<s>', thai: 'ดี', logProb: -1 },
    { prevThai: 'ดี', thai: 'ฉิบหาย', logProb: -1 },
    { prevThai: 'ดี', thai: 'มาก', logProb: -2 },
    { prevThai: 'ดี', thai: 'ๆ', logProb: -3 },
    { prevThai: '<number>', thai: 'บาท', logProb: -1 },
  ],
});

test('suggestions are the likeliest next words that are not profane', () => {
  expect(engine.suggestNextWords('ดี', 5)).toEqual(['มาก', 'ๆ']);
});

test.each(['250', '๒๕๐'])('the number %s is context', (number) => {
  expect(engine.suggestNextWords(number, 5)).toEqual(['บาท']);
});

test('an empty field has no suggestions', () => {
  expect(engine.suggestNextWords('', 5)).toEqual([]);
});

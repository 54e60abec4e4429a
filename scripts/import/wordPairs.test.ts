import { UNKNOWN_TOKEN } from './segmenter';
import { SPACE_TOKEN } from './tokenizer';
import { listWordPairs } from './wordPairs';

test('a space counts both as a phrase boundary and as none', () => {
  expect(listWordPairs(['ดี', SPACE_TOKEN, 'ไป']).slice(1, -1)).toEqual([
    ['ดี', '<s>'],
    ['<s>', 'ไป'],
    ['ดี', 'ไป'],
  ]);
});

test('pairs with unknown text are not counted', () => {
  expect(listWordPairs(['ดี', UNKNOWN_TOKEN])).toEqual([['<s>', 'ดี']]);
});

test('นะค่ะ is counted as นะคะ', () => {
  expect(listWordPairs(['นะ', 'ค่ะ'])).toContainEqual(['นะ', 'คะ']);
});

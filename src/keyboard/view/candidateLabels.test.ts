import { abbreviateToDifference, abbreviateToEnding } from './candidateLabels';
import { estimateTextWidth, truncateStart } from './textWidth';

/** `|` separates words; spaces stay in the text. */
function parsePhrase(source: string) {
  return { text: source.replaceAll('|', ''), words: source.split('|').map((word) => word.trim()) };
}

const SENTENCE = parsePhrase('วันนี้|ไป|กิน|ข้าว|กัน|ไหม');

test('marks above and below a letter add no width', () => {
  expect(estimateTextWidth('ที่')).toBe(estimateTextWidth('ท'));
});

test('truncation keeps a leading vowel and marks with their letter', () => {
  expect(truncateStart('เชียงใหม่', 2.5)).toBe('…ใหม่');
});

test('a candidate that fits is shown whole', () => {
  expect(abbreviateToEnding(SENTENCE, 20)).toBe('วันนี้ไปกินข้าวกันไหม');
});

test('a long first candidate shows its last words', () => {
  expect(abbreviateToEnding(SENTENCE, 6)).toBe('…ข้าวกันไหม');
});

test('an ending keeps the spaces between its words', () => {
  expect(abbreviateToEnding(parsePhrase('ตอนนี้|รอ| approve |อยู่'), 6.5)).toBe('…approve อยู่');
});

test('one word that is too wide shows its last letters', () => {
  expect(abbreviateToEnding(parsePhrase('internationalization'), 4.7)).toBe('…ization');
});

test('a short alternative is shown whole', () => {
  expect(abbreviateToDifference(parsePhrase('กิน|เขา'), parsePhrase('กิน|ข้าว'), 5)).toBe('กินเขา');
});

test.each([
  ['at the start', 'วันนี่|ไป|กิน|ข้าว|กัน|ไหม', 'วันนี่…'],
  ['in the middle', 'วันนี้|ไป|กิน|เขา|กัน|ไหม', '…เขา…'],
  ['at the end', 'วันนี้|ไป|กิน|ข้าว|กัน|มั้ย', '…มั้ย'],
  ['in its word count', 'วันนี้|ไป|กิน|ขา|โอ|กัน|ไหม', '…ขาโอ…'],
  ['by an extra last word', 'วันนี้|ไป|กิน|ข้าว|กัน|ไหม|คะ', '…คะ'],
])('a long alternative that differs %s shows that part', (_position, source, expected) => {
  expect(abbreviateToDifference(parsePhrase(source), SENTENCE, 5)).toBe(expected);
});

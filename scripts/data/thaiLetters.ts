import type { Syllable } from './pronunciation';

/** How each part of a syllable is written in Thai, where that is known; otherwise empty. */
export type SyllableLetters = Readonly<{ onset: string; vowel: '' | 'unwritten'; coda: string }>;

const ONSET_LETTERS: Readonly<Record<string, string>> = {
  '': 'อ',
  b: 'บ',
  c: 'จ',
  ch: 'ฉชฌ',
  d: 'ดฎฑ',
  f: 'ฝฟ',
  h: 'หฮ',
  k: 'ก',
  kh: 'ขฃคฅฆ',
  l: 'ลฬ',
  m: 'ม',
  n: 'นณ',
  ng: 'ง',
  p: 'ป',
  ph: 'ผพภ',
  r: 'รฤ',
  s: 'สศษซท',
  t: 'ตฏ',
  th: 'ถทธฐฑฒ',
  w: 'ว',
  y: 'ยญ',
};

const CODA_LETTERS: Readonly<Record<string, string>> = {
  k: 'กขคฆ',
  m: 'มำ',
  n: 'นณญรลฬ',
  ng: 'ง',
  p: 'บปพฟภ',
  t: 'ดตถทธฎฏฐฑฒจชซศษส',
};

const SILENCING_MARK = '์';

/** The first of `letters` that is sounded at or after `start`, or -1. */
function findSoundedLetter(thai: string, letters: string, start: number): number {
  for (let index = start; index < thai.length; index++) {
    if (letters.includes(thai[index]) && thai[index + 1] !== SILENCING_MARK) {
      return index;
    }
  }
  return -1;
}

/** Includes a silent ห before the letter, or a silent ร after it. */
function getOnsetLetters(thai: string, index: number, onset: string): string {
  if (thai[index - 1] === 'ห') {
    return `ห${thai[index]}`;
  }
  const hasSilentRo = thai[index + 1] === 'ร' && (onset === 's' || onset === 'c');
  return thai.slice(index, index + (hasSilentRo ? 2 : 1));
}

/** Matches sounds to letters from left to right. People often type the letter: สวัสดี as `sawasdee`. */
export function alignThaiLetters(thai: string, syllables: readonly Syllable[]): SyllableLetters[] {
  let cursor = 0;
  return syllables.map(({ onset, vowel, coda }) => {
    const firstSound = onset in ONSET_LETTERS ? onset : onset.slice(0, -1);
    const onsetIndex = findSoundedLetter(thai, ONSET_LETTERS[firstSound] ?? '', cursor);
    if (onsetIndex === -1) {
      return { onset: '', vowel: '', coda: '' };
    }
    const codaIndex = findSoundedLetter(thai, CODA_LETTERS[coda] ?? '', onsetIndex + 1);
    // A final letter can also begin the next syllable, as ล does in ผลไม้.
    cursor = Math.max(codaIndex, onsetIndex + 1);
    const isVowelUnwritten =
      vowel === 'a' && coda === '' && !/^[รล]?[่-๋]?ะ/.test(thai.slice(onsetIndex + 1));
    return {
      onset: getOnsetLetters(thai, onsetIndex, onset),
      vowel: isVowelUnwritten ? 'unwritten' : '',
      coda: thai[codaIndex] ?? '',
    };
  });
}

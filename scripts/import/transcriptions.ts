import { formatPronunciation, type Syllable } from '../data/pronunciation';

/** One written syllable. It has two spoken ones when a linking vowel follows, as in ผล|ไม้. */
export type WrittenSyllable = Readonly<{ thai: string; pronunciation: string }>;

const CONSONANTS: Readonly<Record<string, string>> = {
  '?': '',
  ʔ: '',
  N: 'ng',
  ŋ: 'ng',
  j: 'y',
  tɕ: 'c',
  tɕh: 'ch',
};
/** Loanwords end in these sounds; the variants table reaches their spellings by the Thai letter. */
const NATIVE_CODAS: Readonly<Record<string, string>> = { s: 't', f: 'p', l: 'n' };
const VOWELS: Readonly<Record<string, string>> = {
  U: 'ue',
  ɯ: 'ue',
  x: 'ae',
  ɛ: 'ae',
  O: 'or',
  ɔ: 'or',
  '@': 'oe',
  ɤ: 'oe',
};

/** Both tools write onset, vowel, length (ː or a doubled letter), an optional schwa, and coda. */
const SYLLABLE_PATTERN = /^([^aeiouUOx@ɯɛɔɤ]*)([aeiouUOx@ɯɛɔɤ])(\2|ː)?([aə])?([a-zNŋʔ]?)$/;

function parseSyllable(transcription: string): Syllable | null {
  const withoutTone = transcription.replace(/[0-4˥-˩\u031a]/g, '').replace('ʰ', 'h');
  const match = SYLLABLE_PATTERN.exec(withoutTone);
  if (match === null) {
    return null;
  }
  const [, onset, vowel, length, schwa, coda] = match;
  const lengthMark = length ? ':' : '';
  return {
    onset: CONSONANTS[onset] ?? onset,
    vowel: (VOWELS[vowel] ?? vowel) + (schwa ? 'a' : lengthMark),
    coda: CONSONANTS[coda] ?? NATIVE_CODAS[coda] ?? coda,
  };
}

function parseSyllables(transcriptions: readonly string[]): string | null {
  const syllables = transcriptions.map(parseSyllable);
  return syllables.every((syllable) => syllable !== null) ? formatPronunciation(syllables) : null;
}

/** Parses `สวัส~ดี<tr/>sa1'wat1~dii0|<s/>`. Null when tltk skipped a syllable. */
export function parseTltkOutput(output: string): WrittenSyllable[] | null {
  const [written = [], spoken = []] = output
    .replace('|<s/>', '')
    .split('<tr/>')
    .map((half) => half.split(/[~|^]/));
  const syllables = written.flatMap((thai, index) => {
    const pronunciation = parseSyllables((spoken[index] ?? '').split("'"));
    return pronunciation === null ? [] : [{ thai, pronunciation }];
  });
  return syllables.length === written.length && written.length === spoken.length ? syllables : null;
}

/** Parses `/sa˨˩.wat̚˨˩.diː˧/`. */
export function parseThaiphonOutput(output: string): string | null {
  return parseSyllables(output.replaceAll('/', '').split('.'));
}

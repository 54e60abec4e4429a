import * as v from 'valibot';

import { normalizeWeights } from './collections';
import { parsePronunciation } from './pronunciation';
import { listColumn, readTable } from './tables';
import { alignThaiLetters } from './thaiLetters';

/** A vowel is `closed` before a coda, and otherwise `open`. A final y or w is part of the vowel. */
const POSITIONS = ['onset', 'open', 'closed', 'coda'] as const;
export type Position = (typeof POSITIONS)[number];

/** One Latin spelling of a phoneme, with its probability in each spelling style. */
export type Variant = Readonly<{ spelling: string; probabilities: readonly number[] }>;

export type Phoneme = Readonly<{
  position: Position;
  phoneme: string;
  /** Space-separated Thai spellings that this row is limited to; empty for all others. */
  thaiLetters: string;
  /** The normalized spelling. Phonemes whose spellings are equivalent share it. */
  key: string;
  variants: readonly Variant[];
}>;

/** Indexes into the phoneme list; null when the pronunciation has a sound that the list lacks. */
export type EncodePronunciation = (thai: string, pronunciation: string) => number[] | null;

/** Stands for the empty spelling in the tables. */
export const EMPTY_SPELLING = '_';
export const SPELLING_PROBABILITIES_TABLE = 'generated/spelling-probabilities.tsv';

const PHONEME_COLUMNS = {
  position: v.picklist(POSITIONS),
  phoneme: v.string(),
  thaiLetters: v.string(),
};

/** The authored spellings, with their prior probabilities as a single style. */
export function readPriorPhonemes(): Phoneme[] {
  const rows = readTable('authored/spelling-variants.tsv', {
    ...PHONEME_COLUMNS,
    key: v.string(),
    spellings: v.pipe(v.string(), v.regex(/^(([a-z]{1,4}|_):[\d.]+ ?)+$/)),
  });
  return rows.map(({ spellings, ...phoneme }) => {
    const pairs = spellings.split(' ').map((pair) => pair.split(':'));
    const probabilities = normalizeWeights(pairs.map(([, weight]) => Number(weight)));
    const variants = pairs.map(([spelling], index) => ({
      spelling: spelling.replace(EMPTY_SPELLING, ''),
      probabilities: [probabilities[index]],
    }));
    return { ...phoneme, variants };
  });
}

/** The authored spellings, with the probabilities that `npm run import:spellings` estimated. */
export function readEstimatedPhonemes(): Phoneme[] {
  const rows = readTable(SPELLING_PROBABILITIES_TABLE, {
    ...PHONEME_COLUMNS,
    spelling: v.string(),
    probabilities: listColumn,
  });
  return readPriorPhonemes().map((prior) => ({
    ...prior,
    variants: rows
      .filter(
        (row) =>
          row.position === prior.position &&
          row.phoneme === prior.phoneme &&
          row.thaiLetters === prior.thaiLetters,
      )
      .map((row) => ({
        spelling: row.spelling.replace(EMPTY_SPELLING, ''),
        probabilities: row.probabilities.map(Number),
      })),
  }));
}

export function createPronunciationEncoder(phonemes: readonly Phoneme[]): EncodePronunciation {
  const indexByName = new Map<string, number>();
  phonemes.forEach(({ position, phoneme, thaiLetters }, index) => {
    for (const letters of thaiLetters.split(' ')) {
      indexByName.set(`${position} ${phoneme} ${letters}`, index);
    }
  });
  const findIndex = (position: Position, phoneme: string, letters: string): number | undefined =>
    indexByName.get(`${position} ${phoneme} ${letters}`) ??
    indexByName.get(`${position} ${phoneme} `);

  return (thai, pronunciation) => {
    const syllables = parsePronunciation(pronunciation);
    const lettersBySyllable = alignThaiLetters(thai, syllables);
    const indexes = syllables.flatMap(({ onset, vowel, coda }, syllableIndex) => {
      const letters = lettersBySyllable[syllableIndex];
      // People often type a doubled consonant once: ทำไม as `tamai`.
      const codaLetters = syllables[syllableIndex + 1]?.onset === coda ? 'doubled' : letters.coda;
      const onsetIndex = findIndex('onset', onset, letters.onset);
      return ['', 'y', 'w'].includes(coda)
        ? [onsetIndex, findIndex('open', vowel + coda, letters.vowel)]
        : [onsetIndex, findIndex('closed', vowel, ''), findIndex('coda', coda, codaLetters)];
    });
    return indexes.every((index) => index !== undefined) ? indexes : null;
  };
}

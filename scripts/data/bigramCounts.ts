import * as v from 'valibot';

import { compareText, numberColumn, readTable, writeTable } from './tables';

/** The kinds of text that are counted apart, so that the compiler can weight them. */
export const GENRES = ['chat', 'social', 'general', 'authored'] as const;
export type Genre = (typeof GENRES)[number];

export type BigramCount = { prevThai: string; thai: string } & Record<Genre, number>;

const BIGRAMS_TABLE = 'generated/bigrams.tsv';

/** To keep the file small, a zero count is left empty, and so is a `prevThai` equal to the one above. */
export function writeBigramCounts(bigrams: BigramCount[]): void {
  bigrams.sort(
    (first, second) =>
      compareText(first.prevThai, second.prevThai) || compareText(first.thai, second.thai),
  );
  const rows = bigrams.map((bigram, index) => ({
    prevThai: bigram.prevThai === bigrams[index - 1]?.prevThai ? '' : bigram.prevThai,
    thai: bigram.thai,
    ...Object.fromEntries(GENRES.map((genre) => [genre, bigram[genre] || ''])),
  }));
  writeTable(BIGRAMS_TABLE, rows);
}

export function readBigramCounts(): BigramCount[] {
  const bigrams = readTable(BIGRAMS_TABLE, {
    prevThai: v.string(),
    thai: v.string(),
    chat: numberColumn,
    social: numberColumn,
    general: numberColumn,
    authored: numberColumn,
  });
  bigrams.forEach((bigram, index) => {
    bigram.prevThai ||= bigrams[index - 1].prevThai;
  });
  return bigrams;
}

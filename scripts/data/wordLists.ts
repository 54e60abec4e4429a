import * as v from 'valibot';

import type { WordKind } from '../../src/engine/lexicon/format';
import { listColumn, numberColumn, readTable, thaiColumn } from './tables';
import { FixedClass } from './wordClasses';

type WordList = Readonly<{ tablePath: string; kind: WordKind; wordClass: number }>;

export type ListedWord = WordList &
  Readonly<{
    thai: string;
    /** Share of running text that the word's tier stands for. */
    frequency: number;
    romanVariants: readonly string[];
    pronunciations: readonly string[];
  }>;

const TIER_FREQUENCIES = [8e-6, 2.5e-6, 1e-6, 5e-8];

/** A word in several lists takes its kind and class from the first. */
const WORD_LISTS: readonly WordList[] = [
  { tablePath: 'generated/provinces.tsv', kind: 'province', wordClass: FixedClass.placeName },
  { tablePath: 'generated/countries.tsv', kind: 'country', wordClass: FixedClass.placeName },
  { tablePath: 'authored/countries.tsv', kind: 'country', wordClass: FixedClass.placeName },
  { tablePath: 'authored/chat-words.tsv', kind: 'word', wordClass: FixedClass.rareWord },
  { tablePath: 'authored/nicknames.tsv', kind: 'name', wordClass: FixedClass.personName },
  { tablePath: 'authored/dishes.tsv', kind: 'word', wordClass: FixedClass.dish },
  { tablePath: 'authored/loanwords.tsv', kind: 'word', wordClass: FixedClass.rareWord },
  { tablePath: 'authored/places.tsv', kind: 'name', wordClass: FixedClass.placeName },
  { tablePath: 'authored/brands.tsv', kind: 'brand', wordClass: FixedClass.brand },
  { tablePath: 'authored/given-names.tsv', kind: 'name', wordClass: FixedClass.personName },
  { tablePath: 'generated/districts.tsv', kind: 'name', wordClass: FixedClass.placeName },
  { tablePath: 'generated/loanwords.tsv', kind: 'word', wordClass: FixedClass.rareWord },
];

export function readListedWords(): ListedWord[] {
  return WORD_LISTS.flatMap((list) => {
    const rows = readTable(list.tablePath, {
      thai: thaiColumn,
      tier: v.pipe(numberColumn, v.picklist([1, 2, 3, 4])),
      romanVariants: v.pipe(listColumn, v.array(v.pipe(v.string(), v.regex(/^[a-z]+$/)))),
      pronunciations: listColumn,
    });
    return rows.map(({ tier, ...row }) => ({
      ...list,
      ...row,
      frequency: TIER_FREQUENCIES[tier - 1],
    }));
  });
}

/** The words that replace each misspelling in the corpora; none for a fragment. */
export function readCorrections(): Map<string, readonly string[]> {
  const rows = readTable('authored/misspellings.tsv', { thai: thaiColumn, correction: listColumn });
  return new Map(rows.map(({ thai, correction }) => [thai, correction]));
}

import * as v from 'valibot';

import type { WordKind } from '../../src/engine/lexicon/format';
import { appendToGroup, sumValues } from './collections';
import { listColumn, numberColumn, readTable, thaiColumn } from './tables';
import { FixedClass } from './wordClasses';
import { readCorrections, readListedWords, type ListedWord } from './wordLists';

/** An explicit spelling. `maxFrequency` keeps `one` from inheriting the frequency of วัน, "day". */
export type RomanVariant = Readonly<{ roman: string; maxFrequency: number; isName: boolean }>;

export type Word = Readonly<{
  text: string;
  kind: WordKind;
  wordClass: number;
  /** Share of formal Thai text, or of English text for an English word. */
  referenceFrequency: number;
  /** The frequency of the word's best tier; 0 when no word list has it. */
  listedFrequency: number;
  /** The usual one first. */
  pronunciations: readonly string[];
  romanVariants: readonly RomanVariant[];
}>;

export const WORDS_TABLE = 'generated/words.tsv';
export const SYLLABLES_TABLE = 'generated/syllables.tsv';
export const ENGLISH_TABLE = 'generated/english-words.tsv';

/** How the markers are written in the bigram table, in the order of `MarkerId`. */
export const MarkerText = {
  boundary: '<s>',
  number: '<number>',
  repetition: 'ๆ',
  rawText: '<latin>',
  userWord: '<user>',
} as const;

/** About the 250 most frequent English words, which are rare inside Thai sentences. */
const MIN_COMMON_ENGLISH_FREQUENCY = 5e-4;

/** Tiers are rough, so a spelling may be this many times as frequent as its tier. */
const VARIANT_FREQUENCY_FACTOR = 20;
const HOMOGRAPH_FREQUENCY_FACTOR = 2;

const DICTIONARY_COLUMNS = { thai: thaiColumn, count: numberColumn, pronunciations: listColumn };

export function createWord(text: string, kind: WordKind, wordClass: number): Word {
  return {
    text,
    kind,
    wordClass,
    referenceFrequency: 0,
    listedFrequency: 0,
    pronunciations: [],
    romanVariants: [],
  };
}

export function listMarkerWords(): Word[] {
  return Object.values(MarkerText).map((text, markerId) => createWord(text, 'marker', markerId));
}

function listRomanVariants({ romanVariants, wordClass, frequency }: ListedWord): RomanVariant[] {
  return romanVariants.map((roman) => {
    // Nicknames and letter names are often common words too, with another meaning.
    const isHomograph = wordClass === FixedClass.personName || roman.length === 1;
    return {
      roman,
      maxFrequency:
        frequency * (isHomograph ? HOMOGRAPH_FREQUENCY_FACTOR : VARIANT_FREQUENCY_FACTOR),
      isName: wordClass !== FixedClass.rareWord,
    };
  });
}

function applyListings(word: Word, listings: readonly ListedWord[]): Word {
  if (listings.length === 0) {
    return word;
  }
  const listedPronunciations = listings.flatMap((listing) => listing.pronunciations);
  return {
    ...word,
    kind: listings[0].kind,
    wordClass: listings[0].wordClass,
    listedFrequency: Math.max(...listings.map((listing) => listing.frequency)),
    pronunciations: listedPronunciations.length > 0 ? listedPronunciations : word.pronunciations,
    romanVariants: listings.flatMap(listRomanVariants),
  };
}

/** The imported dictionary, merged with the word lists and the authored corrections. */
export function readThaiWords(): Word[] {
  const rows = readTable(WORDS_TABLE, DICTIONARY_COLUMNS);
  const totalCount = sumValues(rows.map((row) => row.count));
  const rowByThai = new Map(rows.map((row) => [row.thai, row]));
  const listingsByThai = new Map<string, ListedWord[]>();
  readListedWords().forEach((listing) => appendToGroup(listingsByThai, listing.thai, listing));
  const overrideRows = readTable('authored/pronunciations.tsv', {
    thai: thaiColumn,
    pronunciations: listColumn,
  });
  const overrides = new Map(overrideRows.map((row) => [row.thai, row.pronunciations]));
  const corrections = readCorrections();

  return [...new Set([...rowByThai.keys(), ...listingsByThai.keys()])]
    .filter((thai) => !corrections.has(thai))
    .map((thai) => {
      const dictionaryWord = {
        ...createWord(thai, 'word', FixedClass.rareWord),
        referenceFrequency: (rowByThai.get(thai)?.count ?? 0) / totalCount,
        pronunciations: rowByThai.get(thai)?.pronunciations ?? [],
      };
      const word = applyListings(dictionaryWord, listingsByThai.get(thai) ?? []);
      return { ...word, pronunciations: overrides.get(thai) ?? word.pronunciations };
    });
}

/** Written syllables, for assembling a missing name in the segment editor. */
export function readSyllables(): Word[] {
  const rows = readTable(SYLLABLES_TABLE, DICTIONARY_COLUMNS);
  const totalCount = sumValues(rows.map((row) => row.count));
  return rows.map(({ thai, count, pronunciations }) => ({
    ...createWord(thai, 'syllable', FixedClass.personName),
    referenceFrequency: count / totalCount,
    pronunciations,
  }));
}

export function createEnglishWord(text: string, frequency: number): Word {
  const isCommon = frequency >= MIN_COMMON_ENGLISH_FREQUENCY;
  const wordClass = isCommon ? FixedClass.commonEnglish : FixedClass.english;
  return { ...createWord(text, 'english', wordClass), referenceFrequency: frequency };
}

/** An authored count replaces the imported one. */
export function readEnglishWords(): Word[] {
  const columns = { word: v.pipe(v.string(), v.regex(/^[a-z]+$/)), count: numberColumn };
  const rows = [ENGLISH_TABLE, 'authored/english-words.tsv'].flatMap((tablePath) =>
    readTable(tablePath, columns),
  );
  const counts = new Map(rows.map(({ word, count }) => [word, count]));
  const totalCount = sumValues(counts.values());
  return [...counts].map(([word, count]) => createEnglishWord(word, count / totalCount));
}

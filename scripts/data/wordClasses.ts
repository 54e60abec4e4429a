import { MarkerId } from '../../src/engine/lexicon/format';

/** The classes of markers and of words too rare to cluster. Clusters take the numbers after these. */
export const FixedClass = {
  ...MarkerId,
  /** A learned word that the lexicon lacks is usually a name, so the two share a class. */
  personName: MarkerId.userWord,
  commonEnglish: 5,
  english: 6,
  rareWord: 7,
  placeName: 8,
  dish: 9,
  brand: 10,
} as const;
export const FIXED_CLASS_COUNT = 11;

export const WORD_CLASSES_TABLE = 'generated/word-classes.tsv';

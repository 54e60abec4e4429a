/**
 * Layout of lexicon.bin, shared by its compiler and its reader. The file starts with little-endian
 * 32-bit fields: magic number, format version, byte length, checksum, then the byte offset and the
 * element count of each section.
 *
 * A cost is a negated natural logarithm in hundredths. Costs are integers because JavaScriptCore's
 * interpreter has no fast path for Float32Array. A section named `xStart` delimits a range of the
 * `x` sections: item `i` owns the indexes from `xStart[i]` up to `xStart[i + 1]`.
 */
export const SECTION_TYPES = {
  /** `LexiconMetadata` as JSON. */
  metadata: Uint16Array,

  // Indexed by word id.
  wordKind: Uint8Array,
  wordIsProfane: Uint8Array,
  wordClass: Uint8Array,
  wordCost: Int16Array,
  backoffCost: Int16Array,
  /** Corrects the two bigrams of a word that is a whole phrase; zero or negative. */
  standaloneCost: Int16Array,
  textStart: Uint32Array,
  glossStart: Uint32Array,
  bigramStart: Uint32Array,

  text: Uint16Array,
  gloss: Uint16Array,
  /** Ascending within the range of one previous word. */
  bigramWord: Uint32Array,
  bigramCost: Int16Array,
  /** Indexed by `previousClass * WORD_CLASS_COUNT + nextClass`. */
  classCost: Int16Array,

  // Trie from phoneme sequences to entries, indexed by node.
  wordTrieBase: Uint32Array,
  wordTrieLabel: Uint8Array,
  /** Lowest cost of any word at or below the node. */
  lookaheadCost: Int16Array,
  /** The same, among words long enough to allow a second edit. */
  longLookaheadCost: Int16Array,
  /** The symbol that leads toward the word of `lookaheadCost`; 0 when it is at the node. */
  bestSymbol: Uint8Array,
  entryStart: Uint32Array,

  /** Most probable first within the range of one node. */
  entryWord: Uint32Array,
  /** Cost of this pronunciation or explicit spelling, given the word. */
  entryCost: Int16Array,
  /** Indexed by phoneme: the `Slot` that follows it. */
  nextSlot: Uint8Array,

  // Trie from typed letters, followed by a slot symbol, to matches.
  spellingTrieBase: Uint32Array,
  spellingTrieLabel: Uint8Array,
  matchStart: Uint32Array,

  /** The variants within one edit of the typed letters, by ascending `matchCost`. */
  matchVariant: Uint16Array,
  matchPhoneme: Uint8Array,
  matchCost: Int16Array,
  matchHalfEdits: Uint8Array,

  /** Indexed by variant, which is one spelling of one phoneme: its letter count. */
  variantLength: Uint8Array,
  /** At `variant * styleCount + style`: its probability in that style over its mean probability. */
  variantStyleRatio: Float64Array,

  // Hash indexes: Thai text to words, and deletion keys to English words.
  thaiBucketStart: Uint32Array,
  thaiBucketWord: Uint32Array,
  englishBucketStart: Uint32Array,
  /** Most frequent first within one bucket. */
  englishBucketWord: Uint16Array,
  /** Indexed by English word id: `getLetterMask` of the word. */
  englishLetterMask: Int32Array,
} as const;

export type SectionName = keyof typeof SECTION_TYPES;
export type Sections = Readonly<{
  [Name in SectionName]: (typeof SECTION_TYPES)[Name]['prototype'];
}>;
export const SECTION_NAMES = Object.keys(SECTION_TYPES) as SectionName[];

/** "PMDL" in ASCII. */
export const MAGIC_NUMBER = 0x4c444d50;
export const FORMAT_VERSION = 1;
export const SECTION_TABLE_INDEX = 4;
export const HEADER_FIELD_COUNT = SECTION_TABLE_INDEX + 2 * SECTION_NAMES.length;

/** For each part of a syllable, the normalized form of each spelling. */
export type RomanKeyRules = Readonly<Record<'onset' | 'vowel' | 'coda', Record<string, string>>>;

export type LexiconMetadata = Readonly<{
  romanKeyRules: RomanKeyRules;
  styleCount: number;
  /** The word trie's symbol for the English letter "a". */
  firstEnglishSymbol: number;
}>;

export const WORD_KINDS = [
  'word',
  'name',
  'province',
  'country',
  'brand',
  'syllable',
  'english',
  'marker',
] as const;
export type WordKind = (typeof WORD_KINDS)[number];

export const WORD_CLASS_COUNT = 256;

/** Ids of the words that have no spelling. `boundary` is both the start and the end of a phrase. */
export const MarkerId = { boundary: 0, number: 1, repetition: 2, rawText: 3, userWord: 4 } as const;

/** What the next phoneme of a word must be. Explicit and English spellings have one per letter. */
export const Slot = { onset: 0, vowel: 1, coda: 2, explicitLetter: 3, englishLetter: 4 } as const;
export const SLOT_COUNT = 5;

export const FIRST_LETTER_CODE = 'a'.charCodeAt(0);

/** In the spelling trie, letters are the symbols 1 to 26, and the slots follow. */
export const FIRST_LETTER_SYMBOL = 1;
export const FIRST_SLOT_SYMBOL = 27;

/** In the word trie, this symbol precedes the syllables that are not words. Phonemes follow it. */
export const SYLLABLE_SYMBOL = 1;
export const FIRST_PHONEME_SYMBOL = 2;

/** The longest spelling of a phoneme, plus one inserted letter. */
export const MAX_MATCH_LENGTH = 5;

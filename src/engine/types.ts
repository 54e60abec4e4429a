/** `english` is a dictionary word in Latin script; `raw` is typed text that matched nothing. */
export type TextKind = 'thai' | 'english' | 'raw';

/** One word of a candidate. `start` and `end` are offsets into `DecodeRequest.input`. */
export type Segment = Readonly<{
  start: number;
  end: number;
  /** The typed letters, `input.slice(start, end)`. */
  roman: string;
  /** The text to commit. It is in Latin script unless `kind` is `thai`. */
  thai: string;
  kind: TextKind;
}>;

export type Candidate = Readonly<{
  /** The segments joined without `autoSpace`. */
  text: string;
  /** Contiguous from offset 0. They cover the whole input, except in the first-word candidate. */
  segments: readonly Segment[];
  /** Natural logarithm; comparable only among the candidates of one request. */
  score: number;
  /** `thai` when any segment that overlaps the buffer is Thai. */
  kind: TextKind;
}>;

export type DecodeRequest = Readonly<{
  /** ASCII letters in their typed case: earlier automatic commits, if any, then the buffer. */
  input: string;
  /** Offset of the uncommitted buffer in `input`. Default 0. */
  bufferStart?: number;
  /** Ascending offsets of `input` at which Space was pressed. Each is a syllable boundary. */
  boundaries?: readonly number[];
  /** The field's text before `input`, in any script. The engine reads its last words. */
  leftContext?: string;
  /** Segments that every candidate must contain. They do not overlap. */
  fixedSegments?: readonly Segment[];
}>;

export type CandidateOptions = Readonly<{ limit: number; englishGuess: boolean }>;

/** A word or phrase that the user picked. It need not be in the lexicon. */
export type LearnedEntry = Readonly<{
  /** The lowercase letters last typed for it. */
  roman: string;
  /** `Engine.normalizeRoman(roman)`. */
  romanKey: string;
  thai: string;
  picks: number;
  /** Epoch milliseconds. */
  lastUsedAt: number;
}>;

/**
 * Every result depends only on the arguments and the learned entries. Work is reused between calls,
 * so a request that adds or removes one letter costs one lattice column.
 */
export type Engine = Readonly<{
  /** Distinct candidates in display order, with the first-word candidate and English guess placed. */
  getCandidates(request: DecodeRequest, options: CandidateOptions): Candidate[];
  /**
   * Replacements for `segment`, best first: other words for the same letters, words with another
   * `end`, single syllables and the Latin text. All begin at `segment.start`.
   */
  getSegmentOptions(request: DecodeRequest, segment: Segment, limit: number): Segment[];
  /** Likely words after `leftContext`, never profane. Empty unless it ends in Thai or a number. */
  suggestNextWords(leftContext: string, limit: number): string[];
  /** A short English meaning, or null when the lexicon has none. */
  getGloss(thai: string): string | null;
  /** The key that all equivalent spellings share: `khrap` and `kab` give the same one. */
  normalizeRoman(roman: string): string;
  setLearnedEntries(entries: readonly LearnedEntry[]): void;
}>;

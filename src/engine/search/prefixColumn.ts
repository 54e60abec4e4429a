import { MAX_COST } from '../cost';
import { MAX_MATCH_LENGTH } from '../lexicon/format';
import type { Lexicon } from '../lexicon/readLexicon';
import { MAX_HALF_EDITS, REPEATED_TYPO_DISCOUNT, TYPOS } from '../typos';
import {
  extendPrefixes,
  groupBySlot,
  insertPrefixes,
  pruneBeam,
  type Prefix,
  type PrefixBeam,
  type PrefixesBySlot,
} from './prefixBeam';

/** The words in progress after some number of letters. */
export type PrefixColumn = Readonly<{
  /** All letters up to this column, in lowercase. */
  letters: string;
  /** Offset of the latest Space, or 0. */
  tokenStart: number;
  /** The end of the latest fixed segment, or 0. No word starts before it and ends here. */
  minWordStart: number;
  prefixes: PrefixesBySlot;
  /** Prefixes of the words that begin after `letters`. A Space before them costs nothing. */
  initialPrefixes: PrefixesBySlot;
  /** Prefixes that read the last letter first, and have yet to read the one before it. */
  transposedPrefixes: PrefixesBySlot;
  costLimit: number;
  /** `costLimit`, tightened by `initialPrefixes`. */
  initialCostLimit: number;
}>;

export type BeamSize = Readonly<{ width: number; maxCount: number }>;

/** Bounds a column's cost limit before its best prefix is known. */
const MAX_LETTER_COST = 500;

const SPACE_IN_WORD_COST = 0;
const SPACE_IN_SYLLABLE_COST = 500;
const SPACE_IN_EXPLICIT_SPELLING_COST = 200;

// Extra costs in the order of `Slot`. An English word never contains a Space.
const NO_SPACE_COSTS = [0, 0, 0, 0, 0];
const SPACE_BEFORE_PHONEME_COSTS = [
  SPACE_IN_WORD_COST,
  SPACE_IN_SYLLABLE_COST,
  SPACE_IN_SYLLABLE_COST,
  SPACE_IN_EXPLICIT_SPELLING_COST,
  MAX_COST,
];
const SPACE_IN_PHONEME_COSTS = [MAX_COST, SPACE_IN_SYLLABLE_COST, MAX_COST, MAX_COST, MAX_COST];

const NO_PREFIXES = groupBySlot([]);

function extendColumn(
  lexicon: Lexicon,
  beam: PrefixBeam,
  column: PrefixColumn,
  spelling: string,
  tokenStart: number,
): void {
  const start = column.letters.length;
  const initialCosts = start < tokenStart ? SPACE_IN_PHONEME_COSTS : NO_SPACE_COSTS;
  const innerCosts = start === tokenStart ? SPACE_BEFORE_PHONEME_COSTS : initialCosts;
  extendPrefixes(lexicon, beam, column.prefixes, spelling, innerCosts);
  extendPrefixes(lexicon, beam, column.initialPrefixes, spelling, initialCosts);
}

/** Extends by the phonemes that take no letter: a silent onset, or one whose key was missed. */
function addUntypedPhonemes(
  lexicon: Lexicon,
  prefixes: readonly Prefix[],
  costLimit: number,
): PrefixesBySlot {
  const groups = groupBySlot(prefixes);
  const beam: PrefixBeam = { prefixes: [], width: MAX_COST, costLimit };
  extendPrefixes(lexicon, beam, groups, '', NO_SPACE_COSTS);
  insertPrefixes(groups, beam.prefixes);
  return groups;
}

/** Swapped letters within one phoneme are ordinary matches; this handles a swap between two. */
function findTransposedPrefixes(
  lexicon: Lexicon,
  columns: readonly PrefixColumn[],
  letters: string,
  tokenStart: number,
  costLimit: number,
): PrefixesBySlot {
  const end = letters.length;
  const beam: PrefixBeam = {
    prefixes: [],
    width: MAX_COST,
    costLimit: costLimit - TYPOS.transposition.cost,
  };
  for (let start = end - 2; start >= Math.max(tokenStart, end - MAX_MATCH_LENGTH); start--) {
    const spelling = letters.slice(start, end - 2) + letters[end - 1];
    extendColumn(lexicon, beam, columns[start], spelling, tokenStart);
  }
  if (beam.prefixes.length === 0) {
    return NO_PREFIXES;
  }
  const transposedPrefixes = beam.prefixes.map((prefix) => {
    const halfEdits = prefix.halfEdits + TYPOS.transposition.halfEdits;
    const editCost = TYPOS.transposition.cost - (prefix.halfEdits > 0 ? REPEATED_TYPO_DISCOUNT : 0);
    return {
      ...prefix,
      spellingCost: prefix.spellingCost + editCost,
      estimatedCost: prefix.estimatedCost + editCost,
      halfEdits,
    };
  });
  return groupBySlot(transposedPrefixes.filter((prefix) => prefix.halfEdits <= MAX_HALF_EDITS));
}

export function createEmptyColumn(letters: string): PrefixColumn {
  return {
    letters,
    tokenStart: letters.length,
    minWordStart: letters.length,
    prefixes: NO_PREFIXES,
    initialPrefixes: NO_PREFIXES,
    transposedPrefixes: NO_PREFIXES,
    costLimit: MAX_COST,
    initialCostLimit: MAX_COST,
  };
}

/** The column for `letters`, given one column for each of its shorter prefixes. */
export function advancePrefixes(
  lexicon: Lexicon,
  columns: readonly PrefixColumn[],
  letters: string,
  tokenStart: number,
  beamSize: BeamSize,
): PrefixColumn {
  const end = letters.length;
  const beam: PrefixBeam = {
    prefixes: [],
    width: beamSize.width,
    costLimit: columns[end - 1].initialCostLimit + MAX_LETTER_COST,
  };
  for (let start = end - 1; start >= Math.max(0, end - MAX_MATCH_LENGTH); start--) {
    extendColumn(lexicon, beam, columns[start], letters.slice(start), tokenStart);
  }

  const transposedPrefixes = findTransposedPrefixes(
    lexicon,
    columns,
    letters,
    tokenStart,
    beam.costLimit,
  );
  for (let swapEnd = end; swapEnd >= Math.max(tokenStart, end - MAX_MATCH_LENGTH) + 2; swapEnd--) {
    const sources = swapEnd === end ? transposedPrefixes : columns[swapEnd].transposedPrefixes;
    if (sources !== NO_PREFIXES) {
      const spelling = letters[swapEnd - 2] + letters.slice(swapEnd);
      extendPrefixes(lexicon, beam, sources, spelling, NO_SPACE_COSTS);
    }
  }

  const survivors = pruneBeam(beam, beamSize.maxCount);
  const prefixes = addUntypedPhonemes(lexicon, survivors, beam.costLimit);
  return {
    letters,
    tokenStart,
    minWordStart: columns[end - 1].minWordStart,
    prefixes,
    initialPrefixes: NO_PREFIXES,
    transposedPrefixes,
    costLimit: beam.costLimit,
    initialCostLimit: beam.costLimit,
  };
}

export type TrieRoot = Readonly<{ node: number; slot: number }>;

/** Lets a new word begin after the last letter of `column`, from each of `roots`. */
export function startWords(
  lexicon: Lexicon,
  column: PrefixColumn,
  roots: readonly TrieRoot[],
  startCost: number,
  beamSize: BeamSize,
): PrefixColumn {
  const start = column.letters.length;
  const rootPrefixes = roots.map(({ node, slot }): Prefix => {
    return {
      node,
      slot,
      start,
      startCost,
      spellingCost: 0,
      estimatedCost: startCost + lexicon.lookaheadCost[node],
      halfEdits: 0,
      keyLength: 0,
      variant: 0,
      previous: null,
    };
  });
  const costLimit = Math.min(column.costLimit, rootPrefixes[0].estimatedCost + beamSize.width);
  return {
    ...column,
    initialPrefixes: addUntypedPhonemes(lexicon, rootPrefixes, costLimit),
    initialCostLimit: costLimit,
  };
}

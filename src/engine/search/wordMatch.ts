import { Slot } from '../lexicon/format';
import type { Lexicon } from '../lexicon/readLexicon';
import { MAX_STRING_LENGTH } from '../lexicon/strings';
import { getAllowedHalfEdits } from '../typos';
import type { Prefix } from './prefixBeam';
import type { PrefixColumn } from './prefixColumn';

/** A word that the letters from `start` to the end of a column can stand for, without context. */
export type WordMatch = Readonly<{
  wordId: number;
  start: number;
  /** Cost of the typed letters, given the word. */
  spellingCost: number;
  /** The phonemes that were spelled; null for a word that does not come from the trie. */
  prefix: Prefix | null;
  /** Overrides the lexicon's text. */
  thai: string | null;
  /** The word is half typed, so only a Space or the end of the input may follow. */
  isCompletion: boolean;
}>;

const COMPLETION_COST = 550;
const UNTYPED_PHONEME_COST = 70;
const MAX_COMPLETION_COUNT = 3;

export function createWordMatch(
  wordId: number,
  start: number,
  spellingCost: number,
  thai: string | null = null,
): WordMatch {
  return { wordId, start, spellingCost, prefix: null, thai, isCompletion: false };
}

/** Offsets of the input at which the word's syllables start. */
export function listSyllableStarts(match: WordMatch): number[] {
  const starts = [match.start];
  for (let prefix = match.prefix?.previous; prefix?.previous; prefix = prefix.previous) {
    if (prefix.slot === Slot.onset) {
      starts.push(match.start + prefix.keyLength);
    }
  }
  return starts;
}

function createEntryMatch(
  lexicon: Lexicon,
  prefix: Prefix,
  entry: number,
  completionCost: number,
): WordMatch {
  return {
    wordId: lexicon.entryWord[entry],
    start: prefix.start,
    spellingCost: prefix.spellingCost + lexicon.entryCost[entry] + completionCost,
    prefix,
    thai: null,
    isCompletion: completionCost > 0,
  };
}

function getEntryTotalCost(lexicon: Lexicon, entry: number): number {
  return lexicon.entryCost[entry] + lexicon.wordCost[lexicon.entryWord[entry]];
}

/** The words whose last phoneme ends at `column`, within its cost limit and the typo limits. */
export function listWholeWords(lexicon: Lexicon, column: PrefixColumn): WordMatch[] {
  const { entryStart } = lexicon;
  const matches: WordMatch[] = [];
  for (const slot of [Slot.onset, Slot.explicitLetter, Slot.englishLetter]) {
    for (const prefix of column.prefixes[slot]) {
      let entry = entryStart[prefix.node];
      const entryEnd = entryStart[prefix.node + 1];
      if (entry === entryEnd || prefix.halfEdits > getAllowedHalfEdits(prefix.keyLength)) {
        continue;
      }
      const maxCost = column.costLimit - prefix.startCost - prefix.spellingCost;
      for (; entry < entryEnd && getEntryTotalCost(lexicon, entry) <= maxCost; entry++) {
        matches.push(createEntryMatch(lexicon, prefix, entry, 0));
      }
    }
  }
  return matches;
}

/** Follows `bestSymbol` to the most probable word below `prefix`. */
function completePrefix(lexicon: Lexicon, prefix: Prefix): WordMatch {
  let node = prefix.node;
  let phonemeCount = 0;
  for (; phonemeCount < MAX_STRING_LENGTH && lexicon.bestSymbol[node] > 0; phonemeCount++) {
    node = lexicon.wordTrieBase[node] + lexicon.bestSymbol[node];
  }
  const completionCost = COMPLETION_COST + phonemeCount * UNTYPED_PHONEME_COST;
  return createEntryMatch(lexicon, prefix, lexicon.entryStart[node], completionCost);
}

/** The most probable Thai words that the unedited prefixes of `column` begin. */
export function listCompletions(lexicon: Lexicon, column: PrefixColumn): WordMatch[] {
  const incompletePrefixes: Prefix[] = [];
  for (const slot of [Slot.onset, Slot.vowel, Slot.coda, Slot.explicitLetter]) {
    for (const prefix of column.prefixes[slot]) {
      if (
        prefix.estimatedCost + COMPLETION_COST <= column.costLimit &&
        prefix.halfEdits === 0 &&
        lexicon.bestSymbol[prefix.node] > 0
      ) {
        incompletePrefixes.push(prefix);
      }
    }
  }
  return incompletePrefixes
    .sort((first, second) => first.estimatedCost - second.estimatedCost)
    .slice(0, MAX_COMPLETION_COUNT)
    .map((prefix) => completePrefix(lexicon, prefix));
}

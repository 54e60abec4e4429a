import { FIRST_LETTER_SYMBOL, FIRST_SLOT_SYMBOL, SLOT_COUNT } from '../lexicon/format';
import type { Lexicon } from '../lexicon/readLexicon';
import { findChild, findLetterPath, NO_NODE } from '../lexicon/trie';
import { HALF_EDITS_PER_EDIT, MAX_HALF_EDITS, REPEATED_TYPO_DISCOUNT } from '../typos';

/** A position in the word trie: the phonemes of one word that the letters from `start` spell. */
export type Prefix = Readonly<{
  node: number;
  slot: number;
  start: number;
  /** Cost of the best reading of the letters before `start`. */
  startCost: number;
  /** Cost of the spellings and edits since `start`. */
  spellingCost: number;
  /** `startCost + spellingCost`, plus the cost of the best word that can follow from `node`. */
  estimatedCost: number;
  halfEdits: number;
  /** Letter count of the intended spelling. */
  keyLength: number;
  /** The spelling of the last phoneme. Meaningless when `previous` is null. */
  variant: number;
  previous: Prefix | null;
}>;

export type PrefixesBySlot = readonly (readonly Prefix[])[];

/** Collects the prefixes of one column. `costLimit` tightens as better ones arrive. */
export type PrefixBeam = { readonly prefixes: Prefix[]; readonly width: number; costLimit: number };

export function groupBySlot(prefixes: readonly Prefix[]): PrefixesBySlot {
  const groups: Prefix[][] = [];
  for (let slot = 0; slot < SLOT_COUNT; slot++) {
    groups.push([]);
  }
  for (const prefix of prefixes) {
    groups[prefix.slot].push(prefix);
  }
  return groups;
}

/** The decoder's innermost loop, which is why it inlines `findChild`. */
function extendWithMatches(
  lexicon: Lexicon,
  beam: PrefixBeam,
  prefixes: readonly Prefix[],
  matchNode: number,
  extraCost: number,
): void {
  const { wordTrieBase, wordTrieLabel, matchPhoneme, matchCost, matchHalfEdits } = lexicon;
  const firstMatch = lexicon.matchStart[matchNode];
  const matchEnd = lexicon.matchStart[matchNode + 1];

  for (const prefix of prefixes) {
    const base = wordTrieBase[prefix.node];
    const discount = prefix.halfEdits > 0 ? REPEATED_TYPO_DISCOUNT : 0;
    const maxMatchCost = beam.costLimit - prefix.estimatedCost - extraCost + discount;

    for (let match = firstMatch; match < matchEnd && matchCost[match] <= maxMatchCost; match++) {
      const phoneme = matchPhoneme[match];
      const node = base + phoneme;
      if (wordTrieLabel[node] !== phoneme) {
        continue;
      }
      const halfEdits = prefix.halfEdits + matchHalfEdits[match];
      const stepCost = matchCost[match] - (halfEdits > prefix.halfEdits ? discount : 0);
      const spellingCost = prefix.spellingCost + stepCost + extraCost;
      const lookaheadCosts =
        halfEdits > HALF_EDITS_PER_EDIT ? lexicon.longLookaheadCost : lexicon.lookaheadCost;
      const estimatedCost = prefix.startCost + spellingCost + lookaheadCosts[node];
      if (estimatedCost > beam.costLimit || halfEdits > MAX_HALF_EDITS) {
        continue;
      }
      const variant = lexicon.matchVariant[match];
      beam.prefixes.push({
        node,
        slot: lexicon.nextSlot[phoneme],
        start: prefix.start,
        startCost: prefix.startCost,
        spellingCost,
        estimatedCost,
        halfEdits,
        keyLength: prefix.keyLength + lexicon.variantLength[variant],
        variant,
        previous: prefix,
      });
      if (estimatedCost + beam.width < beam.costLimit) {
        beam.costLimit = estimatedCost + beam.width;
      }
    }
  }
}

/** Adds to `beam` each of `sources` extended by one phoneme that `letters` can spell. */
export function extendPrefixes(
  lexicon: Lexicon,
  beam: PrefixBeam,
  sources: PrefixesBySlot,
  letters: string,
  extraCostBySlot: readonly number[],
): void {
  const { spellingTrieBase, spellingTrieLabel } = lexicon;
  const spellingNode = findLetterPath(
    spellingTrieBase,
    spellingTrieLabel,
    letters,
    FIRST_LETTER_SYMBOL,
  );
  if (spellingNode === NO_NODE) {
    return;
  }
  for (let slot = 0; slot < SLOT_COUNT; slot++) {
    const symbol = FIRST_SLOT_SYMBOL + slot;
    const matchNode = findChild(spellingTrieBase, spellingTrieLabel, spellingNode, symbol);
    if (matchNode !== NO_NODE && sources[slot].length > 0) {
      extendWithMatches(lexicon, beam, sources[slot], matchNode, extraCostBySlot[slot]);
    }
  }
}

/** Lowers `beam.costLimit` until about `maxCount` prefixes remain, and returns the distinct ones. */
export function pruneBeam(beam: PrefixBeam, maxCount: number): Prefix[] {
  if (beam.prefixes.length > maxCount) {
    const sortedCosts = new Int32Array(beam.prefixes.map((prefix) => prefix.estimatedCost)).sort();
    beam.costLimit = Math.min(beam.costLimit, sortedCosts[maxCount - 1]);
  }
  const survivors: Prefix[] = [];
  const indexByNode = new Map<number, number>();
  for (const prefix of beam.prefixes) {
    if (prefix.estimatedCost > beam.costLimit) {
      continue;
    }
    const index = indexByNode.get(prefix.node);
    if (index === undefined || survivors[index].start !== prefix.start) {
      indexByNode.set(prefix.node, survivors.length);
      survivors.push(prefix);
    } else if (prefix.spellingCost < survivors[index].spellingCost) {
      survivors[index] = prefix;
    }
  }
  return survivors;
}

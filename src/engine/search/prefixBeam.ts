import { MAX_COST } from '../cost';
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

/** Each list is sorted by `estimatedCost`. */
export type PrefixesBySlot = readonly (readonly Prefix[])[];

/** Collects the prefixes of one column. `costLimit` tightens as better ones arrive. */
export type PrefixBeam = { readonly prefixes: Prefix[]; readonly width: number; costLimit: number };

export function groupBySlot(prefixes: readonly Prefix[]): Prefix[][] {
  const groups: Prefix[][] = [];
  for (let slot = 0; slot < SLOT_COUNT; slot++) {
    groups[slot] = [];
  }
  insertPrefixes(groups, prefixes);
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
  const minStepCost = matchCost[firstMatch] + extraCost;

  for (const prefix of prefixes) {
    if (prefix.estimatedCost + minStepCost > beam.costLimit + REPEATED_TYPO_DISCOUNT) {
      break;
    }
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
    if (sources[slot].length === 0 || extraCostBySlot[slot] === MAX_COST) {
      continue;
    }
    const symbol = FIRST_SLOT_SYMBOL + slot;
    const matchNode = findChild(spellingTrieBase, spellingTrieLabel, spellingNode, symbol);
    if (matchNode !== NO_NODE) {
      extendWithMatches(lexicon, beam, sources[slot], matchNode, extraCostBySlot[slot]);
    }
  }
}

/** Merges prefixes into `groups`. The lists are short, so insertion beats sorting. */
export function insertPrefixes(groups: Prefix[][], prefixes: readonly Prefix[]): void {
  for (const prefix of prefixes) {
    const group = groups[prefix.slot];
    let index = group.length;
    for (; index > 0 && group[index - 1].estimatedCost > prefix.estimatedCost; index--) {
      group[index] = group[index - 1];
    }
    group[index] = prefix;
  }
}

/** The best `maxCount` distinct prefixes, best first. Lowers `beam.costLimit` to match. */
export function pruneBeam(beam: PrefixBeam, maxCount: number): Prefix[] {
  const { prefixes, costLimit } = beam;
  const count = prefixes.length;
  // A typed array sorts natively, so each index is packed beneath its margin to the limit.
  const sortKeys = new Int32Array(count);
  for (let index = 0; index < count; index++) {
    sortKeys[index] = (costLimit - prefixes[index].estimatedCost) * count + index;
  }
  sortKeys.sort();

  const survivors: Prefix[] = [];
  const survivorNodes: number[] = [];
  for (let rank = count - 1; rank >= 0 && sortKeys[rank] >= 0; rank--) {
    const prefix = prefixes[sortKeys[rank] % count];
    const sameNodeIndex = survivorNodes.indexOf(prefix.node);
    if (sameNodeIndex === -1 || survivors[sameNodeIndex].start !== prefix.start) {
      survivors.push(prefix);
      survivorNodes.push(prefix.node);
    }
    if (survivors.length === maxCount) {
      beam.costLimit = prefix.estimatedCost;
      break;
    }
  }
  return survivors;
}

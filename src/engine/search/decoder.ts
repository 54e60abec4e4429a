import { getTransitionCost } from '../lexicon/bigrams';
import { MarkerId } from '../lexicon/format';
import type { Lexicon } from '../lexicon/readLexicon';
import { isSameSegment } from '../segments';
import type { DecodeRequest, Segment } from '../types';
import { createContextHypothesis, type Hypothesis, type Model } from './hypothesis';
import { createLattice, updateLattice, type Lattice } from './lattice';
import { getBoostCost, getSentenceBoostCost } from './learnedBoost';

export type Decoding = Readonly<{
  /** Readings of the whole input that contain the fixed segments, best first. Never empty. */
  readings: readonly Hypothesis[];
  /** The search that ignores fixed segments. Valid until the next request. */
  freeLattice: Lattice;
}>;

export type Decode = (request: Required<DecodeRequest>) => Decoding;

/** Adds the cost of ending the phrase. A word that stands alone gets its full learned boost. */
export function endPhrase(lexicon: Lexicon, hypothesis: Hypothesis): Hypothesis {
  const { match, picks } = hypothesis;
  let cost = hypothesis.cost + getTransitionCost(lexicon, match.wordId, MarkerId.boundary);
  if (match.start === 0 && picks > 0) {
    cost += getBoostCost(picks) - getSentenceBoostCost(lexicon, match.wordId, picks);
  }
  if (hypothesis.previous?.match.wordId === MarkerId.boundary) {
    cost += lexicon.standaloneCost[match.wordId];
  }
  return { ...hypothesis, cost };
}

/** The index of the last of the sorted `fixedSegments` that `reading` lacks, or -1. */
function findLastConflict(reading: Hypothesis, fixedSegments: readonly Segment[]): number {
  let index = fixedSegments.length - 1;
  for (let node: Hypothesis | null = reading; node && index >= 0; node = node.previous) {
    if (isSameSegment(node.segment, fixedSegments[index])) {
      index--;
    }
  }
  return index;
}

function listReadings(lexicon: Lexicon, lattice: Lattice): Hypothesis[] {
  return lattice.hypotheses[lattice.steps.length]
    .map((hypothesis) => endPhrase(lexicon, hypothesis))
    .sort((first, second) => first.cost - second.cost);
}

/** One lattice for each attempt: with no fixed segment enforced, with some, and with all. */
function createLattices(lexicon: Lexicon, leftContext: string): readonly Lattice[] {
  const context = createContextHypothesis(lexicon, leftContext);
  return [createLattice(context), createLattice(context), createLattice(context)];
}

/**
 * Enforcing a fixed segment invalidates every later column, yet the best reading usually contains it
 * anyway. So segments are enforced only as far as the unconstrained reading conflicts with them.
 */
export function createDecoder(model: Model): Decode {
  const { lexicon } = model;
  let leftContext = '';
  let lattices = createLattices(lexicon, leftContext);

  return (request) => {
    if (request.leftContext !== leftContext) {
      leftContext = request.leftContext;
      lattices = createLattices(lexicon, leftContext);
    }
    const { fixedSegments } = request;
    const searchLattice = (lattice: Lattice, enforcedCount: number): Hypothesis[] => {
      updateLattice(model, lattice, request, fixedSegments.slice(0, enforcedCount));
      return listReadings(lexicon, lattice);
    };
    const isConsistent = (reading: Hypothesis): boolean =>
      findLastConflict(reading, fixedSegments) === -1;

    const [freeLattice, partialLattice, fullLattice] = lattices;
    let readings = searchLattice(freeLattice, 0);
    const conflictIndex = findLastConflict(readings[0], fixedSegments);
    if (conflictIndex !== -1) {
      readings = searchLattice(partialLattice, conflictIndex + 1);
      if (!isConsistent(readings[0])) {
        readings = searchLattice(fullLattice, fixedSegments.length);
      }
    }
    return { readings: readings.filter(isConsistent), freeLattice };
  };
}

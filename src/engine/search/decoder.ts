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

/** `fixedSegments` is sorted by offset. */
function containsSegments(reading: Hypothesis, fixedSegments: readonly Segment[]): boolean {
  let missingCount = fixedSegments.length;
  for (let node: Hypothesis | null = reading; node && missingCount > 0; node = node.previous) {
    if (isSameSegment(node.segment, fixedSegments[missingCount - 1])) {
      missingCount--;
    }
  }
  return missingCount === 0;
}

function listReadings(lexicon: Lexicon, lattice: Lattice): Hypothesis[] {
  return lattice.hypotheses[lattice.steps.length]
    .map((hypothesis) => endPhrase(lexicon, hypothesis))
    .sort((first, second) => first.cost - second.cost);
}

/**
 * Fixing a segment invalidates every later column, yet the best reading usually contains it anyway.
 * So the search ignores fixed segments, and a second lattice enforces them only when it must.
 */
export function createDecoder(model: Model): Decode {
  const { lexicon } = model;
  let leftContext = '';
  let freeLattice = createLattice(createContextHypothesis(lexicon, leftContext));
  let constrainedLattice = createLattice(createContextHypothesis(lexicon, leftContext));

  return (request) => {
    if (request.leftContext !== leftContext) {
      leftContext = request.leftContext;
      const context = createContextHypothesis(lexicon, leftContext);
      freeLattice = createLattice(context);
      constrainedLattice = createLattice(context);
    }
    updateLattice(model, freeLattice, { ...request, fixedSegments: [] });
    const freeReadings = listReadings(lexicon, freeLattice);
    const readings = freeReadings.filter((reading) =>
      containsSegments(reading, request.fixedSegments),
    );
    if (readings[0] === freeReadings[0]) {
      return { readings, freeLattice };
    }
    updateLattice(model, constrainedLattice, request);
    return { readings: listReadings(lexicon, constrainedLattice), freeLattice };
  };
}

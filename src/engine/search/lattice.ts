import { Slot } from '../lexicon/format';
import { ROOT_NODE } from '../lexicon/trie';
import { isSameSegment } from '../segments';
import type { DecodeRequest, Segment } from '../types';
import { createFixedMatch } from './derivedWords';
import { appendWord, type Hypothesis, type Model } from './hypothesis';
import {
  advancePrefixes,
  createEmptyColumn,
  startWords,
  type BeamSize,
  type PrefixColumn,
  type TrieRoot,
} from './prefixColumn';
import { findWordEnds, rankHypotheses } from './wordEnds';

/** Everything in a request that one column depends on, apart from the columns before it. */
type Step = Readonly<{ letter: string; isAfterSpace: boolean; fixedSegment: Segment | null }>;

/**
 * The search state for the latest request. `columns` and `hypotheses` have one item per offset, from
 * 0 to the input's length; `steps` and `predecessors` have one per letter.
 */
export type Lattice = Readonly<{
  steps: Step[];
  columns: PrefixColumn[];
  hypotheses: (readonly Hypothesis[])[];
  /** The hypotheses at each offset that a further word may follow. */
  predecessors: (readonly Hypothesis[])[];
}>;

/** Wide enough to keep a mistyped word beside the literal reading of the same letters. */
const PREFIX_BEAM_WIDTH = 1000;
const MAX_PREFIX_COUNT = 32;
const BEAM_SIZE: BeamSize = { width: PREFIX_BEAM_WIDTH, maxCount: MAX_PREFIX_COUNT };
const MAX_PREDECESSOR_COUNT = 5;

export const WORD_ROOTS: readonly TrieRoot[] = [
  { node: ROOT_NODE, slot: Slot.onset },
  { node: ROOT_NODE, slot: Slot.explicitLetter },
  { node: ROOT_NODE, slot: Slot.englishLetter },
];

export function createLattice(context: Hypothesis): Lattice {
  return {
    steps: [],
    columns: [createEmptyColumn('')],
    hypotheses: [[context]],
    predecessors: [],
  };
}

function listSteps(
  { input, boundaries }: Required<DecodeRequest>,
  enforcedSegments: readonly Segment[],
): Step[] {
  const steps = input
    .split('')
    .map((letter) => ({ letter, isAfterSpace: false, fixedSegment: null as Segment | null }));
  for (const boundary of boundaries) {
    if (boundary < input.length) {
      steps[boundary].isAfterSpace = true;
    }
  }
  for (const segment of enforcedSegments) {
    for (let offset = segment.start; offset < segment.end; offset++) {
      steps[offset].fixedSegment = segment;
    }
  }
  return steps;
}

function truncateLattice(lattice: Lattice, letterCount: number): void {
  lattice.steps.length = letterCount;
  lattice.predecessors.length = letterCount;
  lattice.columns.length = letterCount + 1;
  lattice.hypotheses.length = letterCount + 1;
}

/** No word overlaps a fixed segment, so its columns are empty and it ends a token. */
function appendFixedColumn(model: Model, lattice: Lattice, input: string, segment: Segment): void {
  lattice.columns.push(createEmptyColumn(input.toLowerCase()));
  if (input.length < segment.end) {
    lattice.hypotheses.push([]);
    return;
  }
  const match = createFixedMatch(model.lexicon, segment);
  const hypotheses = lattice.predecessors[segment.start].map((previous) =>
    appendWord(model, previous, match, input),
  );
  lattice.hypotheses.push(rankHypotheses(hypotheses));
}

function appendFreeColumn(model: Model, lattice: Lattice, input: string, step: Step): void {
  const { lexicon } = model;
  const { columns, predecessors } = lattice;
  const offset = input.length - 1;
  const tokenStart = step.isAfterSpace ? offset : columns[offset].tokenStart;
  const startCost = predecessors[offset][0].cost;
  columns[offset] = startWords(lexicon, columns[offset], WORD_ROOTS, startCost, BEAM_SIZE);

  const column = advancePrefixes(lexicon, columns, input.toLowerCase(), tokenStart, BEAM_SIZE);
  columns.push(column);
  lattice.hypotheses.push(findWordEnds(model, predecessors, column, input));
}

function appendStep(model: Model, lattice: Lattice, input: string, step: Step): void {
  const predecessors = lattice.hypotheses[lattice.steps.length]
    .filter((hypothesis) => step.isAfterSpace || !hypothesis.match.isCompletion)
    .slice(0, MAX_PREDECESSOR_COUNT);
  lattice.predecessors.push(predecessors);
  lattice.steps.push(step);
  if (step.fixedSegment === null) {
    appendFreeColumn(model, lattice, input, step);
  } else {
    appendFixedColumn(model, lattice, input, step.fixedSegment);
  }
}

/** Keeps the columns that `request` shares with the previous one, and computes the others. */
export function updateLattice(
  model: Model,
  lattice: Lattice,
  request: Required<DecodeRequest>,
  enforcedSegments: readonly Segment[],
): void {
  const steps = listSteps(request, enforcedSegments);
  const changedIndex = lattice.steps.findIndex(
    (step, index) =>
      index >= steps.length ||
      step.letter !== steps[index].letter ||
      step.isAfterSpace !== steps[index].isAfterSpace ||
      !isSameSegment(step.fixedSegment, steps[index].fixedSegment),
  );
  if (changedIndex !== -1) {
    truncateLattice(lattice, changedIndex);
  }
  for (let offset = lattice.steps.length; offset < steps.length; offset++) {
    appendStep(model, lattice, request.input.slice(0, offset + 1), steps[offset]);
  }
}

import type { Decoding } from '../search/decoder';
import type { Hypothesis, Model } from '../search/hypothesis';
import { searchSingleWords } from '../search/singleWords';
import { listSyllableStarts } from '../search/wordMatch';
import type { Segment } from '../types';

const MOVED_BOUNDARY_COST = 500;
/** A boundary inside a syllable of the best reading usually leaves letters that spell nothing. */
const SPLIT_SYLLABLE_COST = 1300;

function collectSyllableBoundaries(reading: Hypothesis, inputLength: number): Set<number> {
  const boundaries = new Set([inputLength]);
  for (let node: Hypothesis | null = reading; node !== null; node = node.previous) {
    listSyllableStarts(node.match).forEach((start) => boundaries.add(start));
  }
  return boundaries;
}

/** Thai words and syllables from `segment.start`, best first, and lastly the Latin text. */
export function listSegmentOptions(
  model: Model,
  { readings, freeLattice }: Decoding,
  input: string,
  segment: Segment,
  limit: number,
): Segment[] {
  const syllableBoundaries = collectSyllableBoundaries(readings[0], input.length);
  // Options of different lengths are compared by their distance from the best reading at their end.
  const getRelativeCost = (cost: number, end: number): number => {
    const boundaryCost = syllableBoundaries.has(end) ? MOVED_BOUNDARY_COST : SPLIT_SYLLABLE_COST;
    return cost - freeLattice.hypotheses[end][0].cost + (end === segment.end ? 0 : boundaryCost);
  };

  const [previous] = freeLattice.predecessors[segment.start];
  const rankedOptions = [
    ...searchSingleWords(model, previous, input, segment.start, 'words'),
    ...searchSingleWords(model, previous, input, segment.start, 'syllables'),
  ]
    .flatMap(({ segment: option, cost }) =>
      option?.kind === 'thai' ? [{ option, cost: getRelativeCost(cost, option.end) }] : [],
    )
    .sort((first, second) => first.cost - second.cost);

  const optionByThai = new Map<string, Segment>();
  for (const { option } of rankedOptions) {
    if (!optionByThai.has(option.thai)) {
      optionByThai.set(option.thai, option);
    }
  }
  const latinKind =
    segment.kind === 'english' && segment.thai === segment.roman ? 'english' : 'raw';
  const latinOption: Segment = { ...segment, thai: segment.roman, kind: latinKind };
  return [...[...optionByThai.values()].slice(0, limit - 1), latinOption];
}

import { convertToCost } from '../../src/engine/cost';

/** The offset of each group in the concatenation of `groups`, followed by the total length. */
export function listGroupStarts(groups: readonly ArrayLike<unknown>[]): Uint32Array {
  const starts = new Uint32Array(groups.length + 1);
  groups.forEach((group, index) => {
    starts[index + 1] = starts[index] + group.length;
  });
  return starts;
}

export function encodeText(text: string): Uint16Array {
  return new Uint16Array(text.length).map((_zero, index) => text.charCodeAt(index));
}

export function encodeProbability(probability: number): number {
  return convertToCost(Math.log(probability));
}

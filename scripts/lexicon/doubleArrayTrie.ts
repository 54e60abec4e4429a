import { ROOT_NODE } from '../../src/engine/lexicon/trie';

/** The arrays that `findChild` reads, and the values of each key at its node. */
export type DoubleArrayTrie<Value> = Readonly<{
  base: Uint32Array;
  label: Uint8Array;
  parent: Uint32Array;
  valuesByNode: readonly (readonly Value[])[];
}>;

/** The keys from `start` up to `end` share their first `depth` symbols, which lead to `node`. */
type KeyRange = Readonly<{ node: number; start: number; end: number; depth: number }>;

const SYMBOL_COUNT = 256;
/** Free slots further behind the last used one than this are given up, to bound the search. */
const SEARCH_WINDOW = 2 * SYMBOL_COUNT;

/** Each character code of a key, from 1 to 255, is one symbol. */
export function buildTrie<Value>(
  valuesByKey: ReadonlyMap<string, Value[]>,
): DoubleArrayTrie<Value> {
  const keys = [...valuesByKey.keys()].sort();
  const capacity = 2 * keys.join('').length + 4 * SYMBOL_COUNT;
  // A leaf keeps base 0, which no parent gets.
  const base = new Uint32Array(capacity);
  const label = new Uint8Array(capacity);
  const parent = new Uint32Array(capacity);
  const isBaseUsed = new Uint8Array(capacity);
  const valuesByNode = new Array<readonly Value[]>(capacity).fill([]);
  let minBase = 1;
  let maxBase = 0;

  function allocateBase(symbols: readonly number[]): number {
    while (isBaseUsed[minBase] || minBase < maxBase - SEARCH_WINDOW) {
      minBase++;
    }
    let candidate = minBase;
    while (isBaseUsed[candidate] || symbols.some((symbol) => label[candidate + symbol] !== 0)) {
      candidate++;
    }
    isBaseUsed[candidate] = 1;
    maxBase = Math.max(maxBase, candidate);
    return candidate;
  }

  const pendingRanges: KeyRange[] = [{ node: ROOT_NODE, start: 0, end: keys.length, depth: 0 }];
  for (let range = pendingRanges.pop(); range !== undefined; range = pendingRanges.pop()) {
    const { node, end, depth } = range;
    const symbols: number[] = [];
    const childStarts: number[] = [];
    for (let index = range.start; index < end; index++) {
      if (keys[index].length === depth) {
        valuesByNode[node] = valuesByKey.get(keys[index]) ?? [];
      } else if (keys[index].charCodeAt(depth) !== symbols.at(-1)) {
        symbols.push(keys[index].charCodeAt(depth));
        childStarts.push(index);
      }
    }
    base[node] = symbols.length > 0 ? allocateBase(symbols) : 0;
    symbols.forEach((symbol, index) => {
      const child = base[node] + symbol;
      label[child] = symbol;
      parent[child] = node;
      const childEnd = childStarts[index + 1] ?? end;
      pendingRanges.push({
        node: child,
        start: childStarts[index],
        end: childEnd,
        depth: depth + 1,
      });
    });
  }

  const nodeCount = maxBase + SYMBOL_COUNT;
  return {
    base: base.slice(0, nodeCount),
    label: label.slice(0, nodeCount),
    parent: parent.slice(0, nodeCount),
    valuesByNode: valuesByNode.slice(0, nodeCount),
  };
}

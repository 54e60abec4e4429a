export const ROOT_NODE = 0;
export const NO_NODE = -1;

/**
 * Steps through a double-array trie: the child for `symbol` is at `base[node] + symbol` when that
 * slot is labelled with `symbol`. No two parents share a base, so the label identifies the parent.
 */
export function findChild(
  base: Uint32Array,
  label: Uint8Array,
  node: number,
  symbol: number,
): number {
  const child = base[node] + symbol;
  return label[child] === symbol ? child : NO_NODE;
}

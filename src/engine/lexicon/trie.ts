import { FIRST_LETTER_CODE } from './format';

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

/** Follows lowercase `letters` from the root, where `firstLetterSymbol` is the symbol of "a". */
export function findLetterPath(
  base: Uint32Array,
  label: Uint8Array,
  letters: string,
  firstLetterSymbol: number,
): number {
  const length = letters.length;
  let node = ROOT_NODE;
  for (let index = 0; index < length && node !== NO_NODE; index++) {
    const symbol = firstLetterSymbol + letters.charCodeAt(index) - FIRST_LETTER_CODE;
    node = findChild(base, label, node, symbol);
  }
  return node;
}

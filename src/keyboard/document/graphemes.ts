import type { TextDocumentProxy } from '../host';

/** Latin and Thai combining marks, sara am, and the emoji variation, keycap and skin tone marks. */
const EXTENDER =
  '[\\u0300-\\u036F\\u0E31\\u0E33-\\u0E3A\\u0E47-\\u0E4E\\u20E3\\uFE0F]|\\uD83C[\\uDFFB-\\uDFFF]';
const CODE_POINT = '(?:[\\uD800-\\uDBFF][\\uDC00-\\uDFFF]|[^])';
const FLAG = '(?:\\uD83C[\\uDDE6-\\uDDFF]){2}';

/** Hermes, which runs this code in the dev app, has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN = new RegExp(
  `${FLAG}|${CODE_POINT}(?:${EXTENDER}|\\u200D${CODE_POINT})*`,
  'g',
);
const LEADING_EXTENDER_PATTERN = new RegExp(`^(?:${EXTENDER})`);

export function startsInsideGrapheme(text: string): boolean {
  return LEADING_EXTENDER_PATTERN.test(text);
}

/** The UTF-16 offset of a move by `graphemeCount`. Beyond the context, a grapheme is one unit. */
export function getCaretOffset(proxy: TextDocumentProxy, graphemeCount: number): number {
  const isForward = graphemeCount >= 0;
  const context = isForward ? proxy.getContextAfterInput() : proxy.getContextBeforeInput();
  const graphemes = context?.match(GRAPHEME_PATTERN) ?? [];
  const crossed = isForward ? graphemes.slice(0, graphemeCount) : graphemes.slice(graphemeCount);
  const extraUnitCount = crossed.join('').length - crossed.length;
  return graphemeCount + (isForward ? extraUnitCount : -extraUnitCount);
}

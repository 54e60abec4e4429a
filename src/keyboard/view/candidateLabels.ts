import { ELLIPSIS, findFittingOffset } from './textWidth';

/** `text` is `words` in order, with or without spaces between them. */
export type Phrase = Readonly<{ text: string; words: readonly string[] }>;

/** Words `[startIndex, endIndex)` of `phrase`, with an ellipsis wherever words are left out. */
function sliceWords({ text, words }: Phrase, startIndex: number, endIndex: number): string {
  let startOffset = 0;
  let endOffset = 0;
  for (let index = 0; index < endIndex; index++) {
    const wordOffset = text.indexOf(words[index], endOffset);
    if (index === startIndex) {
      startOffset = wordOffset;
    }
    endOffset = wordOffset + words[index].length;
  }
  const prefix = startIndex > 0 ? ELLIPSIS : '';
  const suffix = endIndex < words.length ? ELLIPSIS : '';
  return prefix + text.slice(startOffset, endOffset) + suffix;
}

/** The whole phrase if it fits `maxWidth` ems; otherwise its last words. */
export function abbreviateToEnding({ text, words }: Phrase, maxWidth: number): string {
  const fittingOffset = findFittingOffset(text, maxWidth);
  if (fittingOffset === 0) {
    return text;
  }
  let endOffset = 0;
  for (const word of words) {
    const wordOffset = text.indexOf(word, endOffset);
    if (wordOffset >= fittingOffset) {
      return ELLIPSIS + text.slice(wordOffset);
    }
    endOffset = wordOffset + word.length;
  }
  // The last word is too wide on its own.
  return ELLIPSIS + text.slice(fittingOffset);
}

/** The whole of `phrase` if it fits `maxWidth` ems; otherwise the words that `reference` lacks. */
export function abbreviateToDifference(
  phrase: Phrase,
  reference: Phrase,
  maxWidth: number,
): string {
  if (findFittingOffset(phrase.text, maxWidth) === 0) {
    return phrase.text;
  }
  const { words } = phrase;
  const lengthDifference = reference.words.length - words.length;
  let startIndex = 0;
  let lastIndex = words.length - 1;
  while (startIndex < lastIndex && words[startIndex] === reference.words[startIndex]) {
    startIndex++;
  }
  while (
    lastIndex > startIndex &&
    words[lastIndex] === reference.words[lastIndex + lengthDifference]
  ) {
    lastIndex--;
  }
  return sliceWords(phrase, startIndex, lastIndex + 1);
}

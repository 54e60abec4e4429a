/**
 * The script cannot measure text, so it estimates widths, in ems, to decide how much of a label to
 * show. Every keystroke runs this, and without a JIT character codes are faster than patterns.
 */

/** The average advance of a Thai or Latin letter, rounded up. */
const LETTER_WIDTH = 0.58;

export const ELLIPSIS = '…';

/** A Thai vowel or tone mark that is written above or below a letter. */
function isCombiningMark(code: number): boolean {
  return (
    code >= 0x0e31 &&
    (code === 0x0e31 || (code >= 0x0e34 && code <= 0x0e3a) || (code >= 0x0e47 && code <= 0x0e4e))
  );
}

/** เ, แ, โ, ใ and ไ, which are written before their consonant. */
function isLeadingVowel(code: number): boolean {
  return code >= 0x0e40 && code <= 0x0e44;
}

export function estimateTextWidth(text: string): number {
  let letterCount = 0;
  for (let offset = text.length - 1; offset >= 0; offset--) {
    letterCount += isCombiningMark(text.charCodeAt(offset)) ? 0 : 1;
  }
  return letterCount * LETTER_WIDTH;
}

/** 0 if `text` fits `maxWidth`; otherwise the start of the ending that fits after an ellipsis. */
export function findFittingOffset(text: string, maxWidth: number): number {
  let freeLetterCount = Math.floor(maxWidth / LETTER_WIDTH);
  let endingOffset = text.length;
  // Stops as soon as the remaining characters would fit even if none were a mark.
  for (let offset = text.length - 1; offset >= freeLetterCount; offset--) {
    if (isCombiningMark(text.charCodeAt(offset))) {
      continue;
    }
    if (freeLetterCount === 0) {
      return endingOffset;
    }
    freeLetterCount--;
    if (freeLetterCount > 0 && !isLeadingVowel(text.charCodeAt(offset - 1))) {
      endingOffset = offset;
    }
  }
  return 0;
}

export function truncateStart(text: string, maxWidth: number): string {
  const offset = findFittingOffset(text, maxWidth);
  return offset === 0 ? text : ELLIPSIS + text.slice(offset);
}

/** Average advances in ems, rounded up from the system's Thai and Latin fonts. */
const THAI_ADVANCE = 0.6;
const LATIN_ADVANCE = 0.57;

export const ELLIPSIS = '…';

const THAI_MARKS = /[\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/g;
const THAI_LETTER = /[\u0E01-\u0E5B]/;
/** A letter with the leading vowel, marks and trailing vowels that cannot stand without it. */
const CLUSTERS = /[\u0E40-\u0E44]?.[\u0E30-\u0E3A\u0E45\u0E47-\u0E4E]*/gu;

/** In ems. The script cannot measure text, so this decides only how much of a label to show. */
export function estimateTextWidth(text: string): number {
  const advance = THAI_LETTER.test(text) ? THAI_ADVANCE : LATIN_ADVANCE;
  return text.replace(THAI_MARKS, '').length * advance;
}

/** The longest ending of `text` that fits `maxWidth` ems, with an ellipsis if anything is cut. */
export function truncateStart(text: string, maxWidth: number): string {
  if (estimateTextWidth(text) <= maxWidth) {
    return text;
  }
  const clusters = text.match(CLUSTERS) ?? [];
  return ELLIPSIS + clusters.slice(findFittingSuffixIndex(clusters, maxWidth)).join('');
}

/** The first of the trailing `parts` that fit after an ellipsis. The last one always counts. */
export function findFittingSuffixIndex(parts: readonly string[], maxWidth: number): number {
  let index = parts.length - 1;
  let width = estimateTextWidth(ELLIPSIS + parts[index]);
  while (index > 0) {
    width += estimateTextWidth(parts[index - 1]);
    if (width > maxWidth) {
      break;
    }
    index--;
  }
  return index;
}

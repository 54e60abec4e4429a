import { MarkerText } from '../data/vocabulary';
import { UNKNOWN_TOKEN } from './segmenter';
import { SPACE_TOKEN } from './tokenizer';

type WordPair = readonly [previous: string, next: string];

/** The particle after these is always คะ, though chat often misspells it ค่ะ. */
const HIGH_TONE_CONTEXT_PATTERN = /^(นะ|สิ|ล่ะ|หรอ|เหรอ)$|(ไหม|มั้ย)$/;

function correctParticle([previous, next]: WordPair): WordPair {
  return [previous, next === 'ค่ะ' && HIGH_TONE_CONTEXT_PATTERN.test(previous) ? 'คะ' : next];
}

/**
 * The bigrams of one line. A space counts both as a phrase boundary and as none, because people type
 * consecutive clauses without one.
 */
export function listWordPairs(lineTokens: readonly string[]): WordPair[] {
  const { boundary } = MarkerText;
  const tokens = [boundary, ...lineTokens, boundary];
  const pairs = tokens.slice(1).flatMap((token, previousIndex): WordPair[] => {
    const previous = tokens[previousIndex];
    if (previous === SPACE_TOKEN) {
      return [
        [boundary, token],
        [tokens[previousIndex - 1], token],
      ];
    }
    return [[previous, token === SPACE_TOKEN ? boundary : token]];
  });
  return pairs
    .filter((pair) => !pair.includes(UNKNOWN_TOKEN) && pair.some((token) => token !== boundary))
    .map(correctParticle);
}

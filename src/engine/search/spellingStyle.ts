import { convertToCost } from '../cost';
import type { Lexicon } from '../lexicon/readLexicon';
import type { Prefix } from './prefixBeam';

/**
 * A typist spells consistently: someone who writes ข as kh means ก by k, and someone who writes ก as
 * g does not. These are the probabilities of the lexicon's spelling styles, given the words so far.
 */
export type StyleWeights = readonly number[];

export type StyleUpdate = Readonly<{
  weights: StyleWeights;
  /** Corrects the word's style-independent spelling cost; negative when it fits the style. */
  cost: number;
}>;

/** Probability that the style changes between two words. */
const STYLE_CHANGE_PROBABILITY = 0.05;

export function createUniformStyleWeights(styleCount: number): StyleWeights {
  return new Array<number>(styleCount).fill(1 / styleCount);
}

/** One Bayesian update with the spellings of `wordPrefix`. */
export function updateStyleWeights(
  lexicon: Lexicon,
  previousWeights: StyleWeights,
  wordPrefix: Prefix | null,
): StyleUpdate {
  if (wordPrefix === null) {
    return { weights: previousWeights, cost: 0 };
  }
  const { styleCount, variantStyleRatio } = lexicon;
  const weights = previousWeights.slice();
  let total = 1;
  for (let prefix = wordPrefix; prefix.previous; prefix = prefix.previous) {
    const firstRatio = prefix.variant * styleCount;
    total = 0;
    for (let style = 0; style < styleCount; style++) {
      weights[style] *= variantStyleRatio[firstRatio + style];
      total += weights[style];
    }
  }
  const scale = (1 - STYLE_CHANGE_PROBABILITY) / total;
  for (let style = 0; style < styleCount; style++) {
    weights[style] = weights[style] * scale + STYLE_CHANGE_PROBABILITY / styleCount;
  }
  return { weights, cost: convertToCost(Math.log(total)) };
}

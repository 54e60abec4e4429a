import { normalizeWeights } from '../data/collections';
import type { Phoneme } from '../data/phonemes';
import type { AlignedSpelling } from './spellingAlignment';

export type AlignedRow = readonly AlignedSpelling[];
/** Indexed by phoneme, then by variant. */
type Probabilities = readonly (readonly number[])[];

/** Each style starts from the rows that use its typical spellings, and is then re-estimated. */
const STYLE_SEED_PATTERNS = [
  // The official system: aspiration marked, vowel length not.
  /^(kh|th|ph|oe|uea|aeo)$/,
  // Textbooks that mark both.
  /^(kh|th|ph|aa|ii|uu|aai|aao)$/,
  // Textbooks for English speakers.
  /^(g|bp|dt|aa|ii|uu|aai|aao)$/,
  // English speakers by ear.
  /^(g|ee|oo|eu|aw|ah|ow|oh)$/,
  // Thai chat.
  /^(ee|oo|aew|oy|oey|ua)$/,
  // Thai chat with English vowel values.
  /^(ar|or|ur|u|ee)$/,
];

/** How many observations of a phoneme the authored probabilities are worth. */
const PRIOR_STRENGTH = 40;
/** How many observations within a style the probabilities over all rows are worth. */
const POOLED_STRENGTH = 8;
/** Real typing is less consistent than the rows, so every style keeps some of the authored weights. */
const PRIOR_SHARE = 0.1;
const ITERATION_COUNT = 12;

function estimateProbabilities(
  rows: readonly AlignedRow[],
  rowWeights: readonly number[],
  priors: Probabilities,
  priorStrength: number,
): Probabilities {
  const counts = priors.map((row) => row.map((probability) => probability * priorStrength));
  rows.forEach((row, rowIndex) => {
    for (const { phonemeIndex, variantIndex } of row) {
      counts[phonemeIndex][variantIndex] += rowWeights[rowIndex];
    }
  });
  return counts.map(normalizeWeights);
}

function getSeedMemberships(phonemes: readonly Phoneme[], row: AlignedRow): number[] {
  const spellings = row.map(
    ({ phonemeIndex, variantIndex }) => phonemes[phonemeIndex].variants[variantIndex].spelling,
  );
  return normalizeWeights(
    STYLE_SEED_PATTERNS.map((pattern) =>
      Math.exp(spellings.filter((spelling) => pattern.test(spelling)).length),
    ),
  );
}

function getRowLikelihood(style: Probabilities, row: AlignedRow): number {
  return row.reduce(
    (likelihood, { phonemeIndex, variantIndex }) => likelihood * style[phonemeIndex][variantIndex],
    1,
  );
}

/** Fits a mixture of spelling styles by expectation–maximization; each row has one style. */
export function estimateStyles(
  phonemes: readonly Phoneme[],
  rows: readonly AlignedRow[],
): Phoneme[] {
  const priors = phonemes.map(({ variants }) =>
    variants.map(({ probabilities }) => probabilities[0]),
  );
  const unitWeights = rows.map(() => 1);
  const pooled = estimateProbabilities(rows, unitWeights, priors, PRIOR_STRENGTH);

  let memberships = rows.map((row) => getSeedMemberships(phonemes, row));
  let styles: Probabilities[] = [];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    styles = STYLE_SEED_PATTERNS.map((_pattern, styleIndex) => {
      const rowWeights = memberships.map((membership) => membership[styleIndex]);
      return estimateProbabilities(rows, rowWeights, pooled, POOLED_STRENGTH);
    });
    memberships = rows.map((row) =>
      normalizeWeights(styles.map((style) => getRowLikelihood(style, row))),
    );
  }

  return phonemes.map((phoneme, phonemeIndex) => ({
    ...phoneme,
    variants: phoneme.variants.map(({ spelling }, variantIndex) => ({
      spelling,
      probabilities: styles.map(
        (style) =>
          (1 - PRIOR_SHARE) * style[phonemeIndex][variantIndex] +
          PRIOR_SHARE * priors[phonemeIndex][variantIndex],
      ),
    })),
  }));
}

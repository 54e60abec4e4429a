import type { Word } from '../data/vocabulary';

/** Relative to its frequency in English text. Low enough that the Latin form wins in any context. */
const UNATTESTED_SPELLING_SHARE = 1e-4;
/** A couple of occurrences in the corpora. */
const MIN_ATTESTED_FREQUENCY = 1.5e-6;

/** Where the corpora lack a loanword's Thai form, its English spelling stays in Latin script first. */
export function demoteUnattestedLoanwords(
  words: readonly Word[],
  frequencies: readonly number[],
): Word[] {
  const englishFrequencies = new Map(
    words
      .filter((word) => word.kind === 'english')
      .map((word) => [word.text, word.referenceFrequency]),
  );
  return words.map((word, wordId) => {
    if (frequencies[wordId] - word.listedFrequency >= MIN_ATTESTED_FREQUENCY) {
      return word;
    }
    const romanVariants = word.romanVariants.map((variant) => {
      const englishFrequency = englishFrequencies.get(variant.roman);
      return variant.isName || englishFrequency === undefined
        ? variant
        : { ...variant, maxFrequency: englishFrequency * UNATTESTED_SPELLING_SHARE };
    });
    return { ...word, romanVariants };
  });
}

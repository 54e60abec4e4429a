import type { RomanKeyRules } from '../../src/engine/lexicon/format';
import { readPriorPhonemes, type Phoneme, type Position } from '../data/phonemes';

/** A rarer spelling is too ambiguous to count as equivalent to its phoneme's key. */
const MIN_EQUIVALENT_PROBABILITY = 0.05;

/** Maps each spelling to the key of the phoneme that it spells most often. */
function mapSpellingsToKeys(
  phonemes: readonly Phoneme[],
  positions: readonly Position[],
): Record<string, string> {
  const variants = phonemes
    .filter(({ position }) => positions.includes(position))
    .flatMap(({ key, variants: phonemeVariants }) =>
      phonemeVariants.map(({ spelling, probabilities }) => ({
        spelling,
        key,
        probability: probabilities[0],
      })),
    )
    .filter(({ spelling, probability }) => spelling && probability >= MIN_EQUIVALENT_PROBABILITY)
    .sort((first, second) => first.probability - second.probability);
  return Object.fromEntries(variants.map(({ spelling, key }) => [spelling, key]));
}

/** Uses the authored probabilities, so that the keys of stored words survive a new estimate. */
export function buildRomanKeyRules(): RomanKeyRules {
  const phonemes = readPriorPhonemes();
  return {
    onset: mapSpellingsToKeys(phonemes, ['onset']),
    vowel: mapSpellingsToKeys(phonemes, ['open', 'closed']),
    coda: mapSpellingsToKeys(phonemes, ['coda']),
  };
}

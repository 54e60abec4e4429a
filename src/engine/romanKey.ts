import type { RomanKeyRules } from './lexicon/format';
import { memoize } from './memoize';

export type NormalizeRoman = (roman: string) => string;

function buildAlternation(keyBySpelling: Record<string, string>): string {
  return Object.keys(keyBySpelling)
    .sort((first, second) => second.length - first.length)
    .join('|');
}

/**
 * The returned function rewrites each onset, vowel and coda, and keeps any other letters. It works on
 * one run of vowels and the following consonants at a time, so that the slow patterns can be cached.
 */
export function createRomanNormalizer(rules: RomanKeyRules): NormalizeRoman {
  const [onset, vowel, coda] = [rules.onset, rules.vowel, rules.coda].map(buildAlternation);

  const createRunNormalizer = (pattern: RegExp): NormalizeRoman =>
    memoize((run) =>
      run.replace(
        pattern,
        (_match, vowelSpelling: string, codaSpelling: string, onsetSpelling: string) =>
          rules.vowel[vowelSpelling] +
          (rules.coda[codaSpelling] ?? '') +
          (rules.onset[onsetSpelling] ?? ''),
      ),
    );
  // An empty coda is tried first, so that the k of "deekrap" starts the second syllable.
  const normalizeInnerRun = createRunNormalizer(new RegExp(`(${vowel})(|${coda})(${onset})$`));
  const normalizeLastRun = createRunNormalizer(new RegExp(`(${vowel})(|${coda})()$`));

  return (roman) => {
    const [firstOnset, ...runs] = roman.toLowerCase().split(/([aeiou]+[^aeiou]*)/);
    let key = rules.onset[firstOnset] ?? firstOnset;
    // `split` leaves an empty string after each run.
    for (let index = 0; index < runs.length; index += 2) {
      key += (index === runs.length - 2 ? normalizeLastRun : normalizeInnerRun)(runs[index]);
    }
    return key;
  };
}

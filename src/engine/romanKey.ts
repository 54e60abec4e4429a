import type { RomanKeyRules } from './lexicon/format';

export type NormalizeRoman = (roman: string) => string;

function buildAlternation(keyBySpelling: Record<string, string>): string {
  return Object.keys(keyBySpelling)
    .sort((first, second) => second.length - first.length)
    .join('|');
}

/** The returned function rewrites each syllable's parts. Letters outside any syllable are kept. */
export function createRomanNormalizer(rules: RomanKeyRules): NormalizeRoman {
  const onset = buildAlternation(rules.onset);
  const vowel = buildAlternation(rules.vowel);
  const coda = buildAlternation(rules.coda);
  // The coda is lazy, so that the k of "deekrap" starts the second syllable.
  const syllablePattern = new RegExp(
    `(${onset})?(${vowel})(${coda})??(?=$|(?:${onset})[aeiou])`,
    'g',
  );

  return (roman) =>
    roman
      .toLowerCase()
      .replace(
        syllablePattern,
        (_syllable, onsetSpelling = '', vowelSpelling: string, codaSpelling = '') =>
          (rules.onset[onsetSpelling] ?? '') +
          rules.vowel[vowelSpelling] +
          (rules.coda[codaSpelling] ?? ''),
      );
}

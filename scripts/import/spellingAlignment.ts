import { sumValues } from '../data/collections';
import type { Phoneme } from '../data/phonemes';

/** One phoneme of a row, and the index of the variant that spells it. */
export type AlignedSpelling = Readonly<{ phonemeIndex: number; variantIndex: number }>;

/** For each word of a phrase, its alternative pronunciations as phoneme indexes. */
export type PhrasePronunciations = readonly (readonly (readonly number[])[])[];

type Alignment = Readonly<{ logProb: number; spellings: readonly AlignedSpelling[] }>;
type AlignmentsByEnd = Map<number, Alignment>;

function keepBest(alignments: AlignmentsByEnd, end: number, alignment: Alignment): void {
  if (alignment.logProb > (alignments.get(end)?.logProb ?? -Infinity)) {
    alignments.set(end, alignment);
  }
}

/** The most probable division of `letters` among the phonemes; null when no listed spellings fit. */
export function alignSpellings(
  phonemes: readonly Phoneme[],
  phrase: PhrasePronunciations,
  letters: string,
): readonly AlignedSpelling[] | null {
  const appendPhoneme = (alignments: AlignmentsByEnd, phonemeIndex: number): AlignmentsByEnd => {
    const extended: AlignmentsByEnd = new Map();
    for (const [start, { logProb, spellings }] of alignments) {
      phonemes[phonemeIndex].variants.forEach(({ spelling, probabilities }, variantIndex) => {
        if (letters.startsWith(spelling, start)) {
          keepBest(extended, start + spelling.length, {
            logProb: logProb + Math.log(sumValues(probabilities) / probabilities.length),
            spellings: [...spellings, { phonemeIndex, variantIndex }],
          });
        }
      });
    }
    return extended;
  };

  let alignments: AlignmentsByEnd = new Map([[0, { logProb: 0, spellings: [] }]]);
  for (const pronunciations of phrase) {
    const extended: AlignmentsByEnd = new Map();
    for (const pronunciation of pronunciations) {
      for (const [end, alignment] of pronunciation.reduce(appendPhoneme, alignments)) {
        keepBest(extended, end, alignment);
      }
    }
    alignments = extended;
  }
  return alignments.get(letters.length)?.spellings ?? null;
}

import { readPriorPhonemes } from '../../scripts/data/phonemes';
import { createEnglishWord, createWord, listMarkerWords } from '../../scripts/data/vocabulary';
import { FixedClass } from '../../scripts/data/wordClasses';
import { ENGLISH_SHARE, RAW_TEXT_FREQUENCY } from '../../scripts/lexicon/classRatios';
import { encodeLexicon } from '../../scripts/lexicon/encodeLexicon';
import { WORD_CLASS_COUNT } from '../../src/engine/lexicon/format';

type FixtureEntry = {
  thai: string;
  frequency: number;
  /** Matched letter for letter. */
  roman?: string;
  /** Matched in every spelling of the variants table, such as `kh.a:.w`. */
  pronunciation?: string;
  gloss?: string;
  isProfane?: boolean;
};

type Fixture = {
  entries: readonly FixtureEntry[];
  /** `logProb` is that of `thai` after `prevThai`. `<s>` is the start or end of a phrase. */
  bigrams?: readonly { prevThai: string; thai: string; logProb: number }[];
  englishWords?: readonly { word: string; frequency: number }[];
};

/** In the order of `MarkerId`. */
const MARKER_FREQUENCIES = [1, 0.01, 0.05, RAW_TEXT_FREQUENCY, 1e-4];

/** A small lexicon file in which every pair outside `bigrams` has the word's own frequency. */
export function buildLexicon({ entries, bigrams = [], englishWords = [] }: Fixture) {
  const words = [
    ...listMarkerWords(),
    ...englishWords.map(({ word, frequency }) => createEnglishWord(word, frequency)),
    ...entries.map(({ thai, roman, pronunciation }) => ({
      ...createWord(thai, 'word', FixedClass.rareWord),
      pronunciations: pronunciation ? [pronunciation] : [],
      romanVariants: roman ? [{ roman, maxFrequency: 1, isName: false }] : [],
    })),
  ];
  const findWordId = (text: string) => words.findIndex((word) => word.text === text);

  return encodeLexicon({
    words,
    standaloneRatios: words.map(() => 1),
    phonemes: readPriorPhonemes(),
    glosses: new Map(entries.map(({ thai, gloss = '' }) => [thai, gloss])),
    profaneWords: new Set(entries.filter((entry) => entry.isProfane).map((entry) => entry.thai)),
    languageModel: {
      frequencies: [
        ...MARKER_FREQUENCIES,
        ...englishWords.map(({ frequency }) => frequency * ENGLISH_SHARE),
        ...entries.map(({ frequency }) => frequency),
      ],
      backoffWeights: words.map(() => 1),
      classRatios: new Array(WORD_CLASS_COUNT).fill(new Array(WORD_CLASS_COUNT).fill(1)),
      bigrams: bigrams.map(({ prevThai, thai, logProb }) => ({
        previousId: findWordId(prevThai),
        wordId: findWordId(thai),
        probability: Math.exp(logProb),
      })),
    },
  });
}

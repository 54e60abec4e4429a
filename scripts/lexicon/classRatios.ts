import { WORD_CLASS_COUNT } from '../../src/engine/lexicon/format';
import { sumValues } from '../data/collections';
import type { Word } from '../data/vocabulary';
import { FixedClass } from '../data/wordClasses';
import type { WeightedPair } from './languageModel';

/** Scales English frequencies to compete with Thai ones in the beam, before context is known. */
export const ENGLISH_SHARE = 0.05;
export const RAW_TEXT_FREQUENCY = 2e-5;

// The corpora leave out Latin lines, so the transitions to and from English are set here. Each is
// multiplied by a back-off weight, which is why one exceeds 1.
const ENGLISH_AFTER_THAI = 1e-2;
const COMMON_ENGLISH_AFTER_THAI = 5e-5;
const ENGLISH_AT_START = 2e-2;
const ENGLISH_AFTER_ENGLISH = 3;
const ENGLISH_AFTER_RAW = 0.3;
const THAI_AFTER_COMMON_ENGLISH = 0.03;
const THAI_AFTER_ENGLISH = 0.4;
const END_AFTER_ENGLISH = 0.05;
const RAW_AFTER_ENGLISH = 0.02;

/** Pulls the ratio of a rarely seen pair of classes toward 1. */
const CLASS_PSEUDO_COUNT = 3;

function createClassVector(): number[] {
  return new Array<number>(WORD_CLASS_COUNT).fill(0);
}

function setEnglishRatios(ratios: number[][], endFrequency: number): void {
  const { boundary, rawText, english, commonEnglish } = FixedClass;
  for (const row of ratios) {
    row[english] = (row[rawText] * ENGLISH_AFTER_THAI) / ENGLISH_SHARE;
    row[commonEnglish] = (row[rawText] * COMMON_ENGLISH_AFTER_THAI) / ENGLISH_SHARE;
  }
  ratios[english] = ratios[rawText].map((ratio) => ratio * THAI_AFTER_ENGLISH);
  ratios[commonEnglish] = ratios[rawText].map((ratio) => ratio * THAI_AFTER_COMMON_ENGLISH);
  for (const englishClass of [english, commonEnglish]) {
    ratios[boundary][englishClass] = ENGLISH_AT_START / ENGLISH_SHARE;
    ratios[rawText][englishClass] = ENGLISH_AFTER_RAW / ENGLISH_SHARE;
    ratios[englishClass][english] = ENGLISH_AFTER_ENGLISH / ENGLISH_SHARE;
    ratios[englishClass][commonEnglish] = ENGLISH_AFTER_ENGLISH / ENGLISH_SHARE;
    ratios[englishClass][rawText] = RAW_AFTER_ENGLISH / RAW_TEXT_FREQUENCY;
    ratios[englishClass][boundary] = END_AFTER_ENGLISH / endFrequency;
  }
}

/** For each previous class and next class, how much likelier than usual the next class is. */
export function estimateClassRatios(
  words: readonly Word[],
  frequencies: readonly number[],
  pairs: readonly WeightedPair[],
): number[][] {
  const counts = createClassVector().map(createClassVector);
  const nextCounts = createClassVector();
  for (const { previousId, wordId, discount } of pairs) {
    counts[words[previousId].wordClass][words[wordId].wordClass] += discount;
    nextCounts[words[wordId].wordClass] += discount;
  }
  const totalCount = sumValues(nextCounts);
  const classFrequencies = createClassVector();
  words.forEach((word, wordId) => (classFrequencies[word.wordClass] += frequencies[wordId]));

  const ratios = counts.map((row) => {
    const rowShare = sumValues(row) / totalCount;
    const rowRatios = row.map(
      (count, nextClass) =>
        (count + CLASS_PSEUDO_COUNT) / (rowShare * nextCounts[nextClass] + CLASS_PSEUDO_COUNT),
    );
    const total = sumValues(rowRatios.map((ratio, index) => ratio * classFrequencies[index]));
    return rowRatios.map((ratio) => ratio / total);
  });
  setEnglishRatios(ratios, classFrequencies[FixedClass.boundary]);
  return ratios;
}

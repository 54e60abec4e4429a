import { MarkerId } from '../../src/engine/lexicon/format';
import { GENRES, type BigramCount, type Genre } from '../data/bigramCounts';
import { sumValues } from '../data/collections';
import type { Word } from '../data/vocabulary';
import { estimateClassRatios, ENGLISH_SHARE, RAW_TEXT_FREQUENCY } from './classRatios';

/** Ids are indexes into the word list. */
export type Bigram = Readonly<{ previousId: number; wordId: number; probability: number }>;

/** A pair outside `bigrams` has probability: back-off weight × class ratio × frequency. */
export type LanguageModel = Readonly<{
  frequencies: readonly number[];
  backoffWeights: readonly number[];
  classRatios: readonly (readonly number[])[];
  bigrams: readonly Bigram[];
}>;

/** `discount` is the part of `count` that smoothing gives to unseen pairs. */
export type WeightedPair = Readonly<{
  previousId: number;
  wordId: number;
  count: number;
  discount: number;
}>;

const GENRE_WEIGHTS: Readonly<Record<Genre, number>> = {
  chat: 4,
  social: 1,
  general: 1,
  authored: 5,
};

/** Modified Kneser–Ney discounts for a pair seen once, twice and more often. */
const DISCOUNTS = [0.8, 1.2, 1.5];
/** Share of every word's successors that ignores the corpora, since users type other text. */
const MIN_BACKOFF_WEIGHT = 0.12;
/** The same for the first word: people convert single words as well as whole messages. */
const MIN_START_BACKOFF_WEIGHT = 0.18;
/** For that reason too, this is added after each word that has ever ended a phrase. */
const MIN_END_PROBABILITY = 0.04;

/** Weight of formal text in a word's frequency. The rest counts the word's contexts in the corpora. */
const REFERENCE_WEIGHT = 0.15;
const MIN_FREQUENCY = 5e-8;
const SYLLABLE_SHARE = 0.01;
/** Of each learned word that the lexicon lacks. */
const USER_WORD_FREQUENCY = 3e-5;

function weighPairs(words: readonly Word[], bigramCounts: readonly BigramCount[]): WeightedPair[] {
  const idByText = new Map<string, number>();
  words.forEach((word, wordId) => {
    if (word.kind !== 'syllable') {
      idByText.set(word.text, wordId);
    }
  });
  const pairs: WeightedPair[] = [];
  for (const bigram of bigramCounts) {
    const previousId = idByText.get(bigram.prevThai);
    const wordId = idByText.get(bigram.thai);
    if (previousId !== undefined && wordId !== undefined) {
      const occurrences = sumValues(GENRES.map((genre) => bigram[genre]));
      const count = sumValues(GENRES.map((genre) => bigram[genre] * GENRE_WEIGHTS[genre]));
      const discountShare = DISCOUNTS[Math.min(occurrences, DISCOUNTS.length) - 1] / occurrences;
      pairs.push({ previousId, wordId, count, discount: count * discountShare });
    }
  }
  return pairs;
}

function sumPairs(
  pairs: readonly WeightedPair[],
  wordCount: number,
  groupField: 'previousId' | 'wordId',
): { counts: Float64Array; discounts: Float64Array } {
  const counts = new Float64Array(wordCount);
  const discounts = new Float64Array(wordCount);
  for (const pair of pairs) {
    counts[pair[groupField]] += pair.count;
    discounts[pair[groupField]] += pair.discount;
  }
  return { counts, discounts };
}

function estimateFrequencies(words: readonly Word[], pairs: readonly WeightedPair[]): number[] {
  const { discounts } = sumPairs(pairs, words.length, 'wordId');
  const totalDiscount = sumValues(discounts);
  return words.map((word, wordId) => {
    if (wordId === MarkerId.rawText) return RAW_TEXT_FREQUENCY;
    if (wordId === MarkerId.userWord) return USER_WORD_FREQUENCY;
    if (word.kind === 'english') return ENGLISH_SHARE * word.referenceFrequency;
    if (word.kind === 'syllable') return SYLLABLE_SHARE * word.referenceFrequency;
    return (
      ((1 - REFERENCE_WEIGHT) * discounts[wordId]) / totalDiscount +
      REFERENCE_WEIGHT * word.referenceFrequency +
      word.listedFrequency +
      MIN_FREQUENCY
    );
  });
}

/** Interpolated bigrams over the weighted genres, backing off to word classes. */
export function estimateLanguageModel(
  words: readonly Word[],
  bigramCounts: readonly BigramCount[],
): LanguageModel {
  const allPairs = weighPairs(words, bigramCounts);
  const frequencies = estimateFrequencies(words, allPairs);
  const classRatios = estimateClassRatios(words, frequencies, allPairs);

  // The corpora's Latin tokens inform the class ratios only.
  const pairs = allPairs.filter(
    ({ previousId, wordId }) => previousId !== MarkerId.rawText && wordId !== MarkerId.rawText,
  );
  const { counts, discounts } = sumPairs(pairs, words.length, 'previousId');
  const getCorpusWeight = (previousId: number): number =>
    1 - (previousId === MarkerId.boundary ? MIN_START_BACKOFF_WEIGHT : MIN_BACKOFF_WEIGHT);
  const backoffWeights = words.map((_word, wordId) => {
    const keptShare = counts[wordId] === 0 ? 0 : 1 - discounts[wordId] / counts[wordId];
    return 1 - getCorpusWeight(wordId) * keptShare;
  });

  const bigrams = pairs.map(({ previousId, wordId, count, discount }) => {
    const classRatio = classRatios[words[previousId].wordClass][words[wordId].wordClass];
    const probability =
      (getCorpusWeight(previousId) * (count - discount)) / counts[previousId] +
      backoffWeights[previousId] * classRatio * frequencies[wordId] +
      (wordId === MarkerId.boundary ? MIN_END_PROBABILITY : 0);
    return { previousId, wordId, probability };
  });
  return { frequencies, backoffWeights, classRatios, bigrams };
}

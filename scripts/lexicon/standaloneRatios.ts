import { MarkerId } from '../../src/engine/lexicon/format';
import type { BigramCount } from '../data/bigramCounts';
import { addCount, normalizeWeights } from '../data/collections';
import type { Word } from '../data/vocabulary';
import type { LanguageModel } from './languageModel';

/** Share of inputs that are one word looked up by sound, not a message. */
const LOOKUP_SHARE = 0.1;
/** Flattens word counts: the commonest words are seldom the ones that need looking up. */
const COUNT_EXPONENT = 0.7;

/** For each word, how much likelier it is as a whole input than as a one-word message. */
export function estimateStandaloneRatios(
  words: readonly Word[],
  bigramCounts: readonly BigramCount[],
  { bigrams, backoffWeights, classRatios, frequencies }: LanguageModel,
): number[] {
  const { boundary } = MarkerId;
  const getBackoffProbability = (previousId: number, wordId: number): number =>
    backoffWeights[previousId] *
    classRatios[words[previousId].wordClass][words[wordId].wordClass] *
    frequencies[wordId];
  const startProbabilities = words.map((_word, id) => getBackoffProbability(boundary, id));
  const endProbabilities = words.map((_word, id) => getBackoffProbability(id, boundary));
  for (const { previousId, wordId, probability } of bigrams) {
    if (previousId === boundary) startProbabilities[wordId] = probability;
    if (wordId === boundary) endProbabilities[previousId] = probability;
  }

  const everydayCounts = new Map<string, number>();
  bigramCounts.forEach(({ thai, authored }) => addCount(everydayCounts, thai, authored));
  const lookupWeights = words.map(({ text, kind }) =>
    ['marker', 'english', 'syllable'].includes(kind)
      ? 0
      : (everydayCounts.get(text) ?? 0) ** COUNT_EXPONENT,
  );
  return normalizeWeights(lookupWeights).map(
    (weight, id) => 1 + (LOOKUP_SHARE * weight) / (startProbabilities[id] * endProbabilities[id]),
  );
}

import { getTransitionCost } from '../lexicon/bigrams';
import { MarkerId } from '../lexicon/format';
import type { Lexicon } from '../lexicon/readLexicon';
import { createLearnedMatch } from '../search/derivedWords';
import { appendWord, findWordAfter, type Hypothesis, type Model } from '../search/hypothesis';
import type { DecodeRequest, LearnedEntry } from '../types';

/** With fewer picks, an entry is promoted only for the exact spelling that it was picked for. */
const EQUIVALENT_SPELLING_PICKS = 3;
/** A phrase typed with spaces is matched over at most this many tokens. */
const MAX_TOKEN_COUNT = 4;

/** A strong bigram has a probability of at least 2%, and 12 times the word's own frequency. */
const MAX_STRONG_BIGRAM_COST = 400;
const MIN_STRONG_BIGRAM_GAIN = 250;

function findPreferredEntry(model: Model, roman: string): LearnedEntry | undefined {
  return model.learned
    .findByEquivalentSpelling(roman)
    .filter((entry) => entry.roman === roman || entry.picks >= EQUIVALENT_SPELLING_PICKS)
    .sort((first, second) => second.picks - first.picks || second.lastUsedAt - first.lastUsedAt)[0];
}

function isStrongBigram(lexicon: Lexicon, previousId: number, wordId: number): boolean {
  const cost = getTransitionCost(lexicon, previousId, wordId);
  return (
    previousId !== MarkerId.boundary &&
    cost <= MAX_STRONG_BIGRAM_COST &&
    lexicon.wordCost[wordId] - cost >= MIN_STRONG_BIGRAM_GAIN
  );
}

function findPromotedReading(
  model: Model,
  readings: readonly Hypothesis[],
  input: string,
  start: number,
): Hypothesis | null {
  const { lexicon } = model;
  const { previous, match } = findWordAfter(readings[0], start);
  const entry = findPreferredEntry(model, input.slice(start).toLowerCase());
  if (entry === undefined || previous === null || match.start !== start) {
    return null;
  }
  const previousId = previous.match.wordId;
  const previousText = lexicon.getWordText(previousId);
  const followsItself = previousText !== '' && entry.thai.endsWith(previousText);
  if (!followsItself && isStrongBigram(lexicon, previousId, match.wordId)) {
    return null;
  }
  const promoted = appendWord(model, previous, createLearnedMatch(lexicon, entry, start), input);
  // A decoded reading of the same text keeps a phrase's division into words.
  const decoded = readings.find(
    (reading) => reading.text === promoted.text && reading.match.wordId !== MarkerId.userWord,
  );
  return { ...(decoded ?? promoted), cost: readings[0].cost };
}

/** Puts first the word or phrase that the user picks for the whole buffer, unless context objects. */
export function promoteLearnedReading(
  model: Model,
  readings: readonly Hypothesis[],
  { input, bufferStart, boundaries, fixedSegments }: Required<DecodeRequest>,
): readonly Hypothesis[] {
  const minStart = fixedSegments.at(-1)?.end ?? 0;
  const tokenStarts = [0, ...boundaries]
    .filter((start) => start >= minStart && start <= bufferStart)
    .slice(-MAX_TOKEN_COUNT);
  for (const start of tokenStarts) {
    const promoted = findPromotedReading(model, readings, input, start);
    if (promoted !== null) {
      return [promoted, ...readings];
    }
  }
  return readings;
}

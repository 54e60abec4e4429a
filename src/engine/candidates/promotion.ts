import { getTransitionCost } from '../lexicon/bigrams';
import { MarkerId } from '../lexicon/format';
import type { Lexicon } from '../lexicon/readLexicon';
import { getWordKind } from '../lexicon/words';
import { appendWord, findWordAfter, type Hypothesis, type Model } from '../search/hypothesis';
import { createLearnedMatch, restoreWordDivision } from '../search/learnedWords';
import type { DecodeRequest, LearnedEntry } from '../types';

type Promotion = Readonly<{ reading: Hypothesis; isFirst: boolean }>;

/** A word picked only once may have been an exception, so it becomes candidate 2. */
const MIN_FIRST_POSITION_PICKS = 2;
/** In letters. A phrase or name this long has no everyday homophone, so one pick is enough. */
const MIN_PHRASE_LENGTH = 6;
/** A phrase typed with spaces is matched over at most this many tokens. */
const MAX_TOKEN_COUNT = 4;

/** A strong bigram has a probability of at least 2%, and 12 times the word's own frequency. */
const MAX_STRONG_BIGRAM_COST = 400;
const MIN_STRONG_BIGRAM_GAIN = 250;

function findPreferredEntry(model: Model, roman: string): LearnedEntry | undefined {
  return [...model.learned.findByEquivalentSpelling(roman)].sort(
    (first, second) => second.picks - first.picks || second.lastUsedAt - first.lastUsedAt,
  )[0];
}

function isStrongBigram(lexicon: Lexicon, previousId: number, wordId: number): boolean {
  const cost = getTransitionCost(lexicon, previousId, wordId);
  return (
    previousId !== MarkerId.boundary &&
    cost <= MAX_STRONG_BIGRAM_COST &&
    lexicon.wordCost[wordId] - cost >= MIN_STRONG_BIGRAM_GAIN
  );
}

function findPromotion(
  model: Model,
  readings: readonly Hypothesis[],
  input: string,
  start: number,
): Promotion | null {
  const { lexicon } = model;
  const { previous, match: bestMatch } = findWordAfter(readings[0], start);
  const entry = findPreferredEntry(model, input.slice(start));
  if (entry === undefined || previous === null || bestMatch.start !== start) {
    return null;
  }
  const match = createLearnedMatch(lexicon, entry, start);
  const learnedReading = appendWord(model, previous, match, input);

  const previousId = previous.match.wordId;
  const followsItself = entry.thai.endsWith(lexicon.getWordText(previousId));
  const continuesEnglish = [previousId, bestMatch.wordId].every(
    (id) => getWordKind(lexicon, id) === 'english',
  );
  const isOverridden =
    continuesEnglish || (!followsItself && isStrongBigram(lexicon, previousId, bestMatch.wordId));
  const isEstablished =
    entry.picks >= MIN_FIRST_POSITION_PICKS ||
    (match.wordId === MarkerId.userWord && entry.roman.length >= MIN_PHRASE_LENGTH);
  return {
    reading: { ...restoreWordDivision(learnedReading, readings), cost: readings[0].cost },
    isFirst: isEstablished && !isOverridden,
  };
}

/** Moves up the word or phrase that the user picks for the whole buffer. May leave a duplicate. */
export function promoteLearnedReading(
  model: Model,
  readings: readonly Hypothesis[],
  { input, bufferStart, boundaries, fixedSegments }: Required<DecodeRequest>,
): readonly Hypothesis[] {
  const minStart = fixedSegments.at(-1)?.end ?? 0;
  const tokenStarts = [0, ...boundaries]
    .slice(-MAX_TOKEN_COUNT)
    .filter((start) => start >= minStart && start <= bufferStart);
  for (const start of tokenStarts) {
    const promotion = findPromotion(model, readings, input, start);
    if (promotion !== null) {
      const [best, ...others] = readings;
      return promotion.isFirst
        ? [promotion.reading, best, ...others]
        : [best, promotion.reading, ...others];
    }
  }
  return readings;
}

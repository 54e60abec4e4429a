import { findEnglishWordId } from '../englishWords';
import { Slot } from '../lexicon/format';
import { endPhrase } from '../search/decoder';
import { createRawMatch } from '../search/derivedWords';
import { appendWord, findWordAfter, type Hypothesis, type Model } from '../search/hypothesis';
import { createWordMatch, type WordMatch } from '../search/wordMatch';
import type { DecodeRequest } from '../types';

/** Leaving letters as typed does less harm than converting them, so a near tie goes to English. */
const MISSPELLED_ENGLISH_MARGIN = 200;

function copyLetterCase(word: string, typed: string): string {
  if (/^[A-Z]{2,}$/.test(typed)) {
    return word.toUpperCase();
  }
  return /^[A-Z]/.test(typed) ? word[0].toUpperCase() + word.slice(1) : word;
}

/** Reads the whole buffer as `match`, after the best words that end where the buffer starts. */
function replaceBuffer(
  model: Model,
  readings: readonly Hypothesis[],
  { input, fixedSegments }: Required<DecodeRequest>,
  match: WordMatch,
): Hypothesis | null {
  if (fixedSegments.some((segment) => segment.end > match.start)) {
    return null;
  }
  for (const reading of readings) {
    const firstWord = findWordAfter(reading, match.start);
    if (firstWord.previous !== null && firstWord.match.start === match.start) {
      return endPhrase(model.lexicon, appendWord(model, firstWord.previous, match, input));
    }
  }
  return null;
}

/** The buffer as a misspelled English word, scored like any mistyped word. */
export function findEnglishGuess(
  model: Model,
  readings: readonly Hypothesis[],
  request: Required<DecodeRequest>,
): Hypothesis | null {
  const buffer = request.input.slice(request.bufferStart);
  const correction = model.findEnglishCorrection(buffer.toLowerCase());
  if (correction === null) {
    return null;
  }
  const { wordId, typoCost } = correction;
  const text = copyLetterCase(model.lexicon.getWordText(wordId), buffer);
  const match = createWordMatch(wordId, request.bufferStart, typoCost, text);
  return replaceBuffer(model, readings, request, match);
}

/** The raw buffer, when `guess` is so likely that Space must not turn the letters into Thai. */
export function findMisspelledEnglish(
  model: Model,
  best: Hypothesis,
  guess: Hypothesis | null,
  input: string,
): Hypothesis | null {
  if (!guess?.previous || guess.cost >= best.cost + MISSPELLED_ENGLISH_MARGIN) {
    return null;
  }
  const rawMatch = createRawMatch(guess.match.start, input.length);
  return { ...appendWord(model, guess.previous, rawMatch, input), cost: guess.cost };
}

/** The best reading with its last word in Latin script, when that is a loanword typed in English. */
export function findLatinLoanword(
  model: Model,
  best: Hypothesis,
  input: string,
): Hypothesis | null {
  const { previous, match } = best;
  if (previous === null || match.prefix?.slot !== Slot.explicitLetter || match.isCompletion) {
    return null;
  }
  const wordId = findEnglishWordId(model.lexicon, input.slice(match.start).toLowerCase());
  if (wordId === null) {
    return null;
  }
  const latinMatch = createWordMatch(wordId, match.start, 0);
  return endPhrase(model.lexicon, appendWord(model, previous, latinMatch, input));
}

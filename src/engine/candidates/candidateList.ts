import { convertToScore } from '../cost';
import { findWordAfter, listSegments, type Hypothesis, type Model } from '../search/hypothesis';
import { searchSingleWords } from '../search/singleWords';
import type { Candidate, CandidateOptions, DecodeRequest, TextKind } from '../types';
import { findEnglishGuess, findLatinLoanword, findMisspelledEnglish } from './englishReadings';
import { promoteLearnedReading } from './promotion';

/** Slots in the candidate bar. A higher limit appends candidates after these. */
const BAR_SLOT_COUNT = 5;

function getBufferKind(reading: Hypothesis, bufferStart: number): TextKind {
  let kind: TextKind = 'english';
  let node: Hypothesis | null = reading;
  for (; node?.segment && node.segment.end > bufferStart && kind !== 'thai'; node = node.previous) {
    kind = node.segment.kind === 'english' ? kind : node.segment.kind;
  }
  return kind;
}

function hasEdits(reading: Hypothesis, bufferStart: number): boolean {
  let node: Hypothesis | null = reading;
  for (; node?.segment && node.segment.end > bufferStart; node = node.previous) {
    if (node.match.prefix?.halfEdits) {
      return true;
    }
  }
  return false;
}

function removeDuplicates(readings: readonly Hypothesis[]): Hypothesis[] {
  const texts = readings.map(({ text }) => text);
  return readings.filter(({ text }, index) => texts.indexOf(text) === index);
}

/** Nearly any short input resembles an English word, so a likelier exact Thai reading stays second. */
function isGuessSecond(
  guess: Hypothesis,
  readings: readonly Hypothesis[],
  bufferStart: number,
): boolean {
  if (getBufferKind(readings[0], bufferStart) === 'raw') {
    return true;
  }
  const secondThai = readings.find(
    (reading, index) => index > 0 && getBufferKind(reading, bufferStart) === 'thai',
  );
  return !secondThai || hasEdits(secondThai, bufferStart) || secondThai.cost >= guess.cost;
}

function findFirstWord(best: Hypothesis, bufferStart: number): Hypothesis | null {
  const firstWord = findWordAfter(best, bufferStart);
  return firstWord !== best && firstWord.segment?.kind === 'thai' ? firstWord : null;
}

function arrangeBar(
  model: Model,
  readings: readonly Hypothesis[],
  guess: Hypothesis | null,
  { input, bufferStart }: Required<DecodeRequest>,
): Hypothesis[] {
  const [best, ...alternatives] = readings;
  const showsGuessSecond = guess !== null && isGuessSecond(guess, readings, bufferStart);
  const leading = showsGuessSecond ? [best, guess, ...alternatives] : readings;
  const trailing = [
    findLatinLoanword(model, best, input),
    findFirstWord(best, bufferStart),
    showsGuessSecond ? null : guess,
  ].filter((reading) => reading !== null);
  return [...leading.slice(0, BAR_SLOT_COUNT - trailing.length), ...trailing];
}

/** The lattice keeps only its best readings; a wider search finds the last word's other homophones. */
function listLastWordAlternatives(model: Model, best: Hypothesis, input: string): Hypothesis[] {
  if (best.previous === null) {
    return [];
  }
  return searchSingleWords(model, best.previous, input, best.match.start, 'words').filter(
    ({ segment }) => segment?.end === input.length,
  );
}

export function listCandidates(
  model: Model,
  decodedReadings: readonly Hypothesis[],
  request: Required<DecodeRequest>,
  { limit, englishGuess }: CandidateOptions,
): Candidate[] {
  const { input, bufferStart, fixedSegments } = request;
  const guess = englishGuess ? findEnglishGuess(model, decodedReadings, request) : null;
  const rawReading = findMisspelledEnglish(model, decodedReadings[0], guess, input);
  const rankedReadings = rawReading ? [rawReading, ...decodedReadings] : decodedReadings;
  // The bar shows the raw text anyway, so it is a candidate only when nothing is better.
  const readings = removeDuplicates(promoteLearnedReading(model, rankedReadings, request)).filter(
    (reading, index) => index === 0 || getBufferKind(reading, bufferStart) !== 'raw',
  );
  const isLastWordFixed = fixedSegments.at(-1)?.end === input.length;
  const needsMore = limit > BAR_SLOT_COUNT && !isLastWordFixed;

  return removeDuplicates([
    ...arrangeBar(model, readings, guess, request),
    ...readings.slice(0, limit),
    ...(needsMore ? listLastWordAlternatives(model, readings[0], input) : []),
  ])
    .slice(0, limit)
    .map((reading) => ({
      text: reading.text,
      segments: listSegments(reading),
      score: convertToScore(reading.cost),
      kind: getBufferKind(reading, bufferStart),
    }));
}

import { findEnglishWordId } from '../englishWords';
import { MarkerId } from '../lexicon/format';
import type { Lexicon } from '../lexicon/readLexicon';
import { findThaiWordId } from '../lexicon/words';
import type { Segment } from '../types';
import { getExtensionCost, type Extension, type Hypothesis } from './hypothesis';
import { createWordMatch, listSyllableStarts, type WordMatch } from './wordMatch';

/** At each offset, the hypotheses that a word starting there can follow, best first. */
export type HypothesesByOffset = readonly (readonly Hypothesis[])[];

const MAX_REPEATED_LENGTH = 12;

const STRETCH_COST = 300;
/** One extra letter is more often a spelling or a slip than emphasis. */
const MIN_STRETCH_LENGTH = 2;
/** Consonants and the vowels that stand on the line; repeating a mark would stack it. */
const STRETCHABLE_ENDING_PATTERN = /[ก-ฮะาๆ]$/;

const RAW_LETTER_COST = 390;

/** ๆ, where the last letters repeat the previous Thai word or its last syllables. */
export function listRepetitions(
  lexicon: Lexicon,
  hypothesesByOffset: HypothesesByOffset,
  letters: string,
): Extension[] {
  const extensions: Extension[] = [];
  const end = letters.length;
  for (let length = 2; length <= MAX_REPEATED_LENGTH && 2 * length <= end; length++) {
    const start = end - length;
    if (letters[start - 1] !== letters[end - 1] || !letters.endsWith(letters.slice(start), start)) {
      continue;
    }
    const match = createWordMatch(MarkerId.repetition, start, 0);
    for (const previous of hypothesesByOffset[start]) {
      const isRepeated = listSyllableStarts(previous.match).includes(start - length);
      if (isRepeated && previous.segment?.kind === 'thai') {
        extensions.push({ previous, match, cost: getExtensionCost(lexicon, previous, match) });
      }
    }
  }
  return extensions;
}

/** Thai words whose last letter is held for emphasis: `makkkk` is มากกกก. */
export function listStretchedWords(
  lexicon: Lexicon,
  hypothesesByOffset: HypothesesByOffset,
  letters: string,
  tokenStart: number,
): Extension[] {
  const end = letters.length;
  let runStart = end - 1;
  while (runStart > tokenStart && letters[runStart - 1] === letters[end - 1]) {
    runStart--;
  }
  const extensions: Extension[] = [];
  // The word's own spelling ends with one letter of the run, or two as in `dee`.
  const lastWordEnd = Math.min(runStart + 2, end - MIN_STRETCH_LENGTH);
  for (let wordEnd = runStart + 1; wordEnd <= lastWordEnd; wordEnd++) {
    for (const { previous, match: wordMatch, segment } of hypothesesByOffset[wordEnd]) {
      if (previous === null || segment?.kind !== 'thai' || wordMatch.start >= runStart) {
        continue;
      }
      const ending = STRETCHABLE_ENDING_PATTERN.exec(segment.thai)?.[0] ?? '';
      const match = {
        ...wordMatch,
        spellingCost: wordMatch.spellingCost + STRETCH_COST,
        thai: segment.thai + ending.repeat(end - wordEnd),
      };
      extensions.push({ previous, match, cost: getExtensionCost(lexicon, previous, match) });
    }
  }
  return extensions;
}

export function createRawMatch(start: number, end: number): WordMatch {
  return createWordMatch(MarkerId.rawText, start, (end - start) * RAW_LETTER_COST);
}

export function createFixedMatch(lexicon: Lexicon, segment: Segment): WordMatch {
  const englishWordId =
    segment.kind === 'english' ? findEnglishWordId(lexicon, segment.thai.toLowerCase()) : null;
  const wordId =
    segment.kind === 'thai'
      ? (findThaiWordId(lexicon, segment.thai) ?? MarkerId.userWord)
      : (englishWordId ?? MarkerId.rawText);
  return createWordMatch(wordId, segment.start, 0, segment.thai);
}

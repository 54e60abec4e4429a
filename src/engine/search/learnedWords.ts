import { MarkerId } from '../lexicon/format';
import type { Lexicon } from '../lexicon/readLexicon';
import { findThaiWordId } from '../lexicon/words';
import type { LearnedEntry } from '../types';
import type { HypothesesByOffset } from './derivedWords';
import { appendWord, type Hypothesis, type Model } from './hypothesis';
import type { PrefixColumn } from './prefixColumn';
import { createWordMatch, type WordMatch } from './wordMatch';

// In letters. A shorter spelling would match inside too many other words.
const MIN_LEARNED_LENGTH = 3;
const MAX_LEARNED_LENGTH = 24;
const LEARNED_SPELLING_COST = 200;

export function createLearnedMatch(
  lexicon: Lexicon,
  entry: LearnedEntry,
  start: number,
): WordMatch {
  const wordId = findThaiWordId(lexicon, entry.thai) ?? MarkerId.userWord;
  return createWordMatch(wordId, start, LEARNED_SPELLING_COST, entry.thai);
}

/** A learned phrase is one segment; a `decoded` reading of the same text has its true words. */
export function restoreWordDivision(
  learned: Hypothesis,
  decoded: readonly Hypothesis[],
): Hypothesis {
  const divided = decoded.find(
    ({ text, match }) => match.wordId !== MarkerId.userWord && text === learned.text,
  );
  return divided === undefined ? learned : { ...divided, cost: learned.cost };
}

/** Readings that end in a learned name or phrase, typed as it was when picked. */
export function listLearnedHypotheses(
  model: Model,
  hypothesesByOffset: HypothesesByOffset,
  decoded: readonly Hypothesis[],
  { letters, minWordStart }: PrefixColumn,
  input: string,
): Hypothesis[] {
  const hypotheses: Hypothesis[] = [];
  const lastStart = letters.length - MIN_LEARNED_LENGTH;
  let start = Math.max(minWordStart, letters.length - MAX_LEARNED_LENGTH);
  for (; start <= lastStart; start++) {
    for (const entry of model.learned.findBySpelling(letters.slice(start))) {
      const match = createLearnedMatch(model.lexicon, entry, start);
      if (match.wordId === MarkerId.userWord) {
        const learned = appendWord(model, hypothesesByOffset[start][0], match, input);
        hypotheses.push(restoreWordDivision(learned, decoded));
      }
    }
  }
  return hypotheses;
}

import { getSeparator } from '../segments';
import type { EnglishCorrection } from '../englishWords';
import type { LearnedIndex } from '../learnedIndex';
import { parseLeftContext } from '../leftContext';
import { getTransitionCost } from '../lexicon/bigrams';
import { MarkerId } from '../lexicon/format';
import type { Lexicon } from '../lexicon/readLexicon';
import { getWordKind } from '../lexicon/words';
import { getClauseTypeAfter, getParticleCost, type ClauseType } from '../politeParticles';
import type { Segment, TextKind } from '../types';
import { getSentenceBoostCost } from './learnedBoost';
import { createUniformStyleWeights, updateStyleWeights, type StyleWeights } from './spellingStyle';
import { createWordMatch, type WordMatch } from './wordMatch';

/** Everything that scores a reading. */
export type Model = Readonly<{
  lexicon: Lexicon;
  learned: LearnedIndex;
  findEnglishCorrection(letters: string): EnglishCorrection | null;
}>;

/** A reading of the input up to a word end, as a linked list from its last word. */
export type Hypothesis = Readonly<{
  /** Null, like `segment`, in the hypothesis that stands for the left context. */
  previous: Hypothesis | null;
  match: WordMatch;
  segment: Segment | null;
  /** All segments, joined. */
  text: string;
  cost: number;
  /** How often the user picked the last word. */
  picks: number;
  styleWeights: StyleWeights;
  clauseType: ClauseType;
}>;

/** A hypothesis followed by a word, scored by the terms that are cheap to compute. */
export type Extension = Readonly<{ previous: Hypothesis; match: WordMatch; cost: number }>;

export function createContextHypothesis(lexicon: Lexicon, leftContext: string): Hypothesis {
  const contextWordIds = parseLeftContext(lexicon, leftContext);
  const words = contextWordIds.map((wordId) => lexicon.getWordText(wordId));
  return {
    previous: null,
    match: createWordMatch(contextWordIds[contextWordIds.length - 1], 0, 0),
    segment: null,
    text: '',
    cost: 0,
    picks: 0,
    styleWeights: createUniformStyleWeights(lexicon.styleCount),
    clauseType: words.reduce(getClauseTypeAfter, 'statement'),
  };
}

export function getExtensionCost(lexicon: Lexicon, previous: Hypothesis, match: WordMatch): number {
  const transitionCost = getTransitionCost(lexicon, previous.match.wordId, match.wordId);
  return previous.cost + transitionCost + match.spellingCost;
}

function getTextKind(lexicon: Lexicon, wordId: number): TextKind {
  if (wordId === MarkerId.rawText) {
    return 'raw';
  }
  return getWordKind(lexicon, wordId) === 'english' ? 'english' : 'thai';
}

/** `input` holds the letters up to the end of the word, in their typed case. */
export function createSegment(lexicon: Lexicon, match: WordMatch, input: string): Segment {
  const roman = input.slice(match.start);
  const kind = getTextKind(lexicon, match.wordId);
  const thai = match.thai ?? (kind === 'thai' ? lexicon.getWordText(match.wordId) : roman);
  return { start: match.start, end: input.length, roman, thai, kind };
}

/** Adds the terms that need the word's text or spelling: style, sentence type and learned boost. */
export function createHypothesis(model: Model, extension: Extension, input: string): Hypothesis {
  const { previous, match } = extension;
  const segment = createSegment(model.lexicon, match, input);
  const picks = segment.kind === 'thai' ? model.learned.countPicks(segment.roman, segment.thai) : 0;
  const style = updateStyleWeights(model.lexicon, previous.styleWeights, match.prefix);
  return {
    previous,
    match,
    segment,
    text: previous.text + getSeparator(previous.segment, segment, false) + segment.thai,
    cost:
      extension.cost +
      style.cost +
      getParticleCost(previous.clauseType, segment.thai) +
      getSentenceBoostCost(model.lexicon, match.wordId, picks),
    picks,
    styleWeights: style.weights,
    clauseType: getClauseTypeAfter(previous.clauseType, segment.thai),
  };
}

export function appendWord(
  model: Model,
  previous: Hypothesis,
  match: WordMatch,
  input: string,
): Hypothesis {
  const cost = getExtensionCost(model.lexicon, previous, match);
  return createHypothesis(model, { previous, match, cost }, input);
}

/** The earliest word of `hypothesis` that ends after `offset`, with the words before it. */
export function findWordAfter(hypothesis: Hypothesis, offset: number): Hypothesis {
  let node = hypothesis;
  while (node.previous !== null && node.match.start > offset) {
    node = node.previous;
  }
  return node;
}

export function listSegments(hypothesis: Hypothesis): Segment[] {
  const segments: Segment[] = [];
  for (let node: Hypothesis | null = hypothesis; node?.segment; node = node.previous) {
    segments.push(node.segment);
  }
  return segments.reverse();
}

import { MAX_COST } from '../cost';
import { Slot } from '../lexicon/format';
import type { Lexicon } from '../lexicon/readLexicon';
import {
  createRawMatch,
  listRepetitions,
  listStretchedWords,
  type HypothesesByOffset,
} from './derivedWords';
import {
  appendWord,
  createHypothesis,
  getExtensionCost,
  type Extension,
  type Hypothesis,
  type Model,
} from './hypothesis';
import { listLearnedHypotheses } from './learnedWords';
import type { PrefixColumn } from './prefixColumn';
import { listCompletions, listWholeWords, type WordMatch } from './wordMatch';

const MAX_EXTENSION_COUNT = 8;
const HYPOTHESIS_BEAM_WIDTH = 900;
/** More would fill the column with readings that differ only in words long past. */
const MAX_HISTORIES_PER_WORD = 2;
/** For pruning, context is assumed to make a word at most e^4 times as likely as it is alone. */
const MAX_CONTEXT_GAIN = 400;
/** Two Latin words nearly always have a Space between them: `adress` is not "a dress". */
const LATIN_JOIN_COST = 600;

/** Keeps `extensions` sorted by cost and at most `maxCount` long. */
function insertSorted(extensions: Extension[], extension: Extension, maxCount: number): void {
  let index = extensions.length;
  for (; index > 0 && extensions[index - 1].cost > extension.cost; index--) {
    extensions[index] = extensions[index - 1];
  }
  extensions[index] = extension;
  if (extensions.length > maxCount) {
    extensions.pop();
  }
}

function getCostLimit(extensions: readonly Extension[]): number {
  if (extensions.length === 0) {
    return MAX_COST;
  }
  const isFull = extensions.length === MAX_EXTENSION_COUNT;
  const worstCost = isFull ? extensions[MAX_EXTENSION_COUNT - 1].cost : MAX_COST;
  return Math.min(worstCost, extensions[0].cost + HYPOTHESIS_BEAM_WIDTH);
}

function findBestExtensions(
  lexicon: Lexicon,
  predecessors: readonly Hypothesis[],
  match: WordMatch,
  latinJoinCost: number,
  costLimit: number,
): Extension[] {
  const minTransitionCost = Math.max(0, lexicon.wordCost[match.wordId] - MAX_CONTEXT_GAIN);
  const maxPreviousCost = costLimit - match.spellingCost - minTransitionCost;
  const extensions: Extension[] = [];
  for (const previous of predecessors) {
    if (previous.cost > maxPreviousCost) {
      break;
    }
    const joinCost = latinJoinCost > 0 && previous.segment?.kind !== 'thai' ? latinJoinCost : 0;
    const cost = getExtensionCost(lexicon, previous, match) + joinCost;
    if (cost < costLimit) {
      insertSorted(extensions, { previous, match, cost }, MAX_HISTORIES_PER_WORD);
    }
  }
  return extensions;
}

/** Sorts by cost, and keeps the best hypothesis of each text and last word. */
export function rankHypotheses(hypotheses: Hypothesis[]): Hypothesis[] {
  const lastWordIdByText = new Map<string, number>();
  return hypotheses
    .sort((first, second) => first.cost - second.cost)
    .filter(({ text, match }) => {
      const isDuplicate = lastWordIdByText.get(text) === match.wordId;
      if (!match.isCompletion) {
        lastWordIdByText.set(text, match.wordId);
      }
      return !isDuplicate;
    });
}

/** The best readings of `input`, best first. One leaves the last token in Latin, so some exist. */
export function findWordEnds(
  model: Model,
  hypothesesByOffset: HypothesesByOffset,
  column: PrefixColumn,
  input: string,
): Hypothesis[] {
  const { lexicon } = model;
  const { letters, tokenStart } = column;
  const extensions: Extension[] = [];
  const addExtension = (extension: Extension): void => {
    if (extension.match.start >= column.minWordStart) {
      insertSorted(extensions, extension, MAX_EXTENSION_COUNT);
    }
  };

  const matches = listWholeWords(lexicon, column).concat(listCompletions(lexicon, column));
  for (const match of matches) {
    const isEmbeddedEnglish = match.prefix?.slot === Slot.englishLetter && match.start > tokenStart;
    const latinJoinCost = isEmbeddedEnglish ? LATIN_JOIN_COST : 0;
    const predecessors = hypothesesByOffset[match.start];
    const costLimit = getCostLimit(extensions);
    findBestExtensions(lexicon, predecessors, match, latinJoinCost, costLimit).forEach(
      addExtension,
    );
  }
  listRepetitions(lexicon, hypothesesByOffset, letters).forEach(addExtension);
  listStretchedWords(lexicon, hypothesesByOffset, letters, tokenStart).forEach(addExtension);

  const hypotheses = extensions.map((extension) => createHypothesis(model, extension, input));
  hypotheses.push(...listLearnedHypotheses(model, hypothesesByOffset, hypotheses, column, input));
  const rawMatch = createRawMatch(tokenStart, input.length);
  hypotheses.push(appendWord(model, hypothesesByOffset[tokenStart][0], rawMatch, input));
  return rankHypotheses(hypotheses);
}

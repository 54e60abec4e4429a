import { WORD_CLASS_COUNT } from '../../src/engine/lexicon/format';
import { GENRES, type BigramCount } from '../data/bigramCounts';
import { addCount, sumValues } from '../data/collections';
import type { Word } from '../data/vocabulary';
import { FIXED_CLASS_COUNT } from '../data/wordClasses';

type Neighbour = Readonly<{ node: WordNode; count: number }>;
type WordNode = {
  readonly text: string;
  readonly previousWords: Neighbour[];
  readonly nextWords: Neighbour[];
  /** Total count of `previousWords` and `nextWords`. */
  count: number;
  wordClass: number;
};
type ClassCounts = Readonly<{ pairs: Float64Array; totals: Float64Array }>;

/** A word with fewer neighbours keeps the fixed class of its word list. */
const MIN_NEIGHBOUR_COUNT = 14;
const PASS_COUNT = 8;

function buildGraph(words: readonly Word[], bigrams: readonly BigramCount[]): WordNode[] {
  const nodeByText = new Map<string, WordNode>();
  for (const { text, wordClass } of words) {
    nodeByText.set(text, { text, previousWords: [], nextWords: [], count: 0, wordClass });
  }
  for (const bigram of bigrams) {
    const previous = nodeByText.get(bigram.prevThai);
    const next = nodeByText.get(bigram.thai);
    if (previous && next && previous !== next) {
      // Classes predict unseen pairs, so a few very frequent pairs must not decide them.
      const count = Math.round(Math.sqrt(sumValues(GENRES.map((genre) => bigram[genre]))));
      previous.nextWords.push({ node: next, count });
      next.previousWords.push({ node: previous, count });
      previous.count += count;
      next.count += count;
    }
  }
  return [...nodeByText.values()];
}

function countClasses(nodes: readonly WordNode[]): ClassCounts {
  const pairs = new Float64Array(WORD_CLASS_COUNT ** 2);
  const totals = new Float64Array(WORD_CLASS_COUNT);
  for (const node of nodes) {
    totals[node.wordClass] += node.count;
    for (const next of node.nextWords) {
      pairs[node.wordClass * WORD_CLASS_COUNT + next.node.wordClass] += next.count;
    }
  }
  return { pairs, totals };
}

function countByClass(neighbours: readonly Neighbour[]): [wordClass: number, count: number][] {
  const counts = new Map<number, number>();
  neighbours.forEach(({ node, count }) => addCount(counts, node.wordClass, count));
  return [...counts];
}

/** The change in n ln n when `addedCount` joins `count`. */
function getLikelihoodGain(count: number, addedCount: number): number {
  const total = count + addedCount;
  return total * Math.log(total) - (count > 0 ? count * Math.log(count) : 0);
}

function moveToBestClass({ pairs, totals }: ClassCounts, node: WordNode): void {
  const previousCounts = countByClass(node.previousWords);
  const nextCounts = countByClass(node.nextWords);
  const visitPairs = (wordClass: number, visit: (index: number, count: number) => void): void => {
    previousCounts.forEach(([other, count]) => visit(other * WORD_CLASS_COUNT + wordClass, count));
    nextCounts.forEach(([other, count]) => visit(wordClass * WORD_CLASS_COUNT + other, count));
  };

  visitPairs(node.wordClass, (index, count) => (pairs[index] -= count));
  totals[node.wordClass] -= node.count;
  let bestGain = -Infinity;
  for (let wordClass = FIXED_CLASS_COUNT; wordClass < WORD_CLASS_COUNT; wordClass++) {
    let gain = -getLikelihoodGain(totals[wordClass], node.count);
    visitPairs(wordClass, (index, count) => (gain += getLikelihoodGain(pairs[index], count)));
    if (gain > bestGain) {
      bestGain = gain;
      node.wordClass = wordClass;
    }
  }
  visitPairs(node.wordClass, (index, count) => (pairs[index] += count));
  totals[node.wordClass] += node.count;
}

/** Groups the words that have similar neighbours, by the exchange algorithm. */
export function clusterWords(
  words: readonly Word[],
  bigrams: readonly BigramCount[],
): { thai: string; wordClass: number }[] {
  const nodes = buildGraph(words, bigrams);
  const movableNodes = nodes
    .filter((node, index) => words[index].kind !== 'marker' && node.count >= MIN_NEIGHBOUR_COUNT)
    .sort((first, second) => second.count - first.count);
  movableNodes.forEach((node, rank) => {
    node.wordClass = Math.min(FIXED_CLASS_COUNT + rank, WORD_CLASS_COUNT - 1);
  });
  const classCounts = countClasses(nodes);
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    movableNodes.forEach((node) => moveToBestClass(classCounts, node));
  }
  return movableNodes.map(({ text, wordClass }) => ({ thai: text, wordClass }));
}

import {
  FIRST_PHONEME_SYMBOL,
  FIRST_SLOT_SYMBOL,
  LETTER_SYMBOL_OFFSET,
  Slot,
  type Sections,
} from '../../src/engine/lexicon/format';
import { countHalfEdits, getTypoCost } from '../../src/engine/typos';
import { appendToGroup, sumValues } from '../data/collections';
import { buildTrie } from './doubleArrayTrie';
import { encodeProbability, listGroupStarts } from './sectionArrays';
import { ALPHABET, type TrieSymbol } from './symbols';

type SpellingSections = Pick<
  Sections,
  | Extract<keyof Sections, `spellingTrie${string}` | `match${string}` | `variant${string}`>
  | 'nextSlot'
>;

type Match = Readonly<{ variant: number; phoneme: number; cost: number; halfEdits: number }>;

/** A typo in a rarer spelling would fall outside the decoder's beam. */
const MIN_MISTYPED_PROBABILITY = 0.03;

/** `spelling` and every string one edit away from it. */
function listTypedForms(spelling: string): Set<string> {
  const forms = new Set([spelling]);
  for (let index = 0; index <= spelling.length; index++) {
    const head = spelling.slice(0, index);
    const tail = spelling.slice(index);
    forms.add(head + tail.slice(1));
    forms.add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of ALPHABET) {
      forms.add(head + letter + tail);
      forms.add(head + letter + tail.slice(1));
    }
  }
  return forms;
}

function encodeKey(typed: string, slot: number): string {
  const symbols = [...typed].map((letter) => letter.charCodeAt(0) - LETTER_SYMBOL_OFFSET);
  return String.fromCharCode(...symbols, FIRST_SLOT_SYMBOL + slot);
}

/** By ascending cost: the exact match of each phoneme, and its best edited one if that is cheaper. */
function selectMatches(matches: readonly Match[]): Match[] {
  const matchedPhonemes = new Set<number>();
  return [...matches]
    .sort((first, second) => first.cost - second.cost)
    .filter(({ phoneme, halfEdits }) => {
      const isNeeded = halfEdits === 0 || !matchedPhonemes.has(phoneme);
      matchedPhonemes.add(phoneme);
      return isNeeded;
    });
}

/** Precomputes, for any typed letters, the phonemes that they spell exactly or with one typo. */
export function buildSpellingSections(symbols: readonly TrieSymbol[]): SpellingSections {
  const variants = symbols.flatMap(({ symbol, slot, variants: symbolVariants }) =>
    symbolVariants.map(({ spelling, probabilities }) => {
      const meanProbability = sumValues(probabilities) / probabilities.length;
      const styleRatios = probabilities.map((probability) => probability / meanProbability);
      return { symbol, slot, spelling, meanProbability, styleRatios };
    }),
  );

  const matchesByKey = new Map<string, Match[]>();
  variants.forEach(({ symbol, slot, spelling, meanProbability }, variant) => {
    // A misspelled English word is offered as the English guess, never corrected silently.
    const allowsTypos = slot !== Slot.englishLetter && meanProbability >= MIN_MISTYPED_PROBABILITY;
    for (const typed of allowsTypos ? listTypedForms(spelling) : [spelling]) {
      const halfEdits = countHalfEdits(spelling, typed);
      const cost = encodeProbability(meanProbability) + getTypoCost(halfEdits);
      const match = { variant, phoneme: symbol, cost, halfEdits };
      appendToGroup(matchesByKey, encodeKey(typed, slot), match);
    }
  });

  const trie = buildTrie(matchesByKey);
  const matchesByNode = trie.valuesByNode.map(selectMatches);
  const matches = matchesByNode.flat();
  const nextSlot = new Uint8Array(FIRST_PHONEME_SYMBOL + symbols.length);
  symbols.forEach((trieSymbol) => (nextSlot[trieSymbol.symbol] = trieSymbol.nextSlot));
  return {
    nextSlot,
    spellingTrieBase: trie.base,
    spellingTrieLabel: trie.label,
    matchStart: listGroupStarts(matchesByNode),
    matchVariant: new Uint16Array(matches.map((match) => match.variant)),
    matchPhoneme: new Uint8Array(matches.map((match) => match.phoneme)),
    matchCost: new Int16Array(matches.map((match) => match.cost)),
    matchHalfEdits: new Uint8Array(matches.map((match) => match.halfEdits)),
    variantLength: new Uint8Array(variants.map((variant) => variant.spelling.length)),
    variantStyleRatio: new Float64Array(variants.flatMap((variant) => variant.styleRatios)),
  };
}

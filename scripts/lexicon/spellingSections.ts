import {
  FIRST_LETTER_SYMBOL,
  FIRST_PHONEME_SYMBOL,
  FIRST_SLOT_SYMBOL,
  Slot,
  type Sections,
} from '../../src/engine/lexicon/format';
import { areKeysAdjacent, getSubstitutionTypo, TYPOS, type Typo } from '../../src/engine/typos';
import { appendToGroup, sumValues } from '../data/collections';
import { buildTrie } from './doubleArrayTrie';
import { encodeProbability, listGroupStarts } from './sectionArrays';
import { ALPHABET, type TrieSymbol } from './symbols';

type SpellingSections = Pick<
  Sections,
  | Extract<keyof Sections, `spellingTrie${string}` | `match${string}` | `variant${string}`>
  | 'nextSlot'
>;

type TypedForm = readonly [typed: string, typo: Typo];
type Match = Readonly<{ variant: number; phoneme: number; cost: number; halfEdits: number }>;

/** A typo in a rarer spelling would fall outside the decoder's beam. */
const MIN_MISTYPED_PROBABILITY = 0.05;

const NO_TYPO: Typo = { halfEdits: 0, cost: 0 };

/** Every string that is one typo away from `spelling`. */
function listMistypedForms(spelling: string): TypedForm[] {
  const forms: TypedForm[] = [];
  for (let index = 0; index <= spelling.length; index++) {
    const head = spelling.slice(0, index);
    const tail = spelling.slice(index);
    const neighbours = [...head.slice(-1), ...tail.slice(0, 1)];
    for (const letter of ALPHABET) {
      const isAdjacent = neighbours.some((neighbour) => areKeysAdjacent(neighbour, letter));
      forms.push([head + letter + tail, isAdjacent ? TYPOS.adjacentInsertion : TYPOS.distantKey]);
      if (tail !== '') {
        forms.push([head + letter + tail.slice(1), getSubstitutionTypo(tail[0], letter)]);
      }
    }
    forms.push([head + tail.slice(1), TYPOS.deletion]);
    forms.push([head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2), TYPOS.transposition]);
  }
  return forms.filter(([typed]) => typed !== spelling);
}

function encodeKey(typed: string, slot: number): string {
  const symbols = [...typed].map((letter) => FIRST_LETTER_SYMBOL + ALPHABET.indexOf(letter));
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
    const forms: TypedForm[] = allowsTypos ? listMistypedForms(spelling) : [];
    forms.push([spelling, NO_TYPO]);
    for (const [typed, typo] of forms) {
      const cost = encodeProbability(meanProbability) + typo.cost;
      const match = { variant, phoneme: symbol, cost, halfEdits: typo.halfEdits };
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

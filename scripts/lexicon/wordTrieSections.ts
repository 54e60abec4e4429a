import { Slot, SYLLABLE_SYMBOL, type Sections } from '../../src/engine/lexicon/format';
import { ROOT_NODE } from '../../src/engine/lexicon/trie';
import { appendToGroup } from '../data/collections';
import { createPronunciationEncoder, type Phoneme } from '../data/phonemes';
import type { Word } from '../data/vocabulary';
import { buildTrie, type DoubleArrayTrie } from './doubleArrayTrie';
import { encodeProbability, listGroupStarts } from './sectionArrays';
import { ALPHABET, getFirstLetterSymbol, listTrieSymbols } from './symbols';

type LookaheadSections = Pick<Sections, 'lookaheadCost' | 'longLookaheadCost' | 'bestSymbol'>;
type WordTrieSections = LookaheadSections &
  Pick<Sections, 'wordTrieBase' | 'wordTrieLabel' | 'entryStart' | 'entryWord' | 'entryCost'>;

/** One way to type a word: a path of the trie, and its probability given the word. */
type WordKey = Readonly<{ symbols: readonly number[]; probability: number }>;
type Entry = Readonly<{ wordId: number; cost: number; totalCost: number; isLong: boolean }>;

const SECOND_PRONUNCIATION_PROBABILITY = 0.2;
const ROMAN_VARIANT_PROBABILITY = 0.5;
/** A word of fewer phonemes is seldom spelled with the 8 letters that allow a second edit. */
const MIN_LONG_SYMBOL_COUNT = 6;
const UNREACHABLE_COST = 0x7fff;

function createKeyLister(
  phonemes: readonly Phoneme[],
): (word: Word, frequency: number) => WordKey[] {
  const trieSymbols = listTrieSymbols(phonemes);
  const encodePronunciation = createPronunciationEncoder(phonemes);
  const encodeLetters = (letters: string, slot: number): number[] => {
    const firstSymbol = getFirstLetterSymbol(trieSymbols, slot);
    return [...letters].map((letter) => firstSymbol + ALPHABET.indexOf(letter));
  };

  return (word, frequency) => {
    if (word.kind === 'english') {
      return [{ symbols: encodeLetters(word.text, Slot.englishLetter), probability: 1 }];
    }
    const phoneticKeys = word.pronunciations.map((pronunciation, index) => {
      const phonemeIndexes = encodePronunciation(word.text, pronunciation);
      if (phonemeIndexes === null) {
        throw new Error(`Pronunciation "${pronunciation}" of ${word.text} has an unknown phoneme`);
      }
      const symbols = phonemeIndexes.map((phonemeIndex) => trieSymbols[phonemeIndex].symbol);
      return {
        symbols: word.kind === 'syllable' ? [SYLLABLE_SYMBOL, ...symbols] : symbols,
        probability: index === 0 ? 1 : SECOND_PRONUNCIATION_PROBABILITY,
      };
    });
    const explicitKeys = word.romanVariants.map(({ roman, maxFrequency }) => ({
      symbols: encodeLetters(roman, Slot.explicitLetter),
      probability: Math.min(ROMAN_VARIANT_PROBABILITY, maxFrequency / frequency),
    }));
    return [...phoneticKeys, ...explicitKeys];
  };
}

function buildLookaheadSections(trie: DoubleArrayTrie<Entry>): LookaheadSections {
  const nodeCount = trie.base.length;
  const lookaheadCost = new Int16Array(nodeCount).fill(UNREACHABLE_COST);
  const longLookaheadCost = new Int16Array(nodeCount).fill(UNREACHABLE_COST);
  const bestSymbol = new Uint8Array(nodeCount);

  function updateAncestors(node: number, childSymbol: number, entry: Entry): void {
    if (entry.totalCost < lookaheadCost[node]) {
      lookaheadCost[node] = entry.totalCost;
      bestSymbol[node] = childSymbol;
    }
    if (entry.isLong) {
      longLookaheadCost[node] = Math.min(longLookaheadCost[node], entry.totalCost);
    }
    if (node !== ROOT_NODE) {
      updateAncestors(trie.parent[node], trie.label[node], entry);
    }
  }

  trie.valuesByNode.forEach((entries, node) => {
    entries.forEach((entry) => updateAncestors(node, 0, entry));
  });
  return { lookaheadCost, longLookaheadCost, bestSymbol };
}

export function buildWordTrieSections(
  words: readonly Word[],
  frequencies: readonly number[],
  phonemes: readonly Phoneme[],
): WordTrieSections {
  const listKeys = createKeyLister(phonemes);
  const entriesByKey = new Map<string, Entry[]>();
  words.forEach((word, wordId) => {
    for (const { symbols, probability } of listKeys(word, frequencies[wordId])) {
      appendToGroup(entriesByKey, String.fromCharCode(...symbols), {
        wordId,
        cost: encodeProbability(probability),
        totalCost: encodeProbability(probability) + encodeProbability(frequencies[wordId]),
        isLong: symbols.length >= MIN_LONG_SYMBOL_COUNT,
      });
    }
  });
  for (const entries of entriesByKey.values()) {
    entries.sort((first, second) => first.totalCost - second.totalCost);
  }

  const trie = buildTrie(entriesByKey);
  const entries = trie.valuesByNode.flat();
  return {
    wordTrieBase: trie.base,
    wordTrieLabel: trie.label,
    entryStart: listGroupStarts(trie.valuesByNode),
    entryWord: new Uint32Array(entries.map((entry) => entry.wordId)),
    entryCost: new Int16Array(entries.map((entry) => entry.cost)),
    ...buildLookaheadSections(trie),
  };
}

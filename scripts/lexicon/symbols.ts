import { FIRST_PHONEME_SYMBOL, Slot } from '../../src/engine/lexicon/format';
import type { Phoneme, Position, Variant } from '../data/phonemes';

/** One edge label of the word trie: a phoneme, or a letter of an explicit or English spelling. */
export type TrieSymbol = Readonly<{
  symbol: number;
  slot: number;
  nextSlot: number;
  variants: readonly Variant[];
}>;

export const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

const SLOTS_BY_POSITION: Readonly<Record<Position, { slot: number; nextSlot: number }>> = {
  onset: { slot: Slot.onset, nextSlot: Slot.vowel },
  open: { slot: Slot.vowel, nextSlot: Slot.onset },
  closed: { slot: Slot.vowel, nextSlot: Slot.coda },
  coda: { slot: Slot.coda, nextSlot: Slot.onset },
};

export function getStyleCount(phonemes: readonly Phoneme[]): number {
  return phonemes[0].variants[0].probabilities.length;
}

/** The phonemes in their own order, then the explicit letters, then the English letters. */
export function listTrieSymbols(phonemes: readonly Phoneme[]): TrieSymbol[] {
  const probabilities = new Array<number>(getStyleCount(phonemes)).fill(1);
  const letterSymbols = [Slot.explicitLetter, Slot.englishLetter].flatMap((slot) =>
    ALPHABET.map((spelling) => ({ slot, nextSlot: slot, variants: [{ spelling, probabilities }] })),
  );
  const phonemeSymbols = phonemes.map(({ position, variants }) => ({
    ...SLOTS_BY_POSITION[position],
    variants,
  }));
  return [...phonemeSymbols, ...letterSymbols].map((fields, index) => ({
    ...fields,
    symbol: FIRST_PHONEME_SYMBOL + index,
  }));
}

/** The symbol of the letter "a" in one of the two letter slots. */
export function getFirstLetterSymbol(symbols: readonly TrieSymbol[], slot: number): number {
  return FIRST_PHONEME_SYMBOL + symbols.findIndex((trieSymbol) => trieSymbol.slot === slot);
}

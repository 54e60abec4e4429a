import { Slot, SYLLABLE_SYMBOL } from '../lexicon/format';
import type { Lexicon } from '../lexicon/readLexicon';
import { findChild, NO_NODE, ROOT_NODE } from '../lexicon/trie';
import {
  createHypothesis,
  getExtensionCost,
  type Extension,
  type Hypothesis,
  type Model,
} from './hypothesis';
import { WORD_ROOTS } from './lattice';
import {
  advancePrefixes,
  createEmptyColumn,
  startWords,
  type BeamSize,
  type PrefixColumn,
  type TrieRoot,
} from './prefixColumn';
import { listWholeWords } from './wordMatch';

const BEAM_SIZE: BeamSize = { width: 1400, maxCount: 100 };
const MAX_WORD_LETTERS = 24;
const MAX_WORDS_PER_END = 40;

function listSyllableRoots({ wordTrieBase, wordTrieLabel }: Lexicon): TrieRoot[] {
  const node = findChild(wordTrieBase, wordTrieLabel, ROOT_NODE, SYLLABLE_SYMBOL);
  return node === NO_NODE ? [] : [{ node, slot: Slot.onset }];
}

function removeEditedPrefixes(column: PrefixColumn): PrefixColumn {
  const prefixes = column.prefixes.map((group) => group.filter(({ halfEdits }) => halfEdits === 0));
  return { ...column, prefixes };
}

/** `previous` followed by each word or syllable that `input` spells exactly from `start`. */
export function searchSingleWords(
  model: Model,
  previous: Hypothesis,
  input: string,
  start: number,
  dictionary: 'words' | 'syllables',
): Hypothesis[] {
  const { lexicon } = model;
  const roots = dictionary === 'words' ? WORD_ROOTS : listSyllableRoots(lexicon);
  if (roots.length === 0) {
    return [];
  }
  const letters = input.slice(start, start + MAX_WORD_LETTERS).toLowerCase();
  const columns = [startWords(lexicon, createEmptyColumn(''), roots, 0, BEAM_SIZE)];
  const hypotheses: Hypothesis[] = [];
  for (let length = 1; length <= letters.length; length++) {
    const column = advancePrefixes(lexicon, columns, letters.slice(0, length), 0, BEAM_SIZE);
    columns.push(removeEditedPrefixes(column));
    const extensions = listWholeWords(lexicon, columns[length])
      .map((match): Extension => {
        const cost = getExtensionCost(lexicon, previous, match);
        return { previous, match: { ...match, start }, cost };
      })
      .sort((first, second) => first.cost - second.cost);
    for (const extension of extensions.slice(0, MAX_WORDS_PER_END)) {
      hypotheses.push(createHypothesis(model, extension, input.slice(0, start + length)));
    }
  }
  return hypotheses;
}

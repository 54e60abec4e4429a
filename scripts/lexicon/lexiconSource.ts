import * as v from 'valibot';

import { MAX_STRING_LENGTH } from '../../src/engine/lexicon/strings';
import { readBigramCounts } from '../data/bigramCounts';
import { readEstimatedPhonemes, type Phoneme } from '../data/phonemes';
import { numberColumn, readTable, thaiColumn } from '../data/tables';
import {
  listMarkerWords,
  readEnglishWords,
  readSyllables,
  readThaiWords,
  type Word,
} from '../data/vocabulary';
import { WORD_CLASSES_TABLE } from '../data/wordClasses';
import { estimateLanguageModel, type LanguageModel } from './languageModel';
import { demoteUnattestedLoanwords } from './loanwords';
import { estimateStandaloneRatios } from './standaloneRatios';

export type LexiconSource = Readonly<{
  /** In the order of their ids: the markers, the English words, then the others. */
  words: readonly Word[];
  languageModel: LanguageModel;
  standaloneRatios: readonly number[];
  phonemes: readonly Phoneme[];
  glosses: ReadonlyMap<string, string>;
  profaneWords: ReadonlySet<string>;
}>;

function readClusteredThaiWords(): Word[] {
  const rows = readTable(WORD_CLASSES_TABLE, { thai: thaiColumn, wordClass: numberColumn });
  const classByThai = new Map(rows.map((row) => [row.thai, row.wordClass]));
  return readThaiWords().map((word) => ({
    ...word,
    wordClass: classByThai.get(word.text) ?? word.wordClass,
  }));
}

/** Reads every table in data/. */
export function readLexiconSource(): LexiconSource {
  const words = [
    ...listMarkerWords(),
    ...readEnglishWords(),
    ...readClusteredThaiWords(),
    ...readSyllables(),
  ];
  const glossRows = readTable('authored/glosses.tsv', {
    thai: thaiColumn,
    gloss: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_STRING_LENGTH)),
  });
  const profanityRows = readTable('authored/profanity.tsv', { word: v.string() });
  const bigramCounts = readBigramCounts();
  const languageModel = estimateLanguageModel(words, bigramCounts);
  return {
    words: demoteUnattestedLoanwords(words, languageModel.frequencies),
    languageModel,
    standaloneRatios: estimateStandaloneRatios(words, bigramCounts, languageModel),
    phonemes: readEstimatedPhonemes(),
    glosses: new Map(glossRows.map((row) => [row.thai, row.gloss])),
    profaneWords: new Set(profanityRows.map((row) => row.word)),
  };
}

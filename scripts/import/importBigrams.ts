import { parseArgs } from 'node:util';

import { GENRES, writeBigramCounts, type BigramCount } from '../data/bigramCounts';
import { compareText, writeTable } from '../data/tables';
import { listMarkerWords, readThaiWords } from '../data/vocabulary';
import { WORD_CLASSES_TABLE } from '../data/wordClasses';
import { getPathArgument, runCommand } from '../runCommand';
import { clusterWords } from './clusterWords';
import { readCorpora } from './corpora';
import { createTokenizer } from './tokenizer';
import { listWordPairs } from './wordPairs';

function importBigrams(): void {
  const { positionals } = parseArgs({ allowPositionals: true });
  const corpora = readCorpora(getPathArgument(positionals, 'SOURCE_DIRECTORY'));
  const words = readThaiWords();
  const tokenizeLine = createTokenizer(words, Object.values(corpora).flat());

  const bigramByPair = new Map<string, BigramCount>();
  for (const genre of GENRES) {
    for (const line of corpora[genre]) {
      for (const [prevThai, thai] of listWordPairs(tokenizeLine(line))) {
        const pair = `${prevThai} ${thai}`;
        const emptyBigram = { prevThai, thai, chat: 0, social: 0, general: 0, authored: 0 };
        const bigram = bigramByPair.get(pair) ?? emptyBigram;
        bigram[genre]++;
        bigramByPair.set(pair, bigram);
      }
    }
  }
  const bigrams = [...bigramByPair.values()];
  writeBigramCounts(bigrams);

  const classRows = clusterWords([...listMarkerWords(), ...words], bigrams);
  classRows.sort((first, second) => compareText(first.thai, second.thai));
  writeTable(WORD_CLASSES_TABLE, classRows);
}

runCommand(importBigrams);

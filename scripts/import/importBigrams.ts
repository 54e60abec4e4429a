import { parseArgs } from 'node:util';

import { GENRES, writeBigramCounts, type BigramCount, type Genre } from '../data/bigramCounts';
import { compareText, writeTable } from '../data/tables';
import { listMarkerWords, readThaiWords } from '../data/vocabulary';
import { WORD_CLASSES_TABLE } from '../data/wordClasses';
import { getPathArgument, runCommand } from '../runCommand';
import { clusterWords } from './clusterWords';
import { readCorpora, readEnglishSentences } from './corpora';
import { createTokenizer } from './tokenizer';
import { listWordPairs } from './wordPairs';

function countBigrams(sentences: readonly (readonly [Genre, string[]])[]): BigramCount[] {
  const bigramByPair = new Map<string, BigramCount>();
  for (const [genre, tokens] of sentences) {
    for (const [prevThai, thai] of listWordPairs(tokens)) {
      const pair = `${prevThai} ${thai}`;
      const emptyBigram = { prevThai, thai, chat: 0, social: 0, general: 0, authored: 0 };
      const bigram = bigramByPair.get(pair) ?? emptyBigram;
      bigram[genre]++;
      bigramByPair.set(pair, bigram);
    }
  }
  return [...bigramByPair.values()];
}

function importBigrams(): void {
  const { positionals } = parseArgs({ allowPositionals: true });
  const corpora = readCorpora(getPathArgument(positionals, 'SOURCE_DIRECTORY'));
  const words = readThaiWords();
  const tokenizeLine = createTokenizer(words, Object.values(corpora).flat());
  const bigrams = countBigrams([
    ...GENRES.flatMap((genre) =>
      corpora[genre].map((line) => [genre, tokenizeLine(line)] as const),
    ),
    ...readEnglishSentences().map((tokens) => ['authored', tokens] as const),
  ]);
  writeBigramCounts(bigrams);

  const classRows = clusterWords([...listMarkerWords(), ...words], bigrams);
  classRows.sort((first, second) => compareText(first.thai, second.thai));
  writeTable(WORD_CLASSES_TABLE, classRows);
}

runCommand(importBigrams);

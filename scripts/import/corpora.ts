import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { tsvParseRows } from 'd3-dsv';

import type { Genre } from '../data/bigramCounts';
import { MarkerText } from '../data/vocabulary';
import { DATA_DIRECTORY } from '../paths';

const SENTENCES_DIRECTORY = path.join(DATA_DIRECTORY, 'sentences');

/** The chat corpus is deduplicated; these are the repeats of its short messages. */
function readRepeatedMessages(sourceDirectory: string): string[] {
  const countsPath = path.join(sourceDirectory, 'reference/chat-message-counts.tsv');
  return tsvParseRows(readFileSync(countsPath, 'utf8')).flatMap(([message, count]) =>
    new Array<string>(Number(count) - 1).fill(message),
  );
}

export function readAuthoredSentences(): string[] {
  const sentences = readdirSync(SENTENCES_DIRECTORY).flatMap((fileName) =>
    readFileSync(path.join(SENTENCES_DIRECTORY, fileName), 'utf8').split('\n'),
  );
  return [...new Set(sentences)];
}

/** One message or sentence per item. docs/data.md describes `sourceDirectory`. */
export function readCorpora(sourceDirectory: string): Record<Genre, string[]> {
  const readCorpus = (name: string): string[] => {
    const archive = readFileSync(path.join(sourceDirectory, 'corpus', `${name}.txt.gz`));
    return gunzipSync(archive).toString().split('\n');
  };
  return {
    chat: [...readCorpus('chat-messages'), ...readRepeatedMessages(sourceDirectory)],
    social: readCorpus('wisesight'),
    general: ['common-voice', 'massive', 'talpco', 'tatoeba'].flatMap(readCorpus),
    authored: readAuthoredSentences(),
  };
}

/** The words and numbers of each authored English sentence, without what follows an apostrophe. */
export function readEnglishSentences(): string[][] {
  const text = readFileSync(path.join(DATA_DIRECTORY, 'authored/english-sentences.txt'), 'utf8');
  return text
    .replace(/\d+/g, MarkerText.number)
    .split('\n')
    .map((line) => line.match(/<[a-z]+>|(?<![a-z'])[a-z]+/g) ?? []);
}

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { addCount } from '../data/collections';
import { ROOT_DIRECTORY } from '../paths';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/pypi');

/** Copies the word lists and transcribes those of `words` that no earlier run did. */
export function exportPypiData(pythonPath: string, words: readonly string[]): void {
  execFileSync(pythonPath, [path.join(__dirname, 'export_pypi.py'), EXPORT_DIRECTORY], {
    input: words.join('\n'),
    stdio: ['pipe', 'inherit', 'inherit'],
  });
}

/** These files contain bare quotation marks, which a TSV parser would take for quoting. */
export function readPypiRows(fileName: string): string[][] {
  const lines = readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8').trimEnd().split('\n');
  return lines.map((line) => line.split('\t'));
}

/** Occurrences in the Thai National Corpus and the Thai Textbook Corpus together. */
export function readFormalCounts(): Map<string, number> {
  const counts = new Map<string, number>();
  for (const [thai, count] of ['tnc_freq.txt', 'ttc_freq.txt'].flatMap(readPypiRows)) {
    addCount(counts, thai, Number(count));
  }
  return counts;
}

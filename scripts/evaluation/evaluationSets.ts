import { readdirSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { readTable } from '../data/tables';

export type EvaluationRow = Readonly<{ input: string; expected: string; source: string }>;
export type EvaluationSet = Readonly<{ name: string; rows: readonly EvaluationRow[] }>;

export function readEvaluationRows(filePath: string): EvaluationRow[] {
  return readTable(filePath, {
    input: v.pipe(v.string(), v.nonEmpty()),
    expected: v.pipe(v.string(), v.nonEmpty()),
    source: v.optional(v.string(), ''),
  });
}

/** One set per TSV file in `directory`. */
export function readEvaluationSets(directory: string): EvaluationSet[] {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.tsv'));
  if (fileNames.length === 0) {
    throw new Error(`directory must contain .tsv files; ${directory} has none`);
  }
  return fileNames.sort().map((fileName) => ({
    name: path.basename(fileName, '.tsv'),
    rows: readEvaluationRows(path.join(directory, fileName)),
  }));
}

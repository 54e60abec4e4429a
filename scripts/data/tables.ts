import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { tsvFormat, tsvParse } from 'd3-dsv';
import * as v from 'valibot';

import { DATA_DIRECTORY } from '../paths';

/** Thai letters and marks, without digits. ๆ is a word of its own. */
export const THAI_WORD_PATTERN = /^[ก-ฮเ-ไ][ก-ฺเ-ๅ็-ํ]*$/;

export const thaiColumn = v.pipe(v.string(), v.regex(THAI_WORD_PATTERN));
/** An empty cell is 0. */
export const numberColumn = v.pipe(v.string(), v.transform(Number), v.number());
/** Comma-separated; an empty cell is an empty list. */
export const listColumn = v.pipe(
  v.string(),
  v.transform((cell) => (cell === '' ? [] : cell.split(','))),
);

/** Reads a TSV file that has a header. A relative `tablePath` starts at data/. */
export function readTable<Columns extends v.ObjectEntries>(
  tablePath: string,
  columns: Columns,
): v.InferOutput<v.ObjectSchema<Columns, undefined>>[] {
  const rowSchema = v.object(columns);
  const rows = tsvParse(readFileSync(path.resolve(DATA_DIRECTORY, tablePath), 'utf8'));
  return rows.map((row, index) => {
    const result = v.safeParse(rowSchema, row);
    if (!result.success) {
      throw new Error(`${tablePath}, line ${index + 2}: ${v.summarize(result.issues)}`);
    }
    return result.output;
  });
}

export function writeTable(tablePath: string, rows: readonly object[]): void {
  writeFileSync(path.resolve(DATA_DIRECTORY, tablePath), `${tsvFormat(rows)}\n`);
  console.log(`${tablePath}: ${rows.length} rows`);
}

/** Orders by code unit, which does not depend on the locale. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

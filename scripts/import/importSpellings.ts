import { parseArgs } from 'node:util';

import { EMPTY_SPELLING, SPELLING_PROBABILITIES_TABLE } from '../data/phonemes';
import { writeTable } from '../data/tables';
import { readEvaluationSets } from '../evaluation/evaluationSets';
import { getPathArgument, runCommand } from '../runCommand';
import { estimateSpellings, listTrainingRows } from './estimateSpellings';

function importSpellings(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { unaligned: { type: 'boolean' } },
  });
  const rows = listTrainingRows(readEvaluationSets(getPathArgument(positionals, 'DIRECTORY')));
  const { phonemes, unalignedRows } = estimateSpellings(rows);
  const tableRows = phonemes.flatMap(({ position, phoneme, thaiLetters, variants }) =>
    variants.map(({ spelling, probabilities }) => ({
      position,
      phoneme,
      thaiLetters,
      spelling: spelling || EMPTY_SPELLING,
      probabilities: probabilities.map((probability) => probability.toPrecision(3)).join(','),
    })),
  );
  writeTable(SPELLING_PROBABILITIES_TABLE, tableRows);
  console.log(`Aligned ${rows.length - unalignedRows.length} of ${rows.length} rows`);
  if (values.unaligned) {
    unalignedRows.forEach((row) => console.log(`${row.input}\t${row.expected}`));
  }
}

runCommand(importSpellings);

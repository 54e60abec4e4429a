import { parseArgs } from 'node:util';

import { readLexiconFile } from '../lexicon/lexiconFile';
import { getPathArgument, runCommand } from '../runCommand';
import { readEvaluationSets } from './evaluationSets';
import { computeScores, evaluateRow, SPACING_MODES } from './scoring';
import { createUnlockedKeyboard } from './typeLine';

function evaluateSets(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { failures: { type: 'boolean' } },
  });
  const sets = readEvaluationSets(getPathArgument(positionals, 'DIRECTORY'));
  const lexicon = readLexiconFile();

  const tableRows = sets.flatMap(({ name, rows }) =>
    SPACING_MODES.map((mode) => {
      const results = rows.map((row) => evaluateRow(createUnlockedKeyboard(lexicon), row, mode));
      for (const { typed, expected, actual } of results) {
        if (values.failures && actual !== expected) {
          console.log([name, typed, expected, actual].join('\t'));
        }
      }
      return [`${name}, ${mode}`, { rows: rows.length, ...computeScores(results) }];
    }),
  );
  console.table(Object.fromEntries(tableRows));
}

runCommand(evaluateSets);

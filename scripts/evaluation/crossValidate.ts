import { parseArgs } from 'node:util';

import { appendToGroup } from '../data/collections';
import { readAuthoredSentences } from '../import/corpora';
import { estimateSpellings, listTrainingRows } from '../import/estimateSpellings';
import { encodeLexicon } from '../lexicon/encodeLexicon';
import { readLexiconSource } from '../lexicon/lexiconSource';
import { getPathArgument, runCommand } from '../runCommand';
import { readEvaluationSets, type EvaluationRow } from './evaluationSets';
import { computeScores, evaluateRow, removeSpaces, type RowResult } from './scoring';
import { createUnlockedKeyboard } from './typeLine';

const FOLD_COUNT = 4;

/** A source is `author/repository#part`, or a plain name. */
function getAuthor(row: EvaluationRow): string {
  return row.source.split(/[/#]/)[0];
}

/**
 * Scores each author's rows with spelling probabilities estimated without that author. Also scores
 * only the rows that no authored sentence happens to equal.
 */
function crossValidate(): void {
  const { positionals } = parseArgs({ allowPositionals: true });
  const sets = readEvaluationSets(getPathArgument(positionals, 'DIRECTORY'));
  const authors = [...new Set(sets.flatMap((set) => set.rows.map(getAuthor)))].sort();
  const getFold = (row: EvaluationRow): number => authors.indexOf(getAuthor(row)) % FOLD_COUNT;
  const source = readLexiconSource();

  const resultsBySet = new Map<string, RowResult[]>(sets.map((set) => [set.name, []]));
  for (let fold = 0; fold < FOLD_COUNT; fold++) {
    const trainingRows = listTrainingRows(sets).filter((row) => getFold(row) !== fold);
    const lexicon = encodeLexicon({
      ...source,
      phonemes: estimateSpellings(trainingRows).phonemes,
    });
    for (const set of sets) {
      for (const row of set.rows.filter((setRow) => getFold(setRow) === fold)) {
        const result = evaluateRow(createUnlockedKeyboard(lexicon), row, 'without spaces');
        appendToGroup(resultsBySet, set.name, result);
      }
    }
  }

  const authoredSentences = new Set(readAuthoredSentences().map(removeSpaces));
  const tableRows = [...resultsBySet].map(([name, results]) => {
    const unseenResults = results.filter(({ expected }) => !authoredSentences.has(expected));
    const [top1, unseenTop1] = [results, unseenResults].map((rows) => computeScores(rows).top1);
    return [name, { rows: results.length, top1, unseenRows: unseenResults.length, unseenTop1 }];
  });
  console.table(Object.fromEntries(tableRows));
}

runCommand(crossValidate);

import { parseArgs } from 'node:util';

import { readLearnedWords } from '../../src/learning/appLearning';
import type { LearnedWord } from '../../src/learning/learnedWords';
import { readLexiconFile } from '../lexicon/lexiconFile';
import { getPathArgument, runCommand } from '../runCommand';
import { readEvaluationSets, type EvaluationRow } from './evaluationSets';
import { computeScores, evaluateRow, removeSpaces } from './scoring';
import { createUnlockedKeyboard } from './typeLine';

/** What the keyboard learns when the expected text is tapped wherever the bar offers it. */
function pickExpectedTexts(
  lexicon: ArrayBuffer,
  rows: readonly EvaluationRow[],
): readonly LearnedWord[] {
  const { driver, field, device, reopenKeyboard } = createUnlockedKeyboard(lexicon);
  for (const { input, expected } of rows) {
    driver.typeText(removeSpaces(input));
    const index = driver.getCandidateTexts().map(removeSpaces).indexOf(removeSpaces(expected));
    if (index !== -1) {
      driver.sendEvent({ kind: 'performAction', action: { kind: 'selectCandidate', index } });
    }
    reopenKeyboard();
    field.setText('');
    reopenKeyboard();
  }
  return readLearnedWords(device.groupFiles) ?? [];
}

/** Picks through the odd rows of each set and scores the even rows, then the other way round. */
function evaluateLearning(): void {
  const { positionals } = parseArgs({ allowPositionals: true });
  const lexicon = readLexiconFile();
  const tableRows = readEvaluationSets(getPathArgument(positionals, 'DIRECTORY')).map((set) => {
    const wordsByParity = [1, 0].map((otherParity) =>
      pickExpectedTexts(
        lexicon,
        set.rows.filter((_row, index) => index % 2 === otherParity),
      ),
    );
    const [top1Before, top1After] = [[], wordsByParity].map((learnedWords) => {
      const results = set.rows.map((row, index) =>
        evaluateRow(
          createUnlockedKeyboard(lexicon, learnedWords[index % 2]),
          row,
          'without spaces',
        ),
      );
      return computeScores(results).top1;
    });
    return [set.name, { learnedWords: wordsByParity[0].length, top1Before, top1After }];
  });
  console.table(Object.fromEntries(tableRows));
}

runCommand(evaluateLearning);

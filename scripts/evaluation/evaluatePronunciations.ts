import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { tsvParseRows } from 'd3-dsv';

import { appendToGroup, sumValues } from '../data/collections';
import { readLexiconSource } from '../lexicon/lexiconSource';
import { getPathArgument, runCommand } from '../runCommand';

const LISTED_MISMATCH_COUNT = 30;

/** Compares with a reference of `thai<TAB>pronunciation` lines. Words agree when they share a reading. */
function evaluatePronunciations(): void {
  const { positionals } = parseArgs({ allowPositionals: true });
  const referenceText = readFileSync(getPathArgument(positionals, 'REFERENCE_FILE'), 'utf8');
  const referenceByThai = new Map<string, string[]>();
  for (const [thai, pronunciation] of tsvParseRows(referenceText)) {
    appendToGroup(referenceByThai, thai, pronunciation);
  }

  const { words, languageModel } = readLexiconSource();
  const comparisons = words.flatMap(({ text, kind, pronunciations }, wordId) => {
    const reference = kind === 'syllable' ? undefined : referenceByThai.get(text);
    const frequency = languageModel.frequencies[wordId];
    return reference ? [{ text, pronunciations, reference, frequency }] : [];
  });
  const mismatches = comparisons
    .filter(
      ({ pronunciations, reference }) => !reference.some((item) => pronunciations.includes(item)),
    )
    .sort((first, second) => second.frequency - first.frequency);

  for (const { text, pronunciations, reference } of mismatches.slice(0, LISTED_MISMATCH_COUNT)) {
    console.log([text, pronunciations, reference].join('\t'));
  }
  const [totalFrequency, mismatchFrequency] = [comparisons, mismatches].map((items) =>
    sumValues(items.map(({ frequency }) => frequency)),
  );
  const formatAgreement = (errorRate: number): string => `${(100 * (1 - errorRate)).toFixed(2)}%`;
  console.log(`Words compared: ${comparisons.length}`);
  console.log(`Agreement by word: ${formatAgreement(mismatches.length / comparisons.length)}`);
  console.log(`Agreement by frequency: ${formatAgreement(mismatchFrequency / totalFrequency)}`);
}

runCommand(evaluatePronunciations);

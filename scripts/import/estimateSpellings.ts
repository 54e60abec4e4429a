import { createPronunciationEncoder, readPriorPhonemes, type Phoneme } from '../data/phonemes';
import { MarkerText, readThaiWords } from '../data/vocabulary';
import type { EvaluationRow, EvaluationSet } from '../evaluation/evaluationSets';
import { createSegmenter } from './segmenter';
import { alignSpellings, type PhrasePronunciations } from './spellingAlignment';
import { estimateStyles } from './spellingStyles';
import { getPriorFrequencies } from './tokenizer';

/** Rows with generated typos say nothing about how people spell. */
export function listTrainingRows(sets: readonly EvaluationSet[]): EvaluationRow[] {
  return sets.flatMap((set) => set.rows).filter((row) => !row.source.startsWith('generated'));
}

function createPhraseEncoder(phonemes: readonly Phoneme[]): (thai: string) => PhrasePronunciations {
  const words = readThaiWords().filter((word) => word.pronunciations.length > 0);
  const pronunciationsByThai = new Map(words.map((word) => [word.text, word.pronunciations]));
  const segmentThai = createSegmenter(getPriorFrequencies(words).set(MarkerText.repetition, 1));
  const encodePronunciation = createPronunciationEncoder(phonemes);

  return (thai) =>
    segmentThai(thai).map((token, index, tokens) => {
      const word = token === MarkerText.repetition ? tokens[index - 1] : token;
      return (pronunciationsByThai.get(word) ?? [])
        .map((pronunciation) => encodePronunciation(word, pronunciation))
        .filter((phonemeIndexes) => phonemeIndexes !== null);
    });
}

/** Counts how often each phoneme is spelled each way in `rows`. Nothing else is taken from them. */
export function estimateSpellings(rows: readonly EvaluationRow[]): {
  phonemes: Phoneme[];
  unalignedRows: EvaluationRow[];
} {
  const priorPhonemes = readPriorPhonemes();
  const encodePhrase = createPhraseEncoder(priorPhonemes);
  const alignments = rows.map((row) =>
    alignSpellings(priorPhonemes, encodePhrase(row.expected), row.input.replaceAll(' ', '')),
  );
  const alignedRows = alignments.filter((alignment) => alignment !== null);
  return {
    phonemes: estimateStyles(priorPhonemes, alignedRows),
    unalignedRows: rows.filter((_row, index) => alignments[index] === null),
  };
}

import { parseArgs } from 'node:util';

import { addCount, appendToGroup } from '../data/collections';
import { createPronunciationEncoder, readPriorPhonemes } from '../data/phonemes';
import { compareText, THAI_WORD_PATTERN, writeTable } from '../data/tables';
import { SYLLABLES_TABLE, WORDS_TABLE } from '../data/vocabulary';
import { FixedClass } from '../data/wordClasses';
import { readListedWords, type ListedWord } from '../data/wordLists';
import { runCommand } from '../runCommand';
import {
  importCountries,
  importEnglishWords,
  importLoanwords,
  importProvincesAndDistricts,
} from './packageLists';
import { exportPypiData, readFormalCounts, readPypiRows } from './pypiData';
import { parseThaiphonOutput, parseTltkOutput, type WrittenSyllable } from './transcriptions';

type Transcription = Readonly<{ pronunciation: string; syllables: readonly WrittenSyllable[] }>;

/** Below this count, a word outside the dictionary is usually a fragment or a foreign name. */
const MIN_FORMAL_COUNT = 40;
/** Longer dictionary entries are proverbs and official titles. */
const MAX_DICTIONARY_WORD_LENGTH = 24;
/** Syllables are offered for assembling names, so their use in names counts most. */
const NAME_SYLLABLE_WEIGHT = 20;

function listWords(
  formalCounts: ReadonlyMap<string, number>,
  listedWords: readonly ListedWord[],
): string[] {
  const dictionaryWords = [
    ...readPypiRows('words_th.txt').flat(),
    ...[...formalCounts].filter(([, count]) => count >= MIN_FORMAL_COUNT).map(([thai]) => thai),
  ].filter(
    (thai) =>
      THAI_WORD_PATTERN.test(thai) && thai.length > 1 && thai.length <= MAX_DICTIONARY_WORD_LENGTH,
  );
  return [...new Set([...dictionaryWords, ...listedWords.map(({ thai }) => thai)])].sort();
}

/** Takes tltk's reading, or thaiphon's where tltk has none made of known sounds. */
function readTranscriptions(): Map<string, Transcription> {
  const encodePronunciation = createPronunciationEncoder(readPriorPhonemes());
  const transcriptions = new Map<string, Transcription>();
  for (const [thai, tltkOutput = '', thaiphonOutput = ''] of readPypiRows('transcriptions.tsv')) {
    const syllables = parseTltkOutput(tltkOutput) ?? [];
    const tltkPronunciation = syllables.map((syllable) => syllable.pronunciation).join(' ');
    const thaiphonPronunciation = parseThaiphonOutput(thaiphonOutput) ?? '';
    if (encodePronunciation(thai, tltkPronunciation) !== null) {
      transcriptions.set(thai, { pronunciation: tltkPronunciation, syllables });
    } else if (encodePronunciation(thai, thaiphonPronunciation) !== null) {
      transcriptions.set(thai, { pronunciation: thaiphonPronunciation, syllables: [] });
    }
  }
  return transcriptions;
}

function writeSyllables(
  words: readonly string[],
  names: ReadonlySet<string>,
  transcriptions: ReadonlyMap<string, Transcription>,
): void {
  const counts = new Map<string, number>();
  const pronunciationsByThai = new Map<string, string[]>();
  for (const word of words) {
    for (const { thai, pronunciation } of transcriptions.get(word)?.syllables ?? []) {
      addCount(counts, thai, names.has(word) ? NAME_SYLLABLE_WEIGHT : 1);
      appendToGroup(pronunciationsByThai, thai, pronunciation);
    }
  }
  const rows = [...counts]
    .filter(([thai]) => THAI_WORD_PATTERN.test(thai))
    .sort(([first], [second]) => compareText(first, second))
    .map(([thai, count]) => {
      const pronunciations = [...new Set(pronunciationsByThai.get(thai))].sort().join(',');
      return { thai, count, pronunciations };
    });
  writeTable(SYLLABLES_TABLE, rows);
}

async function importWords(): Promise<void> {
  const { values } = parseArgs({ options: { python: { type: 'string', default: 'python3' } } });
  exportPypiData(values.python, []);
  await importProvincesAndDistricts();
  importCountries();
  importLoanwords();
  importEnglishWords();

  const formalCounts = readFormalCounts();
  const listedWords = readListedWords();
  const words = listWords(formalCounts, listedWords);
  exportPypiData(values.python, words);
  const transcriptions = readTranscriptions();
  const rows = words.map((thai) => ({
    thai,
    count: formalCounts.get(thai) ?? 0,
    pronunciations: transcriptions.get(thai)?.pronunciation ?? '',
  }));
  writeTable(WORDS_TABLE, rows);

  const names = listedWords.filter((word) => word.wordClass === FixedClass.personName);
  writeSyllables(words, new Set(names.map((name) => name.thai)), transcriptions);
}

runCommand(importWords);

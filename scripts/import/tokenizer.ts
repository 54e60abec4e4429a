import { addCount, sumValues } from '../data/collections';
import { MarkerText, type Word } from '../data/vocabulary';
import { readCorrections } from '../data/wordLists';
import { createSegmenter, UNKNOWN_TOKEN, type SegmentThai } from './segmenter';

export const SPACE_TOKEN = ' ';

/** Gives words, markers, `SPACE_TOKEN` between two Thai clauses, and `UNKNOWN_TOKEN`. */
export type TokenizeLine = (line: string) => string[];

const MIN_WORD_FREQUENCY = 1e-8;
const MISSPELLING_FREQUENCY = 2e-6;
/** Weight of the corpus's own counts against the word lists' frequencies, in the second pass. */
const CORPUS_WEIGHT = 0.5;
/** A rarer word that touches unknown text is most likely a piece of the same misspelled word. */
const MAX_FRAGMENT_FREQUENCY = 1e-4;

const TOKEN_PATTERN =
  /(?<thai>[ก-ฺเ-ๅ็-๎]+)|(?<repetition>ๆ)|(?<number>[\d๐-๙]+([.,:]\d+)*)|(?<latin>[a-z]+)|(?<space>(?<=[ก-๎]) +(?=[ก-ไ]))|\S/giu;

/** Removes stretched letters (มากกก) and doubled marks. Three within a clause can be right: พ่อออก. */
function normalizeLine(line: string): string {
  return line
    .replace(/([ก-ฮะา])\1{2,}(?![ก-๎])|([ก-ฮะา])\2{3,}/g, '$1$2')
    .replace(/([ะ-ู็-์])\1+/g, '$1');
}

function splitLine(line: string, segmentThai: SegmentThai): string[] {
  return [...normalizeLine(line).matchAll(TOKEN_PATTERN)].flatMap(({ groups = {} }) => {
    if (groups.thai) return segmentThai(groups.thai);
    if (groups.repetition) return MarkerText.repetition;
    if (groups.latin) return MarkerText.rawText;
    if (groups.space) return SPACE_TOKEN;
    // 555 is laughter, and ends a phrase as punctuation and emoji do.
    const isNumber = groups.number !== undefined && !groups.number.startsWith('55');
    return isNumber ? MarkerText.number : MarkerText.boundary;
  });
}

export function getPriorFrequencies(words: readonly Word[]): Map<string, number> {
  return new Map(
    words.map((word) => [
      word.text,
      word.referenceFrequency + word.listedFrequency + MIN_WORD_FREQUENCY,
    ]),
  );
}

/** Segments `sampleLines` once to adapt the formal frequencies, which would read มา|นะ as มานะ. */
export function createTokenizer(
  words: readonly Word[],
  sampleLines: readonly string[],
): TokenizeLine {
  const corrections = readCorrections();
  const frequencies = getPriorFrequencies(words);
  for (const [misspelling, correction] of corrections) {
    if (correction.length > 0) {
      frequencies.set(misspelling, MISSPELLING_FREQUENCY);
    }
  }

  const segmentWithPriors = createSegmenter(frequencies);
  const counts = new Map<string, number>();
  for (const line of sampleLines) {
    splitLine(line, segmentWithPriors).forEach((token) => addCount(counts, token, 1));
  }
  const tokenCount = sumValues(counts.values());
  for (const [word, prior] of frequencies) {
    const corpusFrequency = (counts.get(word) ?? 0) / tokenCount;
    frequencies.set(word, CORPUS_WEIGHT * corpusFrequency + (1 - CORPUS_WEIGHT) * prior);
  }

  const segmentThai = createSegmenter(frequencies);
  return (line) =>
    splitLine(line, segmentThai)
      .map((token, index, tokens) => {
        const touchesUnknown = [tokens[index - 1], tokens[index + 1]].includes(UNKNOWN_TOKEN);
        const isRare = (frequencies.get(token) ?? 1) < MAX_FRAGMENT_FREQUENCY;
        return touchesUnknown && isRare ? UNKNOWN_TOKEN : token;
      })
      .flatMap((token) => corrections.get(token) ?? token);
}

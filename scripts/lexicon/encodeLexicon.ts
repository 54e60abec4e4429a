import { computeChecksum } from '../../src/engine/lexicon/checksum';
import {
  FORMAT_VERSION,
  HEADER_FIELD_COUNT,
  MAGIC_NUMBER,
  SECTION_NAMES,
  SECTION_TYPES,
  Slot,
  WORD_KINDS,
  type LexiconMetadata,
  type Sections,
} from '../../src/engine/lexicon/format';
import { buildIndexSections } from './indexSections';
import type { Bigram } from './languageModel';
import type { LexiconSource } from './lexiconSource';
import { buildRomanKeyRules } from './romanKeyRules';
import { encodeProbability, encodeText, listGroupStarts } from './sectionArrays';
import { buildSpellingSections } from './spellingSections';
import { getFirstLetterSymbol, getStyleCount, listTrieSymbols } from './symbols';
import { buildWordTrieSections } from './wordTrieSections';

/** The element size of the widest section type. */
const SECTION_ALIGNMENT = 8;

function groupBigrams(bigrams: readonly Bigram[], wordCount: number): Bigram[][] {
  const groups = Array.from({ length: wordCount }, (): Bigram[] => []);
  bigrams.forEach((bigram) => groups[bigram.previousId].push(bigram));
  return groups.map((group) => group.sort((first, second) => first.wordId - second.wordId));
}

function buildSections(source: LexiconSource): Sections {
  const { words, phonemes, languageModel } = source;
  const texts = words.map((word) => word.text);
  const glosses = words.map((word) => source.glosses.get(word.text) ?? '');
  const bigramGroups = groupBigrams(languageModel.bigrams, words.length);
  const bigrams = bigramGroups.flat();
  const trieSymbols = listTrieSymbols(phonemes);
  const metadata: LexiconMetadata = {
    romanKeyRules: buildRomanKeyRules(),
    styleCount: getStyleCount(phonemes),
    firstEnglishSymbol: getFirstLetterSymbol(trieSymbols, Slot.englishLetter),
  };
  return {
    metadata: encodeText(JSON.stringify(metadata)),
    wordKind: new Uint8Array(words.map((word) => WORD_KINDS.indexOf(word.kind))),
    wordIsProfane: new Uint8Array(texts.map((text) => Number(source.profaneWords.has(text)))),
    wordClass: new Uint8Array(words.map((word) => word.wordClass)),
    wordCost: new Int16Array(languageModel.frequencies.map(encodeProbability)),
    backoffCost: new Int16Array(languageModel.backoffWeights.map(encodeProbability)),
    standaloneCost: new Int16Array(source.standaloneRatios.map(encodeProbability)),
    classCost: new Int16Array(languageModel.classRatios.flat().map(encodeProbability)),
    textStart: listGroupStarts(texts),
    text: encodeText(texts.join('')),
    glossStart: listGroupStarts(glosses),
    gloss: encodeText(glosses.join('')),
    bigramStart: listGroupStarts(bigramGroups),
    bigramWord: new Uint32Array(bigrams.map((bigram) => bigram.wordId)),
    bigramCost: new Int16Array(bigrams.map((bigram) => encodeProbability(bigram.probability))),
    ...buildWordTrieSections(words, languageModel.frequencies, phonemes),
    ...buildSpellingSections(trieSymbols),
    ...buildIndexSections(words, source.profaneWords),
  };
}

/** The contents of lexicon.bin. */
export function encodeLexicon(source: LexiconSource): ArrayBuffer {
  const sections = buildSections(source);
  let byteLength = HEADER_FIELD_COUNT * Uint32Array.BYTES_PER_ELEMENT;
  const layout = SECTION_NAMES.map((name) => {
    const byteOffset = Math.ceil(byteLength / SECTION_ALIGNMENT) * SECTION_ALIGNMENT;
    byteLength = byteOffset + sections[name].byteLength;
    return { name, byteOffset, length: sections[name].length };
  });

  const buffer = new ArrayBuffer(byteLength);
  new Uint32Array(buffer, 0, HEADER_FIELD_COUNT).set([
    MAGIC_NUMBER,
    FORMAT_VERSION,
    byteLength,
    computeChecksum(sections),
    ...layout.flatMap(({ byteOffset, length }) => [byteOffset, length]),
  ]);
  for (const { name, byteOffset, length } of layout) {
    new SECTION_TYPES[name](buffer, byteOffset, length).set(sections[name]);
  }
  return buffer;
}

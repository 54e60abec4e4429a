import { memoize } from '../memoize';
import { computeChecksum } from './checksum';
import {
  FORMAT_VERSION,
  HEADER_FIELD_COUNT,
  MAGIC_NUMBER,
  SECTION_NAMES,
  SECTION_TABLE_INDEX,
  SECTION_TYPES,
  type LexiconMetadata,
  type Sections,
} from './format';
import { readString } from './strings';

/** Views of the mapped file. Writing to one crashes the process, since the mapping is read-only. */
export type Lexicon = Sections &
  LexiconMetadata &
  Readonly<{ getWordText(wordId: number): string }>;

function assertValid(condition: boolean, problem: string): void {
  if (!condition) {
    throw new Error(`Invalid lexicon file: ${problem}`);
  }
}

function readSections(buffer: ArrayBuffer, header: Uint32Array): Sections {
  const entries = SECTION_NAMES.map((name, index) => {
    const ArrayType = SECTION_TYPES[name];
    const byteOffset = header[SECTION_TABLE_INDEX + 2 * index];
    const length = header[SECTION_TABLE_INDEX + 2 * index + 1];
    const elementSize = ArrayType.BYTES_PER_ELEMENT;
    assertValid(
      byteOffset % elementSize === 0 && byteOffset + length * elementSize <= buffer.byteLength,
      `section ${name} (byteOffset ${byteOffset}, length ${length}) is misaligned or out of bounds`,
    );
    return [name, new ArrayType(buffer, byteOffset, length)];
  });
  return Object.fromEntries(entries) as Sections;
}

/** Validates `buffer` and reads it in place. */
export function readLexicon(buffer: ArrayBuffer): Lexicon {
  assertValid(
    buffer.byteLength >= HEADER_FIELD_COUNT * Uint32Array.BYTES_PER_ELEMENT,
    `byteLength ${buffer.byteLength} is shorter than the header`,
  );
  const header = new Uint32Array(buffer, 0, HEADER_FIELD_COUNT);
  const [magicNumber, version, byteLength, checksum] = header;
  assertValid(magicNumber === MAGIC_NUMBER, `unknown magic number ${magicNumber}`);
  assertValid(version === FORMAT_VERSION, `version must be ${FORMAT_VERSION}; received ${version}`);
  assertValid(
    byteLength === buffer.byteLength,
    `byteLength must be ${byteLength}; received ${buffer.byteLength}`,
  );
  const sections = readSections(buffer, header);
  assertValid(computeChecksum(sections) === checksum, `contents do not match checksum ${checksum}`);

  const metadata = JSON.parse(
    Reflect.apply(String.fromCharCode, null, sections.metadata),
  ) as LexiconMetadata;
  const getWordText = memoize((wordId: number) =>
    readString(sections.text, sections.textStart, wordId),
  );
  return { getWordText, ...metadata, ...sections };
}

import { buildLexicon } from '../../../test/support/lexicon';
import { FORMAT_VERSION, SECTION_TABLE_INDEX } from './format';
import { readLexicon } from './readLexicon';

const file = buildLexicon({ entries: [{ roman: 'kin', thai: 'กิน', frequency: 0.01 }] });

function replaceHeaderField(index: number, value: number) {
  const copy = file.slice(0);
  new DataView(copy).setUint32(index * Uint32Array.BYTES_PER_ELEMENT, value, true);
  return copy;
}

function overwriteSecondHalf() {
  return new Uint8Array(file.slice(0)).fill(0xa5, file.byteLength / 2).buffer;
}

function changeMetadataElement() {
  const copy = file.slice(0);
  readLexicon(copy).metadata[1]++;
  return copy;
}

test.each([
  ['empty', new ArrayBuffer(0), 'byteLength 0 is shorter than the header'],
  ['truncated', file.slice(0, -1), `byteLength must be ${file.byteLength}`],
  ['of another type', replaceHeaderField(0, 7), 'unknown magic number 7'],
  ['of a newer version', replaceHeaderField(1, FORMAT_VERSION + 1), 'version must be'],
  ['wrong in its section table', replaceHeaderField(SECTION_TABLE_INDEX + 1, 1e9), 'section'],
  ['wrong in one metadata element', changeMetadataElement(), 'contents do not match checksum'],
  ['overwritten', overwriteSecondHalf(), 'contents do not match checksum'],
])('a file that is %s is rejected', (_problem, buffer, message) => {
  expect(() => readLexicon(buffer)).toThrow(`Invalid lexicon file: ${message}`);
});

test('sections are views of the file, not copies', () => {
  expect(readLexicon(file).wordTrieBase.buffer).toBe(file);
});

import { readFileSync } from 'node:fs';

import { LEXICON_PATH } from '../paths';

/** The file that `npm run compile` wrote. */
export function readLexiconFile(): ArrayBuffer {
  return new Uint8Array(readFileSync(LEXICON_PATH)).buffer;
}

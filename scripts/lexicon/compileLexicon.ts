import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { LEXICON_PATH, ROOT_DIRECTORY } from '../paths';
import { encodeLexicon } from './encodeLexicon';
import { readLexiconSource } from './lexiconSource';

const INPUT_DIRECTORIES = ['data', 'scripts/data', 'scripts/lexicon', 'src/engine'];
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const DIGEST_PATH = path.join(BUILD_DIRECTORY, 'lexicon.sha256');

/** Covers the tables, the compiler and the lexicon itself, so a change to any of them recompiles. */
function computeDigest(): string {
  const inputPaths = INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const filePath of [...inputPaths.sort(), LEXICON_PATH]) {
    hash.update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

function isLexiconCurrent(): boolean {
  const hasOutputs = existsSync(LEXICON_PATH) && existsSync(DIGEST_PATH);
  return hasOutputs && readFileSync(DIGEST_PATH, 'utf8') === computeDigest();
}

/** Replaces lexicon.bin atomically, since a running dev server may be reading it. */
export function compileLexicon(): void {
  if (isLexiconCurrent()) {
    return;
  }
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  mkdirSync(path.dirname(LEXICON_PATH), { recursive: true });
  const temporaryPath = path.join(BUILD_DIRECTORY, `lexicon.${process.pid}.tmp`);
  writeFileSync(temporaryPath, new Uint8Array(encodeLexicon(readLexiconSource())));
  renameSync(temporaryPath, LEXICON_PATH);
  writeFileSync(DIGEST_PATH, computeDigest());
}

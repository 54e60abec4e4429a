import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { createFallbackLayout } from '../../src/keyboard/view/fallbackLayout';
import { ASSETS_DIRECTORY, KEYBOARD_SCRIPT_PATH, ROOT_DIRECTORY } from '../paths';

const FALLBACK_LAYOUT_PATH = path.join(ASSETS_DIRECTORY, 'fallbackLayout.json');

/** Writes the extension's script, and the layout that the extension shows if the script fails. */
export async function compileKeyboardScript(): Promise<void> {
  await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['src/keyboard/script/main.ts'],
    outfile: KEYBOARD_SCRIPT_PATH,
    bundle: true,
    format: 'iife',
    globalName: 'pimdaiKeyboard',
    platform: 'neutral',
    // The extension runs the script on the JavaScriptCore of its deployment target.
    target: 'ios16.4',
    // JavaScriptCore keeps the source in memory. Identifiers stay readable for profiling.
    minifySyntax: true,
    minifyWhitespace: true,
  });
  await writeFile(FALLBACK_LAYOUT_PATH, JSON.stringify(createFallbackLayout()));
}

import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'data');

/** Compiled resources of the keyboard extension. Git ignores them. */
export const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/keyboard/ios/Extension/assets');
export const LEXICON_PATH = path.join(ASSETS_DIRECTORY, 'lexicon.bin');
export const KEYBOARD_SCRIPT_PATH = path.join(ASSETS_DIRECTORY, 'keyboard.js');

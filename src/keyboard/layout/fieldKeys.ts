import type { KeyPage } from './keys';

const NUMERIC_KEYBOARD_TYPES: ReadonlySet<string> = new Set([
  'asciiCapableNumberPad',
  'decimalPad',
  'numberPad',
  'numbersAndPunctuation',
  'phonePad',
]);

const SHORTCUT_CHARACTERS: ReadonlyMap<string, string> = new Map([
  ['emailAddress', '@.'],
  ['URL', '/.'],
]);

/** The page that a field of `keyboardType` opens on, and that Space returns to. */
export function getHomePage(keyboardType: string): KeyPage {
  return NUMERIC_KEYBOARD_TYPES.has(keyboardType) ? 'numbers' : 'letters';
}

export function getShortcutCharacters(keyboardType: string): string {
  return SHORTCUT_CHARACTERS.get(keyboardType) ?? '';
}

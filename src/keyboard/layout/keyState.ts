import type { KeyPage } from './keys';

export type KeyState = Readonly<{
  page: KeyPage;
  /** `on` lasts for one character. */
  shift: 'off' | 'on' | 'locked';
  usesThaiDigits: boolean;
}>;

export const INITIAL_KEY_STATE: KeyState = { page: 'letters', shift: 'off', usesThaiDigits: false };

const THAI_DIGITS = '๐๑๒๓๔๕๖๗๘๙';

/** The text that the key for `character` shows and types in `state`. */
export function resolveCharacter(character: string, state: KeyState): string {
  if (state.usesThaiDigits && character >= '0' && character <= '9') {
    return THAI_DIGITS[Number(character)];
  }
  return state.shift === 'off' ? character : character.toUpperCase();
}

import type { InputTraits } from '../host';

export const DEFAULT_TRAITS: InputTraits = {
  keyboardType: 'default',
  returnKeyType: 'default',
  keyboardAppearance: 'default',
  textContentType: null,
  isSecureTextEntry: false,
};

const LATIN_KEYBOARD_TYPES = new Set([
  'URL',
  'asciiCapableNumberPad',
  'decimalPad',
  'emailAddress',
  'numberPad',
  'numbersAndPunctuation',
  'phonePad',
]);

const LATIN_CONTENT_TYPES = new Set([
  'cc-number',
  'email',
  'new-password',
  'one-time-code',
  'password',
  'tel',
  'url',
  'username',
]);

/** Such a field gets no conversion, so nothing typed in it is decoded, counted or learned. */
export function requiresPlainLatin(traits: InputTraits): boolean {
  return (
    traits.isSecureTextEntry ||
    LATIN_KEYBOARD_TYPES.has(traits.keyboardType) ||
    LATIN_CONTENT_TYPES.has(traits.textContentType?.toLowerCase() ?? '')
  );
}

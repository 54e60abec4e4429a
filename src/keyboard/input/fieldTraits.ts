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

/** Apple does not document the raw values of `UITextContentType`, so case and hyphens are ignored. */
const LATIN_CONTENT_TYPE_PATTERN =
  /password|one-?time-?code|username|email|^url$|^tel|^cc-?number$/i;

/** Such a field gets no conversion, so nothing typed in it is decoded, counted or learned. */
export function requiresPlainLatin(traits: InputTraits): boolean {
  return (
    traits.isSecureTextEntry ||
    LATIN_KEYBOARD_TYPES.has(traits.keyboardType) ||
    LATIN_CONTENT_TYPE_PATTERN.test(traits.textContentType ?? '')
  );
}

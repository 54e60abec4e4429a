import type { InputTraits } from '../../src/keyboard/host';

/** The kinds of text field that Try it can imitate. */
export const FIELD_TRAITS = {
  text: {},
  message: { returnKeyType: 'send' },
  search: { keyboardType: 'webSearch', returnKeyType: 'search' },
  email: { keyboardType: 'emailAddress' },
  url: { keyboardType: 'URL', returnKeyType: 'go' },
  number: { keyboardType: 'numberPad' },
  password: { textContentType: 'password', isSecureTextEntry: true },
  oneTimeCode: { textContentType: 'one-time-code' },
} as const satisfies Record<string, Partial<InputTraits>>;

export type FieldType = keyof typeof FIELD_TRAITS;

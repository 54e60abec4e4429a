import type { TextChange } from './commitChange';

/**
 * Words joined by digits or punctuation, each already committed. `google.` is converted like any
 * sentence, and only the following `com` shows that `typedText` should replace the conversion.
 */
export type Token = TextChange & Readonly<{ typedText: string }>;

/** Each matches text whose end is inside something that is never Thai. */
const LATIN_TOKEN_PATTERNS = {
  contraction: /[a-z]['’][a-z]*$/,
  mentionOrEmail: /@[\w.+-]*$/,
  identifier: /[a-z\d]_[\w.-]*$/,
  urlPrefix: /(\bwww\.|:\/\/)[!-~]*$/,
  urlPath: /[a-z\d]\.[a-z]{2,}\/[!-~]*$/,
  domainOrFileName:
    /[a-z\d]\.(com?|net|org|edu|gov|info|io|app|dev|tv|th|uk|jp|pdf|jpe?g|png|docx?|xlsx?|zip|txt)([.:?#][!-~]*)?$/,
};
const PATTERN_LIST = Object.values(LATIN_TOKEN_PATTERNS);
const TOKEN_END_PATTERN = /[!-~’]/;
const TOKEN_JOINER_PATTERN = /^[\d.:/+-]$/;

export function endsInLatinToken(text: string): boolean {
  if (!TOKEN_END_PATTERN.test(text.slice(-1))) {
    return false;
  }
  const lastWord = text.slice(text.lastIndexOf(' ') + 1).toLowerCase();
  return PATTERN_LIST.some((pattern) => pattern.test(lastWord));
}

/** True when `buffer` shows that `token` is Latin text, as `com` does after `google.`. */
export function completesLatinToken(token: Token | null, buffer: string): boolean {
  return token !== null && endsInLatinToken(token.typedText + buffer);
}

/** Adds a committed `buffer` and the `character` after it. Null when that ends the token. */
export function extendToken(
  token: Token | null,
  buffer: string,
  change: TextChange,
  character: string,
): Token | null {
  if (!TOKEN_JOINER_PATTERN.test(character)) {
    return null;
  }
  const start = token ?? { ...change, typedText: '', insertedText: '', wordCount: 0 };
  return {
    typedText: start.typedText + buffer + character,
    deletedText: start.deletedText,
    insertedText: start.insertedText + change.insertedText + character,
    wordCount: start.wordCount + change.wordCount,
  };
}

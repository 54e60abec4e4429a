const OPEN_SINGLE_QUOTE_PATTERN = /(^|[\s([{"“])['‘][^'’]*$/;

export function isApostrophe(character: string): boolean {
  return character === "'" || character === '’';
}

/** True when `character`, typed after `leftText`, ends a quotation. */
export function isClosingQuote(leftText: string, character: string): boolean {
  if (character === '"') {
    const quoteCount = leftText.split('"').length - 1;
    return quoteCount % 2 === 1;
  }
  return isApostrophe(character) && OPEN_SINGLE_QUOTE_PATTERN.test(leftText);
}

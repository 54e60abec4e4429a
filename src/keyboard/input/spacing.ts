import { joinSegments } from '../../engine/segments';
import type { Segment, TextKind } from '../../engine/types';
import { isClosingQuote } from './quotes';
import type { InputState } from './state';

/** Thai letters and marks, without the baht sign and the digits. */
const THAI_LETTER_PATTERN = /^[\u0E01-\u0E3A\u0E40-\u0E4E]$/;
const LATIN_LETTER_PATTERN = /^[A-Za-z]$/;

/** Starts a number, mention, quotation, aside or emoticon, or is an operator between words. */
const SPACED_SYMBOL_PATTERN = /^[\d๐-๙฿$€£¥@#'"([{<:;^*&+=-]$/;

export function isLatinLetter(character: string): boolean {
  return LATIN_LETTER_PATTERN.test(character);
}

/** The space, if any, between `leftText` and a word of `kind`. Latin letters continue a word. */
export function getSeparator(leftText: string, kind: TextKind, autoSpace: boolean): string {
  const lastCharacter = leftText.slice(-1);
  const followsThai = THAI_LETTER_PATTERN.test(lastCharacter);
  const needsSpace =
    kind === 'thai' ? isLatinLetter(lastCharacter) || (autoSpace && followsThai) : followsThai;
  return needsSpace ? ' ' : '';
}

/** True when `character` needs the space that was omitted after the last finished word. */
export function needsSpaceBefore(state: InputState, leftText: string, character: string): boolean {
  if (state.kind !== 'idle') {
    return false;
  }
  if (isLatinLetter(character)) {
    return state.unspacedWordKind === 'latin';
  }
  return (
    state.unspacedWordKind === 'thai' &&
    SPACED_SYMBOL_PATTERN.test(character) &&
    !isClosingQuote(leftText, character)
  );
}

/** The text of `segments` as it is inserted after `leftText`. */
export function formatSegments(
  leftText: string,
  segments: readonly Segment[],
  autoSpace: boolean,
): string {
  if (segments.length === 0) {
    return '';
  }
  return getSeparator(leftText, segments[0].kind, autoSpace) + joinSegments(segments, autoSpace);
}

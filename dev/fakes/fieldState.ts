import type { InputTraits } from '../../src/keyboard/host';
import { DEFAULT_TRAITS } from '../../src/keyboard/input/fieldTraits';

/**
 * The field's text is the four parts in order. The caret follows `markedText`, and at most one of
 * `markedText` and `selectedText` is not empty.
 */
export type FieldState = Readonly<{
  textBefore: string;
  markedText: string;
  selectedText: string;
  textAfter: string;
  traits: InputTraits;
  /** Increases each time that another field takes the focus. */
  documentNumber: number;
}>;

export const EMPTY_FIELD_STATE: FieldState = {
  textBefore: '',
  markedText: '',
  selectedText: '',
  textAfter: '',
  traits: DEFAULT_TRAITS,
  documentNumber: 0,
};

export function getFieldText(state: FieldState): string {
  return state.textBefore + state.markedText + state.selectedText + state.textAfter;
}

/** The parts of `text` with nothing marked. `start` and `end` are UTF-16 offsets. */
export function splitAtSelection(text: string, start: number, end: number): Partial<FieldState> {
  return {
    textBefore: text.slice(0, start),
    markedText: '',
    selectedText: text.slice(start, end),
    textAfter: text.slice(end),
  };
}

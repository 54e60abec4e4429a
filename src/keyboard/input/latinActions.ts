import type { TextField } from '../document/textField';
import { getSeparator, isLatinLetter, needsSpaceBefore } from './spacing';
import type { InputState } from './state';
import type { InputAction } from './types';

function getEnglishSeparator(state: InputState, leftText: string, character: string): string {
  if (needsSpaceBefore(state, leftText, character)) {
    return ' ';
  }
  return isLatinLetter(character) ? getSeparator(leftText, 'english', false) : '';
}

/** Types without conversion. Only English mode inserts spaces; an address or password gets none. */
export function applyLatinAction(
  field: TextField,
  state: InputState,
  action: InputAction,
  isEnglishMode: boolean,
): void {
  switch (action.kind) {
    case 'typeCharacter': {
      const { character } = action;
      const separator = isEnglishMode
        ? getEnglishSeparator(state, field.getLeftText(), character)
        : '';
      field.commitText(separator + character);
      break;
    }
    case 'pressSpace':
      field.commitText(' ');
      break;
    case 'pressReturn':
      field.commitText('\n');
      break;
    case 'pressBackspace':
      field.deleteBackward();
      break;
  }
}

import type { TextField } from '../document/textField';
import { getSeparator, isLatinLetter } from './spacing';
import type { InputAction } from './types';

/** Types without conversion. With `separatesScripts`, a letter after Thai text gets a space first. */
export function applyLatinAction(
  field: TextField,
  action: InputAction,
  separatesScripts: boolean,
): void {
  switch (action.kind) {
    case 'typeCharacter': {
      const mayStartWord = separatesScripts && isLatinLetter(action.character);
      const separator = mayStartWord ? getSeparator(field.getLeftText(), 'english', false) : '';
      field.commitText(separator + action.character);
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

import type { StoreApi } from 'zustand/vanilla';

import type { TextDocumentProxy } from '../../src/keyboard/host';
import type { StartTimer } from './fakeTimers';
import { getDeletionLength, type FieldBehaviour } from './fieldBehaviour';
import { getFieldText, splitAtSelection, type FieldState } from './fieldState';

type FieldEdits = Pick<
  TextDocumentProxy,
  'insertText' | 'deleteBackward' | 'setMarkedText' | 'unmarkText' | 'adjustTextPosition'
>;

/** The proxy's mutating calls, with the defect of `behaviour`. `onEdit` follows each call. */
export function createFieldEdits(
  store: StoreApi<FieldState>,
  behaviour: FieldBehaviour,
  startTimer: StartTimer,
  onEdit: () => void,
): FieldEdits {
  const { defect } = behaviour;
  /** The marked text that the previous call cleared. */
  let clearedText = '';
  let isMarkNew = false;

  function applyEdit(change: Partial<FieldState>): void {
    clearedText = '';
    store.setState(change);
    onEdit();
  }

  function moveCaret(offset: number): void {
    applyEdit(splitAtSelection(getFieldText(store.getState()), offset, offset));
  }

  function insertText(text: string): void {
    const { textBefore, markedText } = store.getState();
    const keptText = defect === 'insertKeepsMarkedText' ? markedText : '';
    applyEdit({ textBefore: textBefore + keptText + text, markedText: '', selectedText: '' });
  }

  function deleteBackward(): void {
    const { textBefore, markedText, selectedText } = store.getState();
    if (selectedText !== '' || markedText !== '') {
      applyEdit({ markedText: markedText.slice(0, -1), selectedText: '' });
      return;
    }
    const keptLength = textBefore.length - getDeletionLength(textBefore, behaviour);
    applyEdit({ textBefore: textBefore.slice(0, keptLength) });
  }

  function setMarkedText(text: string): void {
    const { markedText } = store.getState();
    if (defect === 'emptyMarkResetsCaret' && text === '' && markedText === '') {
      moveCaret(0);
      return;
    }
    applyEdit({ markedText: text, selectedText: '' });
    if (defect === 'unmarkRestoresClearedText' && text === '') {
      clearedText = markedText;
    }
    if (defect === 'unmarkDiscardsNewText') {
      isMarkNew = true;
      startTimer(0, () => {
        isMarkNew = false;
      });
    }
  }

  function unmarkText(): void {
    const { textBefore, markedText } = store.getState();
    const keptText = isMarkNew ? '' : clearedText + markedText;
    applyEdit({ textBefore: textBefore + keptText, markedText: '' });
  }

  function adjustTextPosition(offset: number): void {
    const { textBefore, markedText } = store.getState();
    moveCaret(Math.max(0, textBefore.length + markedText.length + offset));
  }

  return { insertText, deleteBackward, setMarkedText, unmarkText, adjustTextPosition };
}

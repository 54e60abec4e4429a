import type { TextDocumentProxy } from '../host';
import { readContext } from './contextMonitor';

/** In UTF-16 code units: a Thai consonant with a vowel mark, a tone mark and sara am. */
const MAX_DELETION_LENGTH = 4;

/** How much of the end of `previous` is gone, or 0. A truncated context may grow at its start. */
function getDeletedLength(previous: string, current: string): number {
  if (current === previous) {
    return 0;
  }
  for (let length = 1; length <= Math.min(MAX_DELETION_LENGTH, previous.length); length++) {
    if (current.endsWith(previous.slice(0, -length))) {
      return length;
    }
  }
  return 0;
}

/**
 * Deletes `text` before the caret. The host decides how much one `deleteBackward` removes, so the
 * context is read after each call. On a mismatch, reinserts what was removed and returns false.
 */
export function deleteVerifiedText(proxy: TextDocumentProxy, text: string): boolean {
  let context = readContext(proxy);
  let deletedText = '';
  while (deletedText !== text) {
    const isRestVisible = (context + deletedText).endsWith(text) && text.endsWith(deletedText);
    if (!isRestVisible) {
      break;
    }
    proxy.deleteBackward();
    const previousContext = context;
    context = readContext(proxy);
    const deletedLength = getDeletedLength(previousContext, context);
    if (deletedLength === 0) {
      break;
    }
    deletedText = previousContext.slice(-deletedLength) + deletedText;
  }
  if (deletedText !== text && deletedText !== '') {
    proxy.insertText(deletedText);
  }
  return deletedText === text;
}

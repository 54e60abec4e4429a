import type { TextDocumentProxy } from '../host';
import { readContext } from './contextMonitor';
import type { EditQueue } from './editQueue';

/** Lets a field without context finish clearing its marked text before the insertion. */
const INSERT_DELAY_MS = 10;

type MarkedTextCommit = Readonly<{
  markedText: string;
  finalText: string;
  /** The text that the keyboard believes precedes the marked text. */
  leftText: string;
  /** The context that the field reported before the text was marked. */
  baseContext: string;
  isTrusted: boolean;
}>;

/** A truncated context can also be unchanged because the final text repeats its end. */
function wasCommitDiscarded(context: string, commit: MarkedTextCommit): boolean {
  const { finalText, leftText, baseContext } = commit;
  const mayStartAfterSpace = finalText.includes(' ') && !context.includes(' ');
  const mayBeTruncated = leftText !== baseContext || mayStartAfterSpace;
  return context === baseContext && !(mayBeTruncated && (context + finalText).endsWith(context));
}

/**
 * Replaces the marked text with the final text. No sequence of proxy calls is known to work in
 * every host app, so this is the one function to change after a device test.
 */
export function commitMarkedText(
  proxy: TextDocumentProxy,
  queue: EditQueue,
  commit: MarkedTextCommit,
): void {
  const { markedText, finalText, baseContext, isTrusted } = commit;
  if (finalText === markedText) {
    queue.enqueue(() => proxy.unmarkText());
  } else if (finalText === '') {
    queue.enqueue(() => proxy.setMarkedText(''));
  } else if (baseContext === '') {
    queue.enqueue(() => proxy.setMarkedText(''));
    queue.enqueue(() => proxy.insertText(finalText), INSERT_DELAY_MS);
  } else {
    queue.enqueue(() => {
      proxy.setMarkedText(finalText);
      proxy.unmarkText();
      if (isTrusted && wasCommitDiscarded(readContext(proxy), commit)) {
        proxy.insertText(finalText);
      }
    });
  }
}

import type { KeyboardHost } from '../host';
import { commitMarkedText } from './commitSequence';
import { createContextMonitor, readContext } from './contextMonitor';
import { createEditQueue } from './editQueue';
import { getCaretOffset } from './graphemes';
import { deleteVerifiedText } from './verifiedDeletion';

/** In UTF-16 code units; several words more than the engine reads. */
const MAX_LEFT_TEXT_LENGTH = 120;

/** The host's text field, behind the workarounds that its proxy needs. */
export type TextField = Readonly<{
  /** The end of the text before the marked text, including edits that the host has not reported. */
  getLeftText(): string;
  /** An empty `text` removes the marked text. */
  markText(text: string): void;
  /** Inserts `text` in place of the marked text, if there is any. */
  commitText(text: string): void;
  /** Inserts `text` on a later run-loop iteration than the previous edit. */
  insertTextDeferred(text: string): void;
  deleteBackward(): void;
  /** True when the trusted context ends with `text`. Call it while nothing is marked. */
  canReplace(text: string): boolean;
  /** Removes the marked text and `text` before it. After a false result, `text` is still there. */
  deleteVerified(text: string): boolean;
  moveCaret(graphemeCount: number): void;
  /** Leaves the marked text in the field as ordinary text. */
  unmarkText(): void;
  /** `isCallback` is true when the host has called `textDidChange`. */
  wasChangedByHost(isCallback: boolean): boolean;
  /** Drops queued edits, unmarks, and accepts the field as it is now. */
  reset(): void;
  hasQueuedEdits(): boolean;
  flushQueuedEdits(): void;
}>;

/** `onDrain` is called when the last queued edit has been applied. */
export function createTextField(host: KeyboardHost, onDrain: () => void): TextField {
  const { proxy } = host;
  const monitor = createContextMonitor(proxy, host.clock);
  const queue = createEditQueue(host.extension.startTimer, monitor.runEdit, onDrain);
  let leftText: string | null = '';
  let markedText = '';
  let baseContext = '';

  function getLeftText(): string {
    return leftText ?? '';
  }

  function setLeftText(text: string): void {
    leftText = text.slice(-MAX_LEFT_TEXT_LENGTH);
    markedText = '';
  }

  function markText(text: string): void {
    if (text === markedText) {
      return;
    }
    const isFirstMark = markedText === '';
    markedText = text;
    queue.enqueue(() => {
      baseContext = isFirstMark ? readContext(proxy) : baseContext;
      proxy.setMarkedText(text);
    });
  }

  function commitText(finalText: string): void {
    const isTrusted = monitor.isTrusted();
    const commit = { markedText, finalText, leftText: getLeftText(), baseContext, isTrusted };
    setLeftText(commit.leftText + finalText);
    if (commit.markedText !== '') {
      commitMarkedText(proxy, queue, commit);
    } else if (finalText !== '') {
      queue.enqueue(() => proxy.insertText(finalText));
    }
  }

  function insertTextDeferred(text: string): void {
    setLeftText(getLeftText() + text);
    queue.enqueue(() => proxy.insertText(text), 0);
  }

  function readLeftText(): void {
    const context = monitor.isTrusted() ? readContext(proxy) : '';
    leftText = context === '' ? null : context.slice(-MAX_LEFT_TEXT_LENGTH);
  }

  function deleteBackward(): void {
    queue.enqueue(() => proxy.deleteBackward());
    // Hosts agree on what one call removes only when the last character is ASCII.
    if (!monitor.isTrusted() && /.[ -~]$/.test(getLeftText())) {
      setLeftText(getLeftText().slice(0, -1));
    } else {
      readLeftText();
    }
  }

  function deleteVerified(text: string): boolean {
    if (text === '' || !monitor.isTrusted()) {
      return text === '';
    }
    markText('');
    const isDeleted = monitor.runEdit(() => deleteVerifiedText(proxy, text));
    readLeftText();
    return isDeleted;
  }

  function moveCaret(graphemeCount: number): void {
    queue.enqueue(() => proxy.adjustTextPosition(getCaretOffset(proxy, graphemeCount)));
    readLeftText();
  }

  function wasChangedByHost(isCallback: boolean): boolean {
    return (
      (isCallback && !monitor.isOwnCallbackExpected()) ||
      monitor.hasDocumentChanged() ||
      (!queue.isWaiting() && monitor.hasContextChanged({ leftText, markedText }))
    );
  }

  function unmarkText(): void {
    commitText(markedText);
  }

  function reset(): void {
    queue.clear();
    unmarkText();
    monitor.reset();
    setLeftText(readContext(proxy));
  }

  return {
    getLeftText,
    markText,
    commitText,
    insertTextDeferred,
    deleteBackward,
    canReplace: (text) => monitor.isTrusted() && readContext(proxy).endsWith(text),
    deleteVerified,
    moveCaret,
    unmarkText,
    wasChangedByHost,
    reset,
    hasQueuedEdits: queue.isWaiting,
    flushQueuedEdits: queue.flush,
  };
}

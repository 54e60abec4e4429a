import type { Clock } from '../../storage/services';
import type { TextDocumentProxy } from '../host';

/**
 * How long after an edit a `textDidChange` may still be that edit's own. Shorter than a thumb's
 * move from a key to the host's Send button.
 */
const OWN_CALLBACK_TIMEOUT_MS = 150;

/** How long the context of a field that is not trusted may lag behind an edit. */
const LATE_CONTEXT_TIMEOUT_MS = 1000;

/** What the keyboard believes precedes the caret. `leftText` is a suffix, or null when unknown. */
type ExpectedText = Readonly<{ leftText: string | null; markedText: string }>;

/** Decides whether the field's context is trusted, and whether the host app changed the field. */
type ContextMonitor = Readonly<{
  /** Accepts the field as it is now. Trust survives only in the same identified document. */
  reset(): void;
  runEdit<Result>(edit: () => Result): Result;
  /** True once the context has updated synchronously for one of the keyboard's edits. */
  isTrusted(): boolean;
  isOwnCallbackExpected(): boolean;
  hasDocumentChanged(): boolean;
  hasContextChanged(expected: ExpectedText): boolean;
}>;

export function readContext(proxy: TextDocumentProxy): string {
  return proxy.getContextBeforeInput() ?? '';
}

/** Either text may be truncated at its start. Hosts report nothing after some whitespace. */
function isSameEnding(context: string, text: string): boolean {
  if (context === '') {
    return text.slice(-1).trim() === '';
  }
  return text !== '' && (context.endsWith(text) || text.endsWith(context));
}

function isContextExpected(context: string, { leftText, markedText }: ExpectedText): boolean {
  if (leftText === null) {
    // With nothing to compare, a composition continues and an idle keyboard adopts the context.
    return markedText !== '';
  }
  return isSameEnding(context, leftText + markedText) || isSameEnding(context, leftText);
}

export function createContextMonitor(proxy: TextDocumentProxy, clock: Clock): ContextMonitor {
  let documentId: string | null = null;
  let observedContext = '';
  let lastEditTimeMs = -Infinity;
  let isTrusted = false;

  function hasDocumentChanged(): boolean {
    return proxy.getDocumentIdentifier() !== documentId;
  }

  function reset(): void {
    isTrusted &&= documentId !== null && !hasDocumentChanged();
    documentId = proxy.getDocumentIdentifier();
    observedContext = readContext(proxy);
  }

  function runEdit<Result>(edit: () => Result): Result {
    const previousContext = readContext(proxy);
    const result = edit();
    observedContext = readContext(proxy);
    isTrusted ||= observedContext !== previousContext;
    lastEditTimeMs = clock.getTimeMs();
    return result;
  }

  function isLastEditWithin(durationMs: number): boolean {
    return Math.abs(clock.getTimeMs() - lastEditTimeMs) <= durationMs;
  }

  function hasContextChanged(expected: ExpectedText): boolean {
    if (!isTrusted && isLastEditWithin(LATE_CONTEXT_TIMEOUT_MS)) {
      return false;
    }
    const context = readContext(proxy);
    return context !== observedContext && !isContextExpected(context, expected);
  }

  return {
    reset,
    runEdit,
    isTrusted: () => isTrusted,
    isOwnCallbackExpected: () => isLastEditWithin(OWN_CALLBACK_TIMEOUT_MS),
    hasDocumentChanged,
    hasContextChanged,
  };
}

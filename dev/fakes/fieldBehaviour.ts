/** The ways in which host apps' text fields are reported to differ. */
export type FieldBehaviour = Readonly<{
  deletionUnit: 'codePoint' | 'grapheme';
  /** When the context reflects the keyboard's own edits. With `never`, only host edits refresh it. */
  contextUpdate: 'immediate' | 'late' | 'never';
  /** How far the context extends from the caret. */
  contextExtent: 'document' | 'line' | 'word' | 'none';
  contextIncludesMarkedText: boolean;
  /** Calls `textDidChange` shortly after the keyboard's own edits too. */
  reportsOwnEdits: boolean;
  hasDocumentIdentifier: boolean;
  defect:
    | 'none'
    /** `insertText` keeps the marked text instead of replacing it (some Flutter apps). */
    | 'insertKeepsMarkedText'
    /** An empty mark while nothing is marked moves the caret to offset 0 (Flutter). */
    | 'emptyMarkResetsCaret'
    /** `unmarkText` directly after an empty mark restores the cleared text (Slack). */
    | 'unmarkRestoresClearedText'
    /** `unmarkText` discards text that was marked in the same run-loop iteration (iOS 17). */
    | 'unmarkDiscardsNewText';
}>;

export const DEFAULT_FIELD_BEHAVIOUR: FieldBehaviour = {
  deletionUnit: 'codePoint',
  contextUpdate: 'immediate',
  contextExtent: 'document',
  contextIncludesMarkedText: true,
  reportsOwnEdits: false,
  hasDocumentIdentifier: true,
  defect: 'none',
};

/** iOS reports a few sentences at most. In UTF-16 code units. */
const MAX_CONTEXT_LENGTH = 300;
const MAX_GRAPHEME_LENGTH = 8;
const LAST_UNIT_PATTERNS = {
  codePoint: /[^]$/u,
  grapheme: /[^][\u0E31\u0E33-\u0E3A\u0E47-\u0E4E]*$/u,
};

/** The number of UTF-16 code units that one `deleteBackward` removes from `text`. */
export function getDeletionLength(text: string, behaviour: FieldBehaviour): number {
  const pattern = LAST_UNIT_PATTERNS[behaviour.deletionUnit];
  return pattern.exec(text.slice(-MAX_GRAPHEME_LENGTH))?.[0].length ?? 0;
}

/** The part of the text before the caret that the host reports. */
export function truncateContext(text: string, behaviour: FieldBehaviour): string {
  const context = text.slice(-MAX_CONTEXT_LENGTH);
  switch (behaviour.contextExtent) {
    case 'document':
      return context;
    case 'line':
      return context.slice(context.lastIndexOf('\n') + 1);
    case 'word':
      return context.slice(Math.max(context.lastIndexOf('\n'), context.lastIndexOf(' ')) + 1);
    case 'none':
      return '';
  }
}

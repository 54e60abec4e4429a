import type { Clock, FileStore, Keychain } from '../storage/services';
import type { ViewUpdate } from './view/viewModel';

/** The focused field's `UITextInputTraits`, as the names of the UIKit constants. */
export type InputTraits = Readonly<{
  /** A `UIKeyboardType` case, such as `default`, `emailAddress`, `URL` or `numberPad`. */
  keyboardType: string;
  /** A `UIReturnKeyType` case, such as `default`, `send` or `search`. */
  returnKeyType: string;
  /** A `UIKeyboardAppearance` case: `default`, `light` or `dark`. */
  keyboardAppearance: string;
  /** The raw `UITextContentType`, such as `username`, `password` or `one-time-code`. */
  textContentType: string | null;
  isSecureTextEntry: boolean;
}>;

/** The host app's text field. Every call is synchronous, but its effect may be reported late. */
export type TextDocumentProxy = Readonly<{
  insertText(text: string): void;
  deleteBackward(): void;
  /** Replaces the marked text, or the selection, and puts the caret at the end of `text`. */
  setMarkedText(text: string): void;
  unmarkText(): void;
  /** May be null, truncated or stale, and may or may not include the marked text. */
  getContextBeforeInput(): string | null;
  getContextAfterInput(): string | null;
  /** `offset` is in UTF-16 code units. */
  adjustTextPosition(offset: number): void;
  getDocumentIdentifier(): string | null;
  getInputTraits(): InputTraits;
}>;

export type CancelTimer = () => void;

export type ExtensionServices = Readonly<{
  renderView(update: ViewUpdate): void;
  playHaptic(): void;
  openUrl(url: string, onComplete: (didOpen: boolean) => void): void;
  hasFullAccess(): boolean;
  dismissKeyboard(): void;
  /** A delay of 0 runs `callback` on the next run-loop iteration. */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
  createUuid(): string;
}>;

/** Everything that the keyboard needs from the process that runs it. */
export type KeyboardHost = Readonly<{
  proxy: TextDocumentProxy;
  extension: ExtensionServices;
  /** Readable always; writable only with full access. */
  groupFiles: FileStore;
  privateFiles: FileStore;
  keychain: Keychain;
  clock: Clock;
  /** The read-only lexicon file. Throws when it cannot be mapped. */
  loadLexicon(): ArrayBuffer;
}>;

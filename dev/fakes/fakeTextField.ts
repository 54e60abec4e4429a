import { createStore, type StoreApi } from 'zustand/vanilla';

import type { InputTraits, TextDocumentProxy } from '../../src/keyboard/host';
import { DEFAULT_TRAITS } from '../../src/keyboard/input/fieldTraits';
import { createEmitter } from './emitter';
import type { StartTimer } from './fakeTimers';
import { DEFAULT_FIELD_BEHAVIOUR, truncateContext, type FieldBehaviour } from './fieldBehaviour';
import { createFieldEdits } from './fieldEdits';
import { EMPTY_FIELD_STATE, getFieldText, splitAtSelection, type FieldState } from './fieldState';

/** The round trip to the host process, after which a late context or callback arrives. */
const HOST_LATENCY_MS = 20;

/** A host app's text field. `proxy` is the keyboard's side; the other calls are the host's. */
export type FakeTextField = Readonly<{
  store: StoreApi<FieldState>;
  proxy: TextDocumentProxy;
  /** Includes the marked text. */
  getText(): string;
  /** Replaces all text, as a Send or Clear button does, and puts the caret at its end. */
  setText(text: string): void;
  /** Offsets are in UTF-16 code units. Marked text becomes ordinary text. */
  setSelection(start: number, end?: number): void;
  /** Moves the focus to another, empty field. */
  focusNewField(traits?: Partial<InputTraits>): void;
  /** `listener` stands for `textDidChange`. Returns the function that unsubscribes. */
  subscribeToTextChanges(listener: () => void): () => void;
}>;

export function createFakeTextField(
  startTimer: StartTimer,
  behaviourOverrides: Partial<FieldBehaviour> = {},
): FakeTextField {
  const behaviour = { ...DEFAULT_FIELD_BEHAVIOUR, ...behaviourOverrides };
  const store = createStore<FieldState>(() => EMPTY_FIELD_STATE);
  const textChanges = createEmitter();
  let staleState = store.getState();

  function refreshContext(): void {
    staleState = store.getState();
  }

  function handleKeyboardEdit(): void {
    if (behaviour.contextUpdate === 'late') {
      startTimer(HOST_LATENCY_MS, refreshContext);
    }
    if (behaviour.reportsOwnEdits) {
      startTimer(HOST_LATENCY_MS, textChanges.emit);
    }
  }

  function applyHostEdit(change: Partial<FieldState>): void {
    store.setState(change);
    refreshContext();
    textChanges.emit();
  }

  function getReportedState(): FieldState {
    return behaviour.contextUpdate === 'immediate' ? store.getState() : staleState;
  }

  function getContextBeforeInput(): string | null {
    const { textBefore, markedText } = getReportedState();
    const text = behaviour.contextIncludesMarkedText ? textBefore + markedText : textBefore;
    return truncateContext(text, behaviour) || null;
  }

  const proxy: TextDocumentProxy = {
    ...createFieldEdits(store, behaviour, startTimer, handleKeyboardEdit),
    getContextBeforeInput,
    getContextAfterInput: () =>
      behaviour.contextExtent === 'none' ? null : getReportedState().textAfter || null,
    getDocumentIdentifier: () =>
      behaviour.hasDocumentIdentifier ? `document-${store.getState().documentNumber}` : null,
    getInputTraits: () => store.getState().traits,
  };

  return {
    store,
    proxy,
    getText: () => getFieldText(store.getState()),
    setText: (text) => applyHostEdit(splitAtSelection(text, text.length, text.length)),
    setSelection: (start, end = start) =>
      applyHostEdit(splitAtSelection(getFieldText(store.getState()), start, end)),
    focusNewField: (traits = {}) =>
      applyHostEdit({
        ...EMPTY_FIELD_STATE,
        traits: { ...DEFAULT_TRAITS, ...traits },
        documentNumber: store.getState().documentNumber + 1,
      }),
    subscribeToTextChanges: textChanges.subscribe,
  };
}

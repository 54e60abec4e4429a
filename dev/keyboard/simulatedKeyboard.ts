import { createStore, type StoreApi } from 'zustand/vanilla';

import { createKeyboard } from '../../src/keyboard/createKeyboard';
import type { KeyboardEnvironment, KeyboardEvent } from '../../src/keyboard/events';
import type { KeyboardHost } from '../../src/keyboard/host';
import type { KeyboardViewModel } from '../../src/keyboard/view/viewModel';
import type { FakeTextField } from '../fakes/fakeTextField';
import { applyViewUpdate } from './touchDriver';

type SimulatedKeyboardState = Readonly<{
  isFieldFocused: boolean;
  /** Null while the keyboard is hidden. */
  viewModel: KeyboardViewModel | null;
}>;

/** The part of iOS that runs the extension and shows it while a field has the focus. */
export type SimulatedKeyboard = Readonly<{
  store: StoreApi<SimulatedKeyboardState>;
  field: FakeTextField;
  handleEvent(event: KeyboardEvent): void;
  setFieldFocused(isFieldFocused: boolean): void;
  /** Null keeps the keyboard hidden. */
  setEnvironment(environment: KeyboardEnvironment | null): void;
  /** Ends the extension's process, runs `changeDevice`, and starts a process that reads the result. */
  restartKeyboard(changeDevice?: () => void): void;
}>;

/** Replaces the `renderView` and `dismissKeyboard` of `host`, whose proxy belongs to `field`. */
export function createSimulatedKeyboard(
  host: KeyboardHost,
  field: FakeTextField,
): SimulatedKeyboard {
  const store = createStore<SimulatedKeyboardState>(() => ({
    isFieldFocused: false,
    viewModel: null,
  }));
  const simulatedHost: KeyboardHost = {
    ...host,
    extension: {
      ...host.extension,
      renderView: (update) =>
        store.setState(({ viewModel }) => ({ viewModel: applyViewUpdate(viewModel, update) })),
      dismissKeyboard: () => setFieldFocused(false),
    },
  };
  let keyboard = createKeyboard(simulatedHost);
  let environment: KeyboardEnvironment | null = null;

  function hideKeyboard(): void {
    if (store.getState().viewModel !== null) {
      keyboard.handleEvent({ kind: 'disappear' });
      store.setState({ viewModel: null });
    }
  }

  function updateVisibility(): void {
    const { isFieldFocused, viewModel } = store.getState();
    if (isFieldFocused && environment !== null) {
      keyboard.handleEvent({
        kind: viewModel === null ? 'appear' : 'environmentChange',
        environment,
      });
    } else {
      hideKeyboard();
    }
  }

  function setFieldFocused(isFieldFocused: boolean): void {
    store.setState({ isFieldFocused });
    updateVisibility();
  }

  function handleEvent(event: KeyboardEvent): void {
    if (store.getState().viewModel !== null) {
      keyboard.handleEvent(event);
    }
  }

  field.subscribeToTextChanges(() => handleEvent({ kind: 'textChange' }));

  return {
    store,
    field,
    handleEvent,
    setFieldFocused,
    setEnvironment: (newEnvironment) => {
      environment = newEnvironment;
      updateVisibility();
    },
    restartKeyboard: (changeDevice) => {
      hideKeyboard();
      changeDevice?.();
      keyboard = createKeyboard(simulatedHost);
      updateVisibility();
    },
  };
}

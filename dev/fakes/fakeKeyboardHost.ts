import type { ExtensionServices, KeyboardHost } from '../../src/keyboard/host';
import type { FakeDevice } from './fakeDevice';
import type { FakeTextField } from './fakeTextField';
import type { StartTimer } from './fakeTimers';
import { createFakeUuid } from './fakeUuid';

export type FakeKeyboardHostOptions = Readonly<{
  device: FakeDevice;
  field: FakeTextField;
  lexicon: ArrayBuffer;
  startTimer: StartTimer;
  onRender?: ExtensionServices['renderView'];
  onHaptic?: () => void;
  onOpenUrl?: (url: string) => void;
  onDismiss?: () => void;
}>;

/**
 * The extension's sandbox on `device`. Without full access, as on iOS, app-group writes and
 * keychain calls throw, haptics do nothing, and no URL opens.
 */
export function createFakeKeyboardHost(options: FakeKeyboardHostOptions): KeyboardHost {
  const { device, field, lexicon, startTimer } = options;

  function hasFullAccess(): boolean {
    return device.system.getState().hasFullAccess;
  }

  function requireFullAccess<Arguments extends unknown[], Result>(
    operation: (...parameters: Arguments) => Result,
  ): (...parameters: Arguments) => Result {
    return (...parameters) => {
      if (!hasFullAccess()) {
        throw new Error(`${operation.name} is not permitted: hasFullAccess is false`);
      }
      return operation(...parameters);
    };
  }

  function playHaptic(): void {
    if (hasFullAccess()) {
      options.onHaptic?.();
    }
  }

  function openUrl(url: string, onComplete: (didOpen: boolean) => void): void {
    const didOpen = hasFullAccess();
    startTimer(0, () => {
      if (didOpen) {
        options.onOpenUrl?.(url);
      }
      onComplete(didOpen);
    });
  }

  function loadLexicon(): ArrayBuffer {
    if (!device.system.getState().isLexiconAvailable) {
      throw new Error('Cannot map the lexicon: isLexiconAvailable is false');
    }
    return lexicon;
  }

  return {
    proxy: field.proxy,
    extension: {
      renderView: (update) => options.onRender?.(update),
      playHaptic,
      openUrl,
      hasFullAccess,
      dismissKeyboard: () => options.onDismiss?.(),
      startTimer,
      createUuid: createFakeUuid,
    },
    groupFiles: {
      readFile: device.groupFiles.readFile,
      writeFile: requireFullAccess(device.groupFiles.writeFile),
    },
    privateFiles: device.privateFiles,
    keychain: {
      readItem: requireFullAccess(device.keychain.readItem),
      writeItem: requireFullAccess(device.keychain.writeItem),
    },
    clock: device.clock,
    loadLexicon,
  };
}

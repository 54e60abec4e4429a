import type { FileStore } from '../../storage/services';
import type { ExtensionServices, InputTraits, KeyboardHost, TextDocumentProxy } from '../host';
import { createCallbackRegistry } from './callbackRegistry';
import type { HostFunctions, ScriptFunctions } from './protocol';
import { createGroupFileStore, createKeychain } from './storageFunctions';

type Bridge = Readonly<{ host: KeyboardHost }> & Omit<ScriptFunctions, 'handleEvent'>;

function parseInputTraits(traitsJson: string): InputTraits {
  // Swift's encoder omits a nil field.
  return { textContentType: null, ...JSON.parse(traitsJson) };
}

function createProxy(functions: HostFunctions): TextDocumentProxy {
  return {
    insertText: functions.insertText,
    deleteBackward: functions.deleteBackward,
    setMarkedText: functions.setMarkedText,
    unmarkText: functions.unmarkText,
    getContextBeforeInput: functions.getContextBeforeInput,
    getContextAfterInput: functions.getContextAfterInput,
    adjustTextPosition: functions.adjustTextPosition,
    getDocumentIdentifier: functions.getDocumentIdentifier,
    getInputTraits: () => parseInputTraits(functions.getInputTraits()),
  };
}

function createPrivateFileStore(functions: HostFunctions): FileStore {
  return {
    readFile: functions.readPrivateFile,
    writeFile: (fileName, contents, { excludeFromBackup }) =>
      functions.writePrivateFile(fileName, contents, excludeFromBackup),
  };
}

/** Presents Swift's flat `functions` as the `KeyboardHost` that the keyboard is written against. */
export function createBridge(functions: HostFunctions): Bridge {
  const timers = createCallbackRegistry<void>();
  const openUrlRequests = createCallbackRegistry<boolean>();

  const extension: ExtensionServices = {
    renderView: (update) => functions.renderView(JSON.stringify(update)),
    playHaptic: functions.playHaptic,
    openUrl: (url, onComplete) => functions.openUrl(openUrlRequests.addCallback(onComplete), url),
    hasFullAccess: functions.hasFullAccess,
    dismissKeyboard: functions.dismissKeyboard,
    startTimer(delayMs, callback) {
      const timerId = timers.addCallback(callback);
      functions.startTimer(timerId, delayMs);
      return () => {
        timers.removeCallback(timerId);
        functions.cancelTimer(timerId);
      };
    },
    createUuid: functions.createUuid,
  };

  return {
    host: {
      proxy: createProxy(functions),
      extension,
      groupFiles: createGroupFileStore(functions),
      privateFiles: createPrivateFileStore(functions),
      keychain: createKeychain(functions),
      clock: { getTimeMs: functions.getTimeMs },
      loadLexicon: functions.loadLexicon,
    },
    handleTimer: (timerId) => timers.runCallback(timerId),
    handleOpenUrlResult: openUrlRequests.runCallback,
  };
}

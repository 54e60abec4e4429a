import type { KeyboardEvent } from '../../src/keyboard/events';
import type { CancelTimer, KeyboardHost } from '../../src/keyboard/host';
import type { KeyboardScript, ScriptFunctions } from '../../src/keyboard/script/protocol';
import type { ViewUpdate } from '../../src/keyboard/view/viewModel';

/**
 * Does what `createKeyboard(host)` does, but through the compiled `script` and the JSON that Swift
 * exchanges with it. Uses no Node API, so it also runs in the `jsc` shell.
 */
export function startScript(
  script: KeyboardScript,
  host: KeyboardHost,
): Readonly<{ handleEvent(event: KeyboardEvent): void }> {
  const { proxy, extension, groupFiles, privateFiles, keychain } = host;
  const timers = new Map<number, CancelTimer>();

  const scriptFunctions: ScriptFunctions = script.startKeyboard({
    ...proxy,
    getInputTraits: () => JSON.stringify(proxy.getInputTraits()),

    ...extension,
    renderView: (updateJson) => extension.renderView(JSON.parse(updateJson) as ViewUpdate),
    openUrl: (requestId, url) =>
      extension.openUrl(url, (didOpen) => scriptFunctions.handleOpenUrlResult(requestId, didOpen)),
    startTimer(timerId, delayMs) {
      const cancelTimer = extension.startTimer(delayMs, () => {
        timers.delete(timerId);
        scriptFunctions.handleTimer(timerId);
      });
      timers.set(timerId, cancelTimer);
    },
    cancelTimer(timerId) {
      timers.get(timerId)?.();
      timers.delete(timerId);
    },

    readGroupFile: (_appGroup, fileName) => groupFiles.readFile(fileName),
    writeGroupFile: (_appGroup, fileName, contents, excludeFromBackup) =>
      groupFiles.writeFile(fileName, contents, { excludeFromBackup }),
    readPrivateFile: privateFiles.readFile,
    writePrivateFile: (fileName, contents, excludeFromBackup) =>
      privateFiles.writeFile(fileName, contents, { excludeFromBackup }),
    readKeychainItem: (_appGroup, key) => keychain.readItem(key),
    writeKeychainItem: (_appGroup, key, value) => keychain.writeItem(key, value),
    getTimeMs: host.clock.getTimeMs,
    loadLexicon: host.loadLexicon,
  });

  return { handleEvent: (event) => scriptFunctions.handleEvent(JSON.stringify(event)) };
}

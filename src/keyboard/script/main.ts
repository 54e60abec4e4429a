/** The keyboard script's entry point. Its exports become the global `pimdaiKeyboard`. */
import { createKeyboard } from '../createKeyboard';
import type { KeyboardEvent } from '../events';
import { createBridge } from './bridge';
import type { HostFunctions, ScriptFunctions } from './protocol';

export function startKeyboard(functions: HostFunctions): ScriptFunctions {
  const { host, handleTimer, handleOpenUrlResult } = createBridge(functions);
  const keyboard = createKeyboard(host);

  return {
    handleEvent: (eventJson) => keyboard.handleEvent(JSON.parse(eventJson) as KeyboardEvent),
    handleTimer,
    handleOpenUrlResult,
  };
}

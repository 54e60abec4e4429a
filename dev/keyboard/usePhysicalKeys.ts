import { useEffect } from 'react';
import { Platform } from 'react-native';

import type { InputAction } from '../../src/keyboard/input/types';
import type { SimulatedKeyboard } from './simulatedKeyboard';

/** By `KeyboardEvent.key`. */
const NAMED_KEY_ACTIONS: Readonly<Record<string, InputAction | undefined>> = {
  ' ': { kind: 'pressSpace' },
  Enter: { kind: 'pressReturn' },
  ArrowLeft: { kind: 'moveCaret', characterCount: -1 },
  ArrowRight: { kind: 'moveCaret', characterCount: 1 },
};

function getKeyAction({ key, repeat, ctrlKey, metaKey }: KeyboardEvent): InputAction | null {
  if (ctrlKey || metaKey) {
    return null;
  }
  if (key === 'Backspace') {
    return { kind: 'pressBackspace', isRepeat: repeat };
  }
  return (
    NAMED_KEY_ACTIONS[key] ?? (key.length === 1 ? { kind: 'typeCharacter', character: key } : null)
  );
}

/** In a browser, sends the computer's keys to `keyboard` while the caller is mounted. */
export function usePhysicalKeys(keyboard: SimulatedKeyboard): void {
  useEffect(() => {
    if (Platform.OS !== 'web') {
      return undefined;
    }

    function handleKeyDown(event: KeyboardEvent): void {
      const action = getKeyAction(event);
      if (action !== null) {
        // Space and Enter would also press the button that was clicked last.
        event.preventDefault();
        event.stopPropagation();
        keyboard.handleEvent({ kind: 'performAction', action });
      }
    }

    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [keyboard]);
}

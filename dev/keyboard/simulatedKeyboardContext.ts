import { createContext, useContext } from 'react';

import type { SimulatedKeyboard } from './simulatedKeyboard';

export const SimulatedKeyboardContext = createContext<SimulatedKeyboard | null>(null);

export function useSimulatedKeyboard(): SimulatedKeyboard {
  const keyboard = useContext(SimulatedKeyboardContext);
  if (keyboard === null) {
    throw new Error('useSimulatedKeyboard must be called inside SimulatedKeyboardDock');
  }
  return keyboard;
}

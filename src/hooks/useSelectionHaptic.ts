import { selectionAsync } from 'expo-haptics';

import { useStores } from './useStores';

/** Returns a function that plays the selection haptic, unless the haptics setting is off. */
export function useSelectionHaptic(): () => void {
  const stores = useStores();
  return () => {
    if (stores.settings.getState().settings.haptics) {
      void selectionAsync();
    }
  };
}

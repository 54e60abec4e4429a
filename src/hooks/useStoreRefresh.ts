import { useCallback, useEffect, useRef } from 'react';

import { refreshStores } from '../stores/appStores';
import { useStores } from './useStores';

/** iOS updates its keyboard list late, and the keyboard saves only as it slides off screen. */
const FOLLOW_UP_DELAYS_MS = [1000, 2000];

/**
 * Returns a function that refreshes the stores now and again shortly afterwards, and calls it
 * whenever the app becomes active.
 */
export function useStoreRefresh(): () => void {
  const stores = useStores();
  const timers = useRef<ReturnType<typeof setTimeout>[]>([]);

  const startRefresh = useCallback(() => {
    timers.current.forEach(clearTimeout);
    timers.current = FOLLOW_UP_DELAYS_MS.map((delayMs) =>
      setTimeout(() => refreshStores(stores), delayMs),
    );
    void refreshStores(stores);
  }, [stores]);

  useEffect(() => {
    const unsubscribe = stores.services.lifecycle.subscribeToActivation(startRefresh);
    return () => {
      unsubscribe();
      timers.current.forEach(clearTimeout);
    };
  }, [stores, startRefresh]);

  return startRefresh;
}

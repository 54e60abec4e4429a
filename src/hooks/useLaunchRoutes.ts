import { useEffect, useState } from 'react';

import { readLaunchRoutes } from '../navigation/onboardingStorage';
import type { RouteName } from '../navigation/routes';
import { isUnlockUrl } from '../navigation/unlockUrl';
import { type AppStores, refreshStores } from '../stores/appStores';
import { useStores } from './useStores';

async function loadLaunchRoutes(stores: AppStores): Promise<RouteName[]> {
  const [routes, launchUrl] = await Promise.all([
    readLaunchRoutes(),
    stores.services.lifecycle.getLaunchUrl().catch(() => null),
    refreshStores(stores),
  ]);
  return launchUrl !== null && isUnlockUrl(launchUrl) ? [...routes, 'Unlock'] : routes;
}

/** The navigation stack to start with; null until it and the first screen's data are loaded. */
export function useLaunchRoutes(): RouteName[] | null {
  const stores = useStores();
  const [routes, setRoutes] = useState<RouteName[] | null>(null);
  useEffect(() => {
    void loadLaunchRoutes(stores).then(setRoutes);
  }, [stores]);
  return routes;
}

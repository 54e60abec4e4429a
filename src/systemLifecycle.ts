import { AppState, Linking } from 'react-native';

import type { Lifecycle } from './appServices';

export const systemLifecycle: Lifecycle = {
  async getLaunchUrl() {
    return (await Linking.getInitialURL()) ?? null;
  },
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  subscribeToActivation(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

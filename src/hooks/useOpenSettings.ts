import { Alert } from 'react-native';

import { useStores } from './useStores';
import { useStrings } from './useStrings';

/** Returns a function that opens the app's page in system Settings, or says how to get there. */
export function useOpenSettings(): () => void {
  const { keyboardStatus } = useStores().services;
  const strings = useStrings();
  return () => {
    keyboardStatus
      .openSystemSettings()
      .catch(() => Alert.alert(strings.setup.title, strings.setup.openSettingsFailed));
  };
}

import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import * as v from 'valibot';

import type { AppServices } from '../appServices';
import { createGroupFileStore, createKeychain } from '../keyboard/script/storageFunctions';
import { systemLifecycle } from '../systemLifecycle';
import { createNativeBilling } from './nativeBilling';
import { NATIVE_MODULE_NAME, type PimdaiNativeModule } from './nativeModule';
import { getSetupStatus } from './setupStatus';

const APP_CONFIG_SCHEMA = v.object({
  version: v.string(),
  extra: v.optional(v.object({ lastPaidBuildNumber: v.optional(v.string()) })),
});

export function createNativeServices(): AppServices {
  const nativeModule = requireNativeModule<PimdaiNativeModule>(NATIVE_MODULE_NAME);
  const appConfig = v.parse(APP_CONFIG_SCHEMA, Constants.expoConfig);

  return {
    groupFiles: createGroupFileStore(nativeModule),
    keychain: createKeychain(nativeModule),
    clock: { getTimeMs: Date.now },
    billing: createNativeBilling(nativeModule),
    keyboardStatus: {
      getSetupStatus: () => getSetupStatus(nativeModule),
      openSystemSettings: () => Linking.openSettings(),
    },
    lifecycle: systemLifecycle,
    appVersion: appConfig.version,
    lastPaidBuildNumber: appConfig.extra?.lastPaidBuildNumber ?? null,
  };
}

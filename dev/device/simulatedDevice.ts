import { createStore, type StoreApi } from 'zustand/vanilla';

import { version } from '../../package.json';
import type { AppServices, SetupStatus } from '../../src/appServices';
import { createEmitter, type Emitter } from '../fakes/emitter';
import { createFakeBilling, type FakeBilling, LAST_PAID_BUILD_NUMBER } from '../fakes/fakeBilling';
import type { FakeClock } from '../fakes/fakeClock';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import type { FieldType } from './fieldTypes';

type DeviceOptions = Readonly<{
  fieldType: FieldType;
  isKeyboardFloating: boolean;
  /** False imitates an iOS version that does not answer the setup status queries. */
  isSetupStatusKnown: boolean;
  isSystemSettingsOpen: boolean;
  launchUrl: string | null;
}>;

/** A fake device with the parts of iOS that only the container app uses. */
export type SimulatedDevice = FakeDevice &
  Readonly<{
    billing: FakeBilling;
    options: StoreApi<DeviceOptions>;
    openedUrls: Emitter<string>;
    activations: Emitter<void>;
  }>;

export function createSimulatedDevice(clock?: FakeClock): SimulatedDevice {
  return {
    ...createFakeDevice(clock),
    billing: createFakeBilling(),
    options: createStore<DeviceOptions>(() => ({
      fieldType: 'text',
      isKeyboardFloating: false,
      isSetupStatusKnown: true,
      isSystemSettingsOpen: false,
      launchUrl: null,
    })),
    openedUrls: createEmitter(),
    activations: createEmitter(),
  };
}

function getSetupStatus({ system, options }: SimulatedDevice): SetupStatus {
  const { isKeyboardAdded, hasFullAccess } = system.getState();
  return options.getState().isSetupStatusKnown
    ? { isKeyboardAdded, hasFullAccess }
    : { isKeyboardAdded: null, hasFullAccess: null };
}

export function createSimulatedServices(device: SimulatedDevice): AppServices {
  const { groupFiles, keychain, clock, billing } = device;
  return {
    groupFiles,
    keychain,
    clock,
    billing,
    keyboardStatus: {
      getSetupStatus: async () => getSetupStatus(device),
      openSystemSettings: async () => device.options.setState({ isSystemSettingsOpen: true }),
    },
    lifecycle: {
      getLaunchUrl: async () => device.options.getState().launchUrl,
      subscribeToUrls: device.openedUrls.subscribe,
      subscribeToActivation: device.activations.subscribe,
    },
    appVersion: version,
    lastPaidBuildNumber: LAST_PAID_BUILD_NUMBER,
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeKeychain, type FakeKeychain } from './fakeKeychain';

type SystemState = Readonly<{
  isKeyboardAdded: boolean;
  hasFullAccess: boolean;
  isLexiconAvailable: boolean;
}>;

/** What outlives both processes. The app uses these stores directly, without restrictions. */
export type FakeDevice = Readonly<{
  groupFiles: FakeFileStore;
  /** The keyboard's private container. */
  privateFiles: FakeFileStore;
  keychain: FakeKeychain;
  clock: FakeClock;
  system: StoreApi<SystemState>;
}>;

export function createFakeDevice(clock: FakeClock = createFakeClock()): FakeDevice {
  return {
    groupFiles: createFakeFileStore(),
    privateFiles: createFakeFileStore(),
    keychain: createFakeKeychain(),
    clock,
    system: createStore<SystemState>(() => ({
      isKeyboardAdded: true,
      hasFullAccess: true,
      isLexiconAvailable: true,
    })),
  };
}

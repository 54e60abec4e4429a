import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Keychain } from '../../src/storage/services';

type KeychainItems = Readonly<Record<string, string | undefined>>;
type KeychainState = Readonly<{ items: KeychainItems; isAvailable: boolean }>;

export type FakeKeychain = Keychain & Readonly<{ store: StoreApi<KeychainState> }>;

export function createFakeKeychain(): FakeKeychain {
  const store = createStore<KeychainState>(() => ({ items: {}, isAvailable: true }));

  function getItems(): KeychainItems {
    const { items, isAvailable } = store.getState();
    if (!isAvailable) {
      throw new Error('Keychain call failed: isAvailable is false');
    }
    return items;
  }

  return {
    store,
    readItem: (key) => getItems()[key] ?? null,
    writeItem: (key, value) => store.setState({ items: { ...getItems(), [key]: value } }),
  };
}

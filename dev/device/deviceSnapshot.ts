import * as v from 'valibot';

import type { SimulatedDevice } from './simulatedDevice';

/** The AsyncStorage key of the snapshot. */
export const DEVICE_SNAPSHOT_KEY = 'simulatedDevice';

const SNAPSHOT_SCHEMA = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.looseObject({}))),
  {},
);

type StateStore = Readonly<{
  getState(): object;
  setState(state: object): void;
  subscribe(listener: () => void): () => void;
}>;

function getStores(device: SimulatedDevice): [name: string, store: StateStore][] {
  return Object.entries({
    groupFiles: device.groupFiles.store,
    privateFiles: device.privateFiles.store,
    keychain: device.keychain.store,
    clock: device.clock.store,
    billing: device.billing.store,
    system: device.system,
    options: device.options,
  });
}

export function serializeDevice(device: SimulatedDevice): string {
  const states = getStores(device).map(([name, store]) => [name, store.getState()]);
  return JSON.stringify(Object.fromEntries(states));
}

/** A missing or malformed `snapshot` leaves `device` unchanged. */
export function restoreDevice(device: SimulatedDevice, snapshot: string | null): void {
  const states: Record<string, object | undefined> = v.parse(SNAPSHOT_SCHEMA, snapshot);
  for (const [name, store] of getStores(device)) {
    store.setState(states[name] ?? {});
  }
}

export function subscribeToDevice(device: SimulatedDevice, listener: () => void): void {
  for (const [, store] of getStores(device)) {
    store.subscribe(listener);
  }
}

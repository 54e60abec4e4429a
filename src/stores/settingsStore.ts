import { createStore, type StoreApi } from 'zustand/vanilla';

import { readSettings, type Settings, writeSettings } from '../settings/settings';
import type { FileStore } from '../storage/services';

export type SettingsState = Readonly<{
  settings: Settings;
  /** True when the latest change could not be saved. `settings` then keeps its previous value. */
  hasSaveFailed: boolean;
  updateSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void;
}>;

export function createSettingsStore(groupFiles: FileStore): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: readSettings(groupFiles),
    hasSaveFailed: false,
    updateSetting(name, value) {
      const settings = { ...get().settings, [name]: value };
      const isSaved = writeSettings(groupFiles, settings);
      set(isSaved ? { settings, hasSaveFailed: false } : { hasSaveFailed: true });
    },
  }));
}

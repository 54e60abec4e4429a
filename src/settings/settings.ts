import * as v from 'valibot';

import { readRecord, writeRecord, type RecordFile } from '../storage/records';
import type { FileStore } from '../storage/services';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export const KEY_COLOURS = [
  'grey',
  'blue',
  'teal',
  'green',
  'yellow',
  'orange',
  'pink',
  'purple',
] as const;
export type KeyColour = (typeof KEY_COLOURS)[number];

export type Settings = Readonly<{
  theme: ThemeSetting;
  keyColour: KeyColour;
  haptics: boolean;
  autoSpace: boolean;
  englishGuess: boolean;
}>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  keyColour: 'grey',
  haptics: true,
  autoSpace: false,
  englishGuess: true,
};

/** Written by the app. One invalid field does not reset the others. */
const SETTINGS_FILE: RecordFile<Settings> = {
  fileName: 'settings.json',
  version: 1,
  schema: v.object({
    theme: v.fallback(v.picklist(THEME_SETTINGS), DEFAULT_SETTINGS.theme),
    keyColour: v.fallback(v.picklist(KEY_COLOURS), DEFAULT_SETTINGS.keyColour),
    haptics: v.fallback(v.boolean(), DEFAULT_SETTINGS.haptics),
    autoSpace: v.fallback(v.boolean(), DEFAULT_SETTINGS.autoSpace),
    englishGuess: v.fallback(v.boolean(), DEFAULT_SETTINGS.englishGuess),
  }),
  excludeFromBackup: false,
};

export function readSettings(groupFiles: FileStore): Settings {
  return readRecord(groupFiles, SETTINGS_FILE).value ?? DEFAULT_SETTINGS;
}

/** Returns false when the write failed. */
export function writeSettings(groupFiles: FileStore, settings: Settings): boolean {
  return writeRecord(groupFiles, SETTINGS_FILE, settings);
}

import identifiers from '../../identifiers.json';
import type { FileStore, Keychain } from '../../storage/services';

/** The Swift in Extension/Shared, which the extension and the Expo module expose alike. */
export type StorageFunctions = Readonly<{
  readGroupFile(appGroup: string, fileName: string): string | null;
  writeGroupFile(
    appGroup: string,
    fileName: string,
    contents: string,
    excludeFromBackup: boolean,
  ): void;
  readKeychainItem(appGroup: string, key: string): string | null;
  writeKeychainItem(appGroup: string, key: string, value: string): void;
}>;

export function createGroupFileStore(functions: StorageFunctions): FileStore {
  return {
    readFile: (fileName) => functions.readGroupFile(identifiers.appGroup, fileName),
    writeFile: (fileName, contents, { excludeFromBackup }) =>
      functions.writeGroupFile(identifiers.appGroup, fileName, contents, excludeFromBackup),
  };
}

export function createKeychain(functions: StorageFunctions): Keychain {
  return {
    readItem: (key) => functions.readKeychainItem(identifiers.appGroup, key),
    writeItem: (key, value) => functions.writeKeychainItem(identifiers.appGroup, key, value),
  };
}

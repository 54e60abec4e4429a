import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';

import identifiers from '../identifiers.json';
import { createNativeServices } from './nativeServices';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

function createServices(nativeModule = {}, extra = {}) {
  jest.mocked(requireNativeModule).mockReturnValue(nativeModule);
  Constants.expoConfig = { name: 'Pimdai', slug: 'pimdai', version: '2.1.0', extra };
  return createNativeServices();
}

test('the app version comes from the app config', () => {
  expect(createServices().appVersion).toBe('2.1.0');
});

test('no build counts as paid by default', () => {
  expect(createServices().lastPaidBuildNumber).toBeNull();
});

test('the last paid build number comes from the app config', () => {
  expect(createServices({}, { lastPaidBuildNumber: '12' }).lastPaidBuildNumber).toBe('12');
});

test('a file is written to the app group with its backup option', () => {
  const writeGroupFile = jest.fn();
  const { groupFiles } = createServices({ writeGroupFile });

  groupFiles.writeFile('words.json', '[]', { excludeFromBackup: true });

  expect(writeGroupFile).toHaveBeenCalledWith(identifiers.appGroup, 'words.json', '[]', true);
});

test('keychain items are read from the access group that both targets share', () => {
  const readKeychainItem = jest.fn();

  createServices({ readKeychainItem }).keychain.readItem('trial');

  expect(readKeychainItem).toHaveBeenCalledWith(identifiers.appGroup, 'trial');
});

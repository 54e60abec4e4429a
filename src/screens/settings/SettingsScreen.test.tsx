import { screen } from '@testing-library/react-native';

import {
  expectNoText,
  expectText,
  launchApp,
  pressButton,
  pressControl,
} from '../../../test/app/appDriver';
import { DEFAULT_SETTINGS, readSettings } from '../../settings/settings';
import { COLORS } from '../../theme/colors';

async function openSettings(options?: Parameters<typeof launchApp>[0]) {
  const device = await launchApp(options);
  await pressButton('Settings');
  return device;
}

test.each([
  ['radio', 'Dark', { theme: 'dark' }],
  ['radio', 'Thai tea', { keyColour: 'orange' }],
  ['switch', 'Haptics', { haptics: false }],
  ['switch', 'Spaces between Thai words', { autoSpace: true }],
  ['switch', 'English second guess', { englishGuess: false }],
] as const)('the %s "%s" writes %j to the app group', async (role, name, expectedChange) => {
  const device = await openSettings();

  await pressControl(role, name);

  expect(readSettings(device.groupFiles)).toEqual({ ...DEFAULT_SETTINGS, ...expectedChange });
});

test('the theme applies to the app', async () => {
  await openSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByText('Key colour')).toHaveStyle({ color: COLORS.dark.textPrimary });
});

test('a failed save says so and restores the control', async () => {
  const device = await openSettings();
  device.groupFiles.store.setState({ failsWrites: true });

  await pressControl('switch', 'Haptics');

  expectText("That change couldn't be saved. Try again.");
  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
});

test('a successful save removes the failure message', async () => {
  const device = await openSettings();
  device.groupFiles.store.setState({ failsWrites: true });
  await pressControl('switch', 'Haptics');
  device.groupFiles.store.setState({ failsWrites: false });

  await pressControl('switch', 'Haptics');

  expectNoText(/couldn't be saved/);
});

test('the haptics switch says when it needs full access', async () => {
  await openSettings({ prepareDevice: ({ system }) => system.setState({ hasFullAccess: false }) });

  expectText('Keys only vibrate with full access on');
});

test('About shows the version, the privacy statement and the credits', async () => {
  await openSettings();

  await pressButton('About');

  expectText(/^Version \d+\.\d+\.\d+$/);
  expectText(/never connects to the internet/);
  expectText('Wirote Aroonmanakun');
});

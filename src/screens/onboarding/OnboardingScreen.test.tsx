import { screen } from '@testing-library/react-native';

import type { SimulatedDevice } from '../../../dev/device/simulatedDevice';
import {
  activateApp,
  advanceTime,
  expectText,
  launchApp,
  pressButton,
} from '../../../test/app/appDriver';

function removeKeyboard(device: SimulatedDevice) {
  device.system.setState({ isKeyboardAdded: false, hasFullAccess: false });
}

async function relaunchApp() {
  await screen.unmountAsync();
  await launchApp({ onboardingStep: 'stored' });
}

test('a first launch shows the status of both setup steps', async () => {
  await launchApp({ onboardingStep: 'stored', prepareDevice: removeKeyboard });

  expectText('Not added');
  expectText('Off');
});

test('the status is read again when the app becomes active', async () => {
  const device = await launchApp({ onboardingStep: 'setup', prepareDevice: removeKeyboard });

  device.system.setState({ isKeyboardAdded: true, hasFullAccess: true });
  await activateApp(device);

  expectText('Added');
  expectText('On');
});

test('a status that iOS reports late appears within two seconds of activation', async () => {
  const device = await launchApp({ onboardingStep: 'setup', prepareDevice: removeKeyboard });
  await activateApp(device);
  await advanceTime(device, 1500);

  device.system.setState({ isKeyboardAdded: true });
  await advanceTime(device, 500);

  expectText('Added');
});

test('an unknown status is not shown as a missing step', async () => {
  await launchApp({
    onboardingStep: 'setup',
    prepareDevice: ({ options }) => options.setState({ isSetupStatusKnown: false }),
  });

  expect(screen.getAllByText('Not sure')).toHaveLength(2);
});

test('Open Settings opens system Settings', async () => {
  const device = await launchApp({ onboardingStep: 'setup' });

  await pressButton('Open Settings');

  expect(device.options.getState().isSystemSettingsOpen).toBe(true);
});

test('Next leads to Try it even when setup is incomplete', async () => {
  await launchApp({ onboardingStep: 'setup', prepareDevice: removeKeyboard });

  await pressButton('Next');

  expectText('Type one of these');
});

test('a restart resumes at Try it', async () => {
  await launchApp({ onboardingStep: 'setup' });
  await pressButton('Next');

  await relaunchApp();

  expectText('Type one of these');
});

test('completed onboarding is not shown again', async () => {
  await launchApp({ onboardingStep: 'tryIt' });
  await pressButton('Done');

  await relaunchApp();

  expectText('Free week');
});

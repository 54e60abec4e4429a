import { act } from '@testing-library/react-native';

import { PURCHASE_TRANSACTION } from '../dev/fakes/fakeBilling';
import { seedPlan } from '../dev/fakes/seedDevice';
import { expectNoText, expectText, launchApp, pressButton } from '../test/app/appDriver';

const UNLOCK_URL = 'pimdai://unlock';

describe('the unlock link', () => {
  test('opens Unlock above Home on a cold start', async () => {
    await launchApp({
      prepareDevice: ({ options }) => options.setState({ launchUrl: UNLOCK_URL }),
    });
    expectText('One-time purchase');

    await pressButton('Close');

    expectText('Free week');
  });

  test('opens Unlock once above the current screen on a warm start', async () => {
    const device = await launchApp();
    await pressButton('Settings');

    await act(async () => device.openedUrls.emit(UNLOCK_URL));
    await act(async () => device.openedUrls.emit(UNLOCK_URL));
    await pressButton('Close');

    expectText('Key colour');
  });

  test('leads to Home after a purchase during onboarding', async () => {
    const device = await launchApp({ onboardingStep: 'tryIt' });
    await act(async () => device.openedUrls.emit(UNLOCK_URL));

    await pressButton('Buy');

    expectText('Unlocked');
  });

  test('offers no purchase to a user who is already unlocked', async () => {
    const device = await launchApp({
      prepareDevice: (device) => seedPlan(device, { kind: 'unlocked' }),
    });

    await act(async () => device.openedUrls.emit(UNLOCK_URL));

    expectText('There is nothing more to buy.');
    expectNoText('Buy');
  });
});

test('a purchase made on another device unlocks at launch', async () => {
  await launchApp({
    prepareDevice: ({ billing }) => billing.store.setState({ transaction: PURCHASE_TRANSACTION }),
  });

  expectText('Unlocked');
});

test('an earlier paid buyer is unlocked at launch', async () => {
  await launchApp({
    prepareDevice: ({ billing }) => billing.store.setState({ isLegacyBuyer: true }),
  });

  expectText(/^You bought Pimdai before it was free/);
});

test('a Thai device gets the Thai interface', async () => {
  await launchApp({ languageTag: 'th-TH' });

  expectText('ทดลองใช้ฟรี');
});

test('a rendering error can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const TextField = jest.fn<null, []>(() => {
    throw new Error('Rendering failed');
  });
  await launchApp({ onboardingStep: 'tryIt', TextField });
  consoleError.mockRestore();
  expectText('Something went wrong');
  TextField.mockReturnValue(null);

  await pressButton('Try again');

  expectText('Type one of these');
});

import { act } from '@testing-library/react-native';

import type { BillingState } from '../../../dev/fakes/fakeBilling';
import {
  advanceTime,
  expectNoText,
  expectText,
  getButton,
  launchApp,
  pressButton,
} from '../../../test/app/appDriver';

const STORE_DELAY_MS = 3000;

async function openUnlock(billingState: Partial<BillingState> = {}) {
  const device = await launchApp({
    prepareDevice: ({ billing }) => billing.store.setState(billingState),
  });
  await pressButton('Unlock');
  return device;
}

function expectDisabled(buttonNames: string[]) {
  for (const name of buttonNames) {
    expect(getButton(name)).toBeDisabled();
  }
}

test("the price is the store's", async () => {
  await openUnlock({ displayPrice: '€5,99' });

  expectText('€5,99');
});

test('the buttons are disabled while the price loads', async () => {
  await openUnlock({ delayMs: STORE_DELAY_MS });

  expectText('Loading price…');
  expectDisabled(['Buy', 'Restore purchases', 'Redeem code']);
});

test('the buttons are disabled during a purchase', async () => {
  const device = await openUnlock({ delayMs: STORE_DELAY_MS });
  await advanceTime(device, STORE_DELAY_MS);

  await pressButton('Buy');

  expectDisabled(['Purchasing…', 'Restore purchases', 'Redeem code']);
});

test('an unavailable price can be reloaded', async () => {
  const device = await openUnlock({ displayPrice: null });
  expectText('Price unavailable');
  device.billing.store.setState({ displayPrice: '฿199' });

  await pressButton('Reload price');

  expectText('฿199');
});

test('a purchase returns to Home, marked Unlocked', async () => {
  await openUnlock();

  await pressButton('Buy');

  expectText('Unlocked');
});

test('a cancelled purchase shows no message and can be repeated', async () => {
  await openUnlock({ outcome: 'cancelled' });

  await pressButton('Buy');

  expectNoText(/didn't complete/);
  expect(getButton('Buy')).toBeEnabled();
});

test.each([
  ['Buy', 'failed', "Purchase didn't complete. Try again."],
  ['Buy', 'pending', /^Waiting for approval/],
  ['Buy', 'offline', 'Connect to the internet to buy or restore.'],
  ['Restore purchases', 'offline', 'Connect to the internet to buy or restore.'],
  ['Redeem code', 'offline', 'Connect to the internet to buy or restore.'],
  ['Restore purchases', 'success', 'No purchase was found on this Apple Account.'],
] as const)('%s with the outcome %s shows its message', async (buttonName, outcome, expected) => {
  const device = await openUnlock();
  device.billing.store.setState({ outcome });

  await pressButton(buttonName);

  expectText(expected);
});

test('a pending purchase unlocks when it is approved after the screen has closed', async () => {
  const device = await openUnlock({ outcome: 'pending' });
  await pressButton('Buy');
  await pressButton('Close');

  await act(async () => device.billing.deliverTransaction());

  expectText('Unlocked');
});

test("Redeem code opens the store's sheet", async () => {
  const device = await openUnlock();

  await pressButton('Redeem code');

  expect(device.billing.store.getState().isRedeemSheetOpen).toBe(true);
});

test('a redeemed code returns to Home, marked Unlocked', async () => {
  const device = await openUnlock();

  await act(async () => device.billing.deliverTransaction({ isFromOfferCode: true }));

  expectText('Unlocked');
});

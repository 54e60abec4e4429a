import { createSimulatedDevice, createSimulatedServices } from '../../dev/device/simulatedDevice';
import type { BillingState } from '../../dev/fakes/fakeBilling';
import { createPurchaseStore } from './purchaseStore';

function createFixture(outcome: BillingState['outcome']) {
  const device = createSimulatedDevice();
  device.billing.store.setState({ outcome });
  const store = createPurchaseStore(createSimulatedServices(device), () => {});
  return { ...store.getState(), store, billing: device.billing };
}

test('a double tap starts one purchase', async () => {
  const { billing, runOperation } = createFixture('success');
  const buy = jest.spyOn(billing, 'buy');

  await Promise.all([runOperation('buy'), runOperation('buy')]);

  expect(buy).toHaveBeenCalledTimes(1);
});

test.each([
  ['failed', null],
  ['pending', 'pending'],
] as const)(
  'reopening Unlock after a %s purchase leaves the outcome %s',
  async (outcome, expected) => {
    const { store, runOperation, loadPrice } = createFixture(outcome);
    await runOperation('buy');

    await loadPrice();

    expect(store.getState().outcome).toBe(expected);
  },
);

import { createSimulatedDevice, createSimulatedServices } from '../../dev/device/simulatedDevice';
import { type BillingState, PURCHASE_TRANSACTION } from '../../dev/fakes/fakeBilling';
import { findActiveGrant, readEntitlement } from '../plan/entitlement';
import { applyTransaction, buyUnlock, restoreUnlock, syncEntitlement } from './purchaseFlow';

const REFUND = { ...PURCHASE_TRANSACTION, isRefunded: true };

function createFixture(billingState: Partial<BillingState> = {}) {
  const device = createSimulatedDevice();
  device.billing.store.setState(billingState);
  return {
    ...device,
    services: createSimulatedServices(device),
    getUnlockSource: () => findActiveGrant(readEntitlement(device.groupFiles))?.source ?? null,
  };
}

describe('the unlock source', () => {
  test('is purchase after buying', async () => {
    const { services, getUnlockSource } = createFixture();

    await buyUnlock(services);

    expect(getUnlockSource()).toBe('purchase');
  });

  test('is restore after restoring', async () => {
    const { services, getUnlockSource } = createFixture({ transaction: PURCHASE_TRANSACTION });

    await restoreUnlock(services);

    expect(getUnlockSource()).toBe('restore');
  });

  test('is code after an offer code', async () => {
    const { services, getUnlockSource } = createFixture();

    await applyTransaction(services, { ...PURCHASE_TRANSACTION, isFromOfferCode: true });

    expect(getUnlockSource()).toBe('code');
  });

  test.each([syncEntitlement, restoreUnlock])(
    'is legacy when %p finds a paid download',
    async (checkStore) => {
      const { services, getUnlockSource } = createFixture({ isLegacyBuyer: true });

      await checkStore(services);

      expect(getUnlockSource()).toBe('legacy');
    },
  );
});

describe('a transaction', () => {
  test('is finished once it is stored', async () => {
    const { services, billing } = createFixture();

    await buyUnlock(services);

    expect(billing.store.getState().finishedTransactionIds).toEqual([PURCHASE_TRANSACTION.id]);
  });

  test('stays unfinished when it cannot be stored', async () => {
    const { services, billing, groupFiles } = createFixture();
    groupFiles.store.setState({ failsWrites: true });

    expect(await buyUnlock(services)).toBe('notSaved');
    expect(billing.store.getState().finishedTransactionIds).toEqual([]);
  });

  test('restores nothing after a refund', async () => {
    const { services } = createFixture({ transaction: REFUND });

    expect(await restoreUnlock(services)).toBe('nothingToRestore');
  });
});

describe('at launch', () => {
  test.each([
    ['a refund removes the unlock', { transaction: REFUND }, null],
    ['a refund leaves a legacy unlock', { transaction: REFUND, isLegacyBuyer: true }, 'legacy'],
    ['being offline keeps the unlock', { outcome: 'offline' }, 'purchase'],
    ['an empty purchase history keeps the unlock', { transaction: null }, 'purchase'],
  ] as const)('%s', async (_title, billingState, expectedSource) => {
    const { services, billing, getUnlockSource } = createFixture();
    await buyUnlock(services);
    billing.store.setState(billingState);

    await syncEntitlement(services);

    expect(getUnlockSource()).toBe(expectedSource);
  });

  test('the receipt is not requested when the app was never paid', async () => {
    const { services, billing } = createFixture();
    const getReceiptInfo = jest.spyOn(billing, 'getReceiptInfo');

    await syncEntitlement({ ...services, lastPaidBuildNumber: null });

    expect(getReceiptInfo).not.toHaveBeenCalled();
  });

  test('the receipt is requested until one has been verified', async () => {
    const { services, billing } = createFixture({ outcome: 'offline' });
    const getReceiptInfo = jest.spyOn(billing, 'getReceiptInfo');

    await syncEntitlement(services);
    billing.store.setState({ outcome: 'success' });
    await syncEntitlement(services);
    await syncEntitlement(services);

    expect(getReceiptInfo).toHaveBeenCalledTimes(2);
  });
});

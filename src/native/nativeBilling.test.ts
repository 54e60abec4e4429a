import identifiers from '../identifiers.json';
import { createNativeBilling } from './nativeBilling';
import type { StoreFunctions, StoreTransaction } from './nativeModule';

const STORE_TRANSACTION: StoreTransaction = {
  id: '7',
  productId: identifiers.unlockProductId,
  isVerified: true,
  isFromOfferCode: false,
  hasRevocationDate: false,
};
const UNLOCK = { id: '7', isFromOfferCode: false, isRefunded: false };
const REQUEST_NAMES = ['getPrice', 'buy', 'restore', 'redeemCode'] as const;

function createBilling(overrides: Partial<StoreFunctions> = {}) {
  return createNativeBilling({
    isOnline: async () => true,
    getPrice: async () => ({ status: 'success', displayPrice: '฿199.00' }),
    buy: async (productId) => ({
      status: 'success',
      transaction: { ...STORE_TRANSACTION, productId },
    }),
    restore: async () => ({ status: 'success' }),
    redeemCode: async () => ({ status: 'success' }),
    getReceiptInfo: async () => ({
      status: 'success',
      originalAppVersion: '3',
      isProduction: true,
    }),
    getLatestTransaction: async (productId) => ({ ...STORE_TRANSACTION, productId }),
    finishTransaction: async () => {},
    addListener: () => ({ remove() {} }),
    ...overrides,
  });
}

function deliverUpdate(changes: Partial<StoreTransaction>) {
  const addListener = jest.fn();
  const listener = jest.fn();
  createBilling({ addListener }).subscribeToTransactions(listener);
  addListener.mock.lastCall[1]({ transaction: { ...STORE_TRANSACTION, ...changes } });
  return listener.mock.calls.flat();
}

const rejectCall = () => Promise.reject(new Error('The app context has been lost'));

describe.each(REQUEST_NAMES)('%s', (requestName) => {
  test('reports offline even though StoreKit would report a cancellation', async () => {
    const billing = createBilling({
      isOnline: async () => false,
      [requestName]: async () => ({ status: 'userCancelled' }),
    });

    expect(await billing[requestName]()).toEqual({ status: 'offline' });
  });

  test.each([
    ['networkError', 'offline'],
    ['userCancelled', 'cancelled'],
    ['otherError', 'failed'],
  ])('maps %s to %s', async (storeStatus, expectedStatus) => {
    const billing = createBilling({ [requestName]: async () => ({ status: storeStatus }) });

    expect(await billing[requestName]()).toEqual({ status: expectedStatus });
  });

  test('turns a rejection into a failure', async () => {
    const billing = createBilling({ [requestName]: rejectCall });

    expect(await billing[requestName]()).toEqual({ status: 'failed' });
  });
});

test("the price is the store's localized text", async () => {
  expect(await createBilling().getPrice()).toEqual({ status: 'success', displayPrice: '฿199.00' });
});

test('a verified purchase succeeds', async () => {
  expect(await createBilling().buy()).toEqual({ status: 'success', transaction: UNLOCK });
});

test('a purchase stays unfinished until the app has stored it', async () => {
  const finishTransaction = jest.fn();

  await createBilling({ finishTransaction }).buy();

  expect(finishTransaction).not.toHaveBeenCalled();
});

test('an unverified purchase fails', async () => {
  const transaction = { ...STORE_TRANSACTION, isVerified: false };
  const billing = createBilling({ buy: async () => ({ status: 'success', transaction }) });

  expect(await billing.buy()).toEqual({ status: 'failed' });
});

test('a purchase that awaits approval is pending', async () => {
  const billing = createBilling({ buy: async () => ({ status: 'pending' }) });

  expect(await billing.buy()).toEqual({ status: 'pending' });
});

test("restore returns the account's purchase", async () => {
  expect(await createBilling().restore()).toEqual({ status: 'success', transaction: UNLOCK });
});

test('restore succeeds with no transaction on an account that never bought', async () => {
  const billing = createBilling({ getLatestTransaction: async () => null });

  expect(await billing.restore()).toEqual({ status: 'success', transaction: null });
});

test('the latest transaction is read while offline', async () => {
  const billing = createBilling({ isOnline: async () => false });

  expect(await billing.getLatestTransaction()).toEqual(UNLOCK);
});

test('a verified receipt gives the original build number and its environment', async () => {
  expect(await createBilling().getReceiptInfo()).toEqual({
    originalAppVersion: '3',
    isProduction: true,
  });
});

test('there is no receipt when StoreKit cannot verify one', async () => {
  const billing = createBilling({ getReceiptInfo: async () => ({ status: 'otherError' }) });

  expect(await billing.getReceiptInfo()).toBeNull();
});

test.each(['getReceiptInfo', 'getLatestTransaction'] as const)(
  '%s turns a rejection into null',
  async (functionName) => {
    expect(await createBilling({ [functionName]: rejectCall })[functionName]()).toBeNull();
  },
);

test('a failure to finish a transaction does not reject', async () => {
  const billing = createBilling({ finishTransaction: rejectCall });

  await expect(billing.finishTransaction('7')).resolves.toBeUndefined();
});

test('a redeemed code arrives as a transaction update', () => {
  expect(deliverUpdate({ isFromOfferCode: true })).toEqual([{ ...UNLOCK, isFromOfferCode: true }]);
});

test('a revocation date marks the transaction as refunded', () => {
  expect(deliverUpdate({ hasRevocationDate: true })).toEqual([{ ...UNLOCK, isRefunded: true }]);
});

test('an unverified revocation is ignored', () => {
  expect(deliverUpdate({ hasRevocationDate: true, isVerified: false })).toEqual([]);
});

test('an update for another product is ignored', () => {
  expect(deliverUpdate({ productId: 'another.product' })).toEqual([]);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  const billing = createBilling({ addListener: () => ({ remove }) });
  const unsubscribe = billing.subscribeToTransactions(() => {});

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

import type {
  Billing,
  BillingFailure,
  PriceResult,
  PurchaseResult,
  ReceiptInfo,
  RedeemResult,
  RestoreResult,
  UnlockTransaction,
} from '../billing/billing';
import identifiers from '../identifiers.json';
import type { StoreError, StoreFunctions, StoreTransaction } from './nativeModule';

const FAILURES: Readonly<Record<StoreError['status'], BillingFailure>> = {
  networkError: { status: 'offline' },
  userCancelled: { status: 'cancelled' },
  otherError: { status: 'failed' },
};

/** Returns null unless `transaction` is a verified transaction of the unlock product. */
function toUnlockTransaction(transaction: StoreTransaction | null): UnlockTransaction | null {
  if (!transaction?.isVerified || transaction.productId !== identifiers.unlockProductId) {
    return null;
  }
  const { id, isFromOfferCode, hasRevocationDate } = transaction;
  return { id, isFromOfferCode, isRefunded: hasRevocationDate };
}

async function getPrice(store: StoreFunctions): Promise<PriceResult> {
  const result = await store.getPrice(identifiers.unlockProductId);
  return result.status === 'success' ? result : FAILURES[result.status];
}

async function buyUnlock(store: StoreFunctions): Promise<PurchaseResult> {
  const result = await store.buy(identifiers.unlockProductId);
  if (result.status === 'pending') {
    return result;
  }
  if (result.status !== 'success') {
    return FAILURES[result.status];
  }
  const transaction = toUnlockTransaction(result.transaction);
  return transaction === null ? FAILURES.otherError : { status: 'success', transaction };
}

async function getLatestTransaction(store: StoreFunctions): Promise<UnlockTransaction | null> {
  return toUnlockTransaction(await store.getLatestTransaction(identifiers.unlockProductId));
}

async function restorePurchases(store: StoreFunctions): Promise<RestoreResult> {
  const result = await store.restore();
  return result.status === 'success'
    ? { status: 'success', transaction: await getLatestTransaction(store) }
    : FAILURES[result.status];
}

async function redeemCode(store: StoreFunctions): Promise<RedeemResult> {
  const result = await store.redeemCode();
  return result.status === 'success' ? result : FAILURES[result.status];
}

async function getReceiptInfo(store: StoreFunctions): Promise<ReceiptInfo | null> {
  const result = await store.getReceiptInfo();
  return result.status === 'success'
    ? { originalAppVersion: result.originalAppVersion, isProduction: result.isProduction }
    : null;
}

/** Offline, StoreKit can report a cancellation instead of a network error, so this checks first. */
async function sendRequest<Result>(
  store: StoreFunctions,
  request: (store: StoreFunctions) => Promise<Result>,
): Promise<Result | BillingFailure> {
  try {
    return (await store.isOnline()) ? await request(store) : FAILURES.networkError;
  } catch {
    return FAILURES.otherError;
  }
}

export function createNativeBilling(store: StoreFunctions): Billing {
  return {
    getPrice: () => sendRequest(store, getPrice),
    buy: () => sendRequest(store, buyUnlock),
    restore: () => sendRequest(store, restorePurchases),
    redeemCode: () => sendRequest(store, redeemCode),
    getReceiptInfo: () => getReceiptInfo(store).catch(() => null),
    getLatestTransaction: () => getLatestTransaction(store).catch(() => null),
    // After a failure, the store delivers the transaction again at the next launch.
    finishTransaction: (transactionId) => store.finishTransaction(transactionId).catch(() => {}),
    subscribeToTransactions(listener) {
      const subscription = store.addListener('onTransactionUpdate', (event) => {
        const transaction = toUnlockTransaction(event.transaction);
        if (transaction !== null) {
          listener(transaction);
        }
      });
      return () => subscription.remove();
    },
  };
}

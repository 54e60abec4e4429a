import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  Billing,
  BillingFailure,
  PurchaseResult,
  UnlockTransaction,
} from '../../src/billing/billing';
import { createEmitter } from './emitter';

/** An account whose first download was this build or an earlier one paid for the app. */
export const LAST_PAID_BUILD_NUMBER = '10';

export type BillingState = Readonly<{
  outcome: PurchaseResult['status'];
  /** The time that each request to the store takes. */
  delayMs: number;
  /** Null when the store does not list the product. */
  displayPrice: string | null;
  /** The store account's latest transaction. */
  transaction: UnlockTransaction | null;
  finishedTransactionIds: readonly string[];
  isLegacyBuyer: boolean;
  isRedeemSheetOpen: boolean;
}>;

export type FakeBilling = Billing &
  Readonly<{
    store: StoreApi<BillingState>;
    /** Reports an approved purchase or, with `overrides`, a redeemed code or a refund. */
    deliverTransaction(overrides?: Partial<UnlockTransaction>): void;
  }>;

export const PURCHASE_TRANSACTION: UnlockTransaction = {
  id: '2000000001',
  isFromOfferCode: false,
  isRefunded: false,
};

const INITIAL_STATE: BillingState = {
  outcome: 'success',
  delayMs: 0,
  displayPrice: '฿199',
  transaction: null,
  finishedTransactionIds: [],
  isLegacyBuyer: false,
  isRedeemSheetOpen: false,
};

export function createFakeBilling(): FakeBilling {
  const store = createStore(() => INITIAL_STATE);
  const updates = createEmitter<UnlockTransaction>();

  async function sendRequest<Result>(
    respond: (state: BillingState) => Result,
  ): Promise<Result | BillingFailure> {
    const { delayMs } = store.getState();
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    const state = store.getState();
    return state.outcome === 'offline' ? { status: 'offline' } : respond(state);
  }

  return {
    store,
    getPrice: () =>
      sendRequest(({ displayPrice }) =>
        displayPrice === null ? { status: 'failed' } : { status: 'success', displayPrice },
      ),
    buy: () =>
      sendRequest(({ outcome }) => {
        if (outcome !== 'success') {
          return { status: outcome };
        }
        store.setState({ transaction: PURCHASE_TRANSACTION });
        return { status: 'success', transaction: PURCHASE_TRANSACTION };
      }),
    restore: () =>
      sendRequest(({ outcome, transaction }) =>
        outcome === 'success' || outcome === 'pending'
          ? { status: 'success', transaction }
          : { status: outcome },
      ),
    redeemCode: () =>
      sendRequest(({ outcome }) => {
        store.setState({ isRedeemSheetOpen: outcome !== 'failed' });
        return { status: outcome === 'failed' ? 'failed' : 'success' };
      }),
    async getReceiptInfo() {
      const { outcome, isLegacyBuyer } = store.getState();
      const originalAppVersion = isLegacyBuyer ? LAST_PAID_BUILD_NUMBER : '20';
      return outcome === 'offline' ? null : { originalAppVersion, isProduction: true };
    },
    async getLatestTransaction() {
      const { outcome, transaction } = store.getState();
      return outcome === 'offline' ? null : transaction;
    },
    async finishTransaction(transactionId) {
      const finishedIds = new Set(store.getState().finishedTransactionIds).add(transactionId);
      store.setState({ finishedTransactionIds: [...finishedIds] });
    },
    subscribeToTransactions: updates.subscribe,
    deliverTransaction(overrides) {
      const transaction = { ...PURCHASE_TRANSACTION, ...overrides };
      store.setState({ transaction });
      updates.emit(transaction);
    },
  };
}

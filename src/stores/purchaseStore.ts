import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '../appServices';
import type { UnlockTransaction } from '../billing/billing';
import {
  applyTransaction,
  buyUnlock,
  openRedeemSheet,
  type PurchaseOutcome,
  restoreUnlock,
} from '../billing/purchaseFlow';

const OPERATIONS = { buy: buyUnlock, restore: restoreUnlock, redeem: openRedeemSheet };

type PurchaseOperation = keyof typeof OPERATIONS;

type Price = Readonly<
  { kind: 'loading' } | { kind: 'ready'; displayPrice: string } | { kind: 'unavailable' }
>;

export type PurchaseState = Readonly<{
  price: Price;
  activeOperation: PurchaseOperation | null;
  outcome: PurchaseOutcome | null;
  /** Clears the previous outcome, unless that purchase is still pending. */
  loadPrice(): Promise<void>;
  /** Does nothing while another operation is active. */
  runOperation(operation: PurchaseOperation): Promise<void>;
  /** Handles an approval, a redeemed code or a refund that the store reports later. */
  handleTransaction(transaction: UnlockTransaction): Promise<void>;
}>;

export function createPurchaseStore(
  services: AppServices,
  onEntitlementChange: () => void,
): StoreApi<PurchaseState> {
  return createStore<PurchaseState>((set, get) => ({
    price: { kind: 'loading' },
    activeOperation: null,
    outcome: null,
    async loadPrice() {
      set({ price: { kind: 'loading' }, outcome: get().outcome === 'pending' ? 'pending' : null });
      const result = await services.billing.getPrice();
      if (result.status === 'success') {
        set({ price: { kind: 'ready', displayPrice: result.displayPrice } });
      } else {
        const outcome = result.status === 'offline' ? 'offline' : get().outcome;
        set({ price: { kind: 'unavailable' }, outcome });
      }
    },
    async runOperation(operation) {
      if (get().activeOperation !== null) {
        return;
      }
      set({ activeOperation: operation, outcome: null });
      const outcome = await OPERATIONS[operation](services);
      set({ activeOperation: null, outcome });
      onEntitlementChange();
    },
    async handleTransaction(transaction) {
      const isStored = await applyTransaction(services, transaction);
      set({ outcome: isStored || transaction.isRefunded ? null : 'notSaved' });
      onEntitlementChange();
    },
  }));
}

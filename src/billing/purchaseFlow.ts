import type { AppServices } from '../appServices';
import {
  findActiveGrant,
  readEntitlement,
  recordReceiptCheck,
  recordUnlock,
  type UnlockSource,
} from '../plan/entitlement';
import type { BillingFailure, UnlockTransaction } from './billing';
import { isLegacyPurchase } from './legacyPurchase';

type PurchaseServices = Pick<
  AppServices,
  'billing' | 'groupFiles' | 'clock' | 'lastPaidBuildNumber'
>;

/** `notSaved`: the store confirmed the unlock, but writing the entitlement failed. */
export type PurchaseOutcome =
  'success' | 'pending' | 'nothingToRestore' | 'notSaved' | BillingFailure['status'];

/** Returns false when the write failed. The unfinished transaction is then delivered again. */
async function storeTransaction(
  { billing, groupFiles, clock }: PurchaseServices,
  { id, isRefunded }: UnlockTransaction,
  source: UnlockSource,
): Promise<boolean> {
  const isStored = recordUnlock(
    groupFiles,
    { source, transactionId: id, isRefunded },
    clock.getTimeMs(),
  );
  if (isStored) {
    await billing.finishTransaction(id);
  }
  return isStored;
}

/** Returns false only when a legacy purchase was found and could not be stored. */
async function checkReceipt(services: PurchaseServices): Promise<boolean> {
  const { billing, groupFiles, clock, lastPaidBuildNumber } = services;
  if (lastPaidBuildNumber === null) {
    return true;
  }
  const receipt = await billing.getReceiptInfo();
  if (receipt === null) {
    return true;
  }
  const isLegacy = isLegacyPurchase(receipt, lastPaidBuildNumber);
  return recordReceiptCheck(groupFiles, isLegacy, clock.getTimeMs()) || !isLegacy;
}

/** Stores a purchase, an approval, a redeemed code or a refund. Returns false on a failed write. */
export function applyTransaction(
  services: PurchaseServices,
  transaction: UnlockTransaction,
): Promise<boolean> {
  return storeTransaction(services, transaction, transaction.isFromOfferCode ? 'code' : 'purchase');
}

/** Picks up an existing purchase, a refund or a legacy purchase, without prompting the user. */
export async function syncEntitlement(services: PurchaseServices): Promise<void> {
  const transaction = await services.billing.getLatestTransaction();
  if (transaction !== null) {
    await storeTransaction(services, transaction, transaction.isFromOfferCode ? 'code' : 'restore');
  }
  if (!readEntitlement(services.groupFiles).isReceiptChecked) {
    await checkReceipt(services);
  }
}

export async function buyUnlock(services: PurchaseServices): Promise<PurchaseOutcome> {
  const result = await services.billing.buy();
  if (result.status !== 'success') {
    return result.status;
  }
  return (await applyTransaction(services, result.transaction)) ? 'success' : 'notSaved';
}

export async function restoreUnlock(services: PurchaseServices): Promise<PurchaseOutcome> {
  const result = await services.billing.restore();
  if (result.status !== 'success') {
    return result.status;
  }
  const isTransactionStored =
    result.transaction === null ||
    (await storeTransaction(services, result.transaction, 'restore'));
  const isReceiptStored = await checkReceipt(services);
  if (findActiveGrant(readEntitlement(services.groupFiles)) !== undefined) {
    return 'success';
  }
  return isTransactionStored && isReceiptStored ? 'nothingToRestore' : 'notSaved';
}

/** Success means that the store's sheet opened; the unlock arrives as a transaction update. */
export async function openRedeemSheet({ billing }: PurchaseServices): Promise<PurchaseOutcome> {
  return (await billing.redeemCode()).status;
}

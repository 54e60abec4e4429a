import * as v from 'valibot';

import { mayBeRecoverable, readRecord, writeRecord, type RecordFile } from '../storage/records';
import type { FileStore } from '../storage/services';

const UNLOCK_SOURCES = ['purchase', 'restore', 'code', 'legacy'] as const;
export type UnlockSource = (typeof UNLOCK_SOURCES)[number];

/** What the store verified about one transaction. A legacy purchase has no `transactionId`. */
type VerifiedUnlock = Readonly<{
  source: UnlockSource;
  transactionId: string | null;
  isRefunded: boolean;
}>;

/** Times are epoch milliseconds. A refunded grant is kept, so that it overrides cached copies. */
type Grant = VerifiedUnlock & Readonly<{ unlockedAt: number; lastVerifiedAt: number }>;

export type Entitlement = Readonly<{
  grants: readonly Grant[];
  /** True once a verified receipt has been checked for a legacy purchase. */
  isReceiptChecked: boolean;
}>;

export const EMPTY_ENTITLEMENT: Entitlement = { grants: [], isReceiptChecked: false };

/** Written by the app. */
const ENTITLEMENT_FILE: RecordFile<Entitlement> = {
  fileName: 'entitlement.json',
  version: 1,
  schema: v.object({
    grants: v.array(
      v.object({
        source: v.picklist(UNLOCK_SOURCES),
        transactionId: v.nullable(v.string()),
        isRefunded: v.boolean(),
        unlockedAt: v.number(),
        lastVerifiedAt: v.number(),
      }),
    ),
    isReceiptChecked: v.boolean(),
  }),
  excludeFromBackup: false,
};

/** Written by the keyboard, so that damage to `ENTITLEMENT_FILE` cannot remove an unlock. */
export const ENTITLEMENT_CACHE_FILE: RecordFile<Entitlement> = {
  ...ENTITLEMENT_FILE,
  fileName: 'entitlement-cache.json',
};

function findGrant(grants: readonly Grant[], transactionId: string | null): Grant | undefined {
  return grants.find((grant) => grant.transactionId === transactionId);
}

/** The app's record, plus the grants that only the cache in `cacheFiles` still has. */
export function readEntitlement(
  groupFiles: FileStore,
  cacheFiles: FileStore = groupFiles,
): Entitlement {
  const stored = readRecord(groupFiles, ENTITLEMENT_FILE).value ?? EMPTY_ENTITLEMENT;
  const cached = readRecord(cacheFiles, ENTITLEMENT_CACHE_FILE).value ?? EMPTY_ENTITLEMENT;
  const missingGrants = cached.grants.filter(
    (grant) => findGrant(stored.grants, grant.transactionId) === undefined,
  );
  return { ...stored, grants: [...stored.grants, ...missingGrants] };
}

export function findActiveGrant(entitlement: Entitlement): Grant | undefined {
  return entitlement.grants.find((grant) => !grant.isRefunded);
}

/** A transaction that is already known keeps its first `source` and `unlockedAt`. */
function upsertGrant(entitlement: Entitlement, unlock: VerifiedUnlock, nowMs: number): Entitlement {
  const known = findGrant(entitlement.grants, unlock.transactionId);
  const grant: Grant = {
    ...(known ?? { ...unlock, unlockedAt: nowMs }),
    isRefunded: unlock.isRefunded,
    lastVerifiedAt: nowMs,
  };
  const otherGrants = entitlement.grants.filter((other) => other !== known);
  return { ...entitlement, grants: [...otherGrants, grant] };
}

/** A file that this build cannot read may hold an unlock, so only an unlock may replace it. */
function writeEntitlement(groupFiles: FileStore, entitlement: Entitlement): boolean {
  const mayRemoveUnlock =
    findActiveGrant(entitlement) === undefined &&
    mayBeRecoverable(readRecord(groupFiles, ENTITLEMENT_FILE));
  return !mayRemoveUnlock && writeRecord(groupFiles, ENTITLEMENT_FILE, entitlement);
}

/** Stores a purchase, restore, redeemed code or refund. Returns false when it was not stored. */
export function recordUnlock(
  groupFiles: FileStore,
  unlock: VerifiedUnlock,
  nowMs: number,
): boolean {
  return writeEntitlement(groupFiles, upsertGrant(readEntitlement(groupFiles), unlock, nowMs));
}

/** Stores the result of checking a verified receipt. Returns false when it was not stored. */
export function recordReceiptCheck(
  groupFiles: FileStore,
  isLegacyPurchase: boolean,
  nowMs: number,
): boolean {
  const checked = { ...readEntitlement(groupFiles), isReceiptChecked: true };
  const unlock: VerifiedUnlock = { source: 'legacy', transactionId: null, isRefunded: false };
  return writeEntitlement(
    groupFiles,
    isLegacyPurchase ? upsertGrant(checked, unlock, nowMs) : checked,
  );
}

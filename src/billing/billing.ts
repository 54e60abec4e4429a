/** The store's latest verified transaction for the unlock product. */
export type UnlockTransaction = Readonly<{
  id: string;
  isFromOfferCode: boolean;
  isRefunded: boolean;
}>;

export type BillingFailure = Readonly<{ status: 'cancelled' | 'failed' | 'offline' }>;

export type PriceResult = Readonly<{ status: 'success'; displayPrice: string }> | BillingFailure;

export type PurchaseResult =
  | Readonly<{ status: 'success'; transaction: UnlockTransaction }>
  | Readonly<{ status: 'pending' }>
  | BillingFailure;

/** `transaction` is null when the account has never bought the unlock. */
export type RestoreResult =
  Readonly<{ status: 'success'; transaction: UnlockTransaction | null }> | BillingFailure;

/** Success means that the sheet was shown. A redeemed code arrives as a transaction update. */
export type RedeemResult = Readonly<{ status: 'success' }> | BillingFailure;

export type ReceiptInfo = Readonly<{
  /** The `CFBundleVersion` of the account's first download. */
  originalAppVersion: string;
  isProduction: boolean;
}>;

/** The app store's billing for the one-time unlock. No promise rejects; failures are results. */
export type Billing = Readonly<{
  getPrice(): Promise<PriceResult>;
  buy(): Promise<PurchaseResult>;
  /** May ask the user to sign in. */
  restore(): Promise<RestoreResult>;
  redeemCode(): Promise<RedeemResult>;
  /** Null when no verified receipt is available. */
  getReceiptInfo(): Promise<ReceiptInfo | null>;
  /** Reads the store's local records without prompting. Null is no proof of a refund. */
  getLatestTransaction(): Promise<UnlockTransaction | null>;
  /** Call once the transaction's effect is stored; until then the store delivers it again. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports approvals, redeemed codes and refunds. Returns the function that unsubscribes. */
  subscribeToTransactions(listener: (transaction: UnlockTransaction) => void): () => void;
}>;

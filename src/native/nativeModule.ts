import type { StorageFunctions } from '../keyboard/script/storageFunctions';

export type StoreTransaction = Readonly<{
  id: string;
  productId: string;
  /** False when StoreKit rejected the signature; the other fields are then untrusted. */
  isVerified: boolean;
  isFromOfferCode: boolean;
  hasRevocationDate: boolean;
}>;

export type StoreError = Readonly<{ status: 'networkError' | 'userCancelled' | 'otherError' }>;

type StoreResult<Fields = unknown> = Readonly<{ status: 'success' } & Fields> | StoreError;

type NativeEvents = Readonly<{
  onTransactionUpdate(event: Readonly<{ transaction: StoreTransaction }>): void;
}>;

export type StoreFunctions = Readonly<{
  isOnline(): Promise<boolean>;
  getPrice(productId: string): Promise<StoreResult<{ displayPrice: string }>>;
  buy(
    productId: string,
  ): Promise<StoreResult<{ transaction: StoreTransaction }> | Readonly<{ status: 'pending' }>>;
  restore(): Promise<StoreResult>;
  redeemCode(): Promise<StoreResult>;
  getReceiptInfo(): Promise<StoreResult<{ originalAppVersion: string; isProduction: boolean }>>;
  getLatestTransaction(productId: string): Promise<StoreTransaction | null>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Provided by Expo's `NativeModule`. */
  addListener<Name extends keyof NativeEvents>(
    eventName: Name,
    listener: NativeEvents[Name],
  ): Readonly<{ remove(): void }>;
}>;

export type SetupFunctions = Readonly<{
  /** Null when iOS does not expose the list. */
  getEnabledKeyboardIds(): readonly string[] | null;
  hasFullAccess(): Promise<boolean>;
}>;

/** Implemented in modules/keyboard/ios/Module/PimdaiNativeModule.swift. */
export type PimdaiNativeModule = StorageFunctions & StoreFunctions & SetupFunctions;

export const NATIVE_MODULE_NAME = 'PimdaiNative';

import type { Billing } from './billing/billing';
import type { Clock, FileStore, Keychain } from './storage/services';

/** Null means that iOS gave no answer. */
export type SetupStatus = Readonly<{
  isKeyboardAdded: boolean | null;
  hasFullAccess: boolean | null;
}>;

type KeyboardStatus = Readonly<{
  getSetupStatus(): Promise<SetupStatus>;
  openSystemSettings(): Promise<void>;
}>;

/** Each `subscribe` function returns the function that unsubscribes. */
export type Lifecycle = Readonly<{
  /** The URL that launched the app, if one did. */
  getLaunchUrl(): Promise<string | null>;
  /** Reports URLs that are opened while the app runs. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  /** Reports each return to the foreground. */
  subscribeToActivation(listener: () => void): () => void;
}>;

/** Everything that the container app needs from the device. An entry point passes it to `App`. */
export type AppServices = Readonly<{
  groupFiles: FileStore;
  keychain: Keychain;
  clock: Clock;
  billing: Billing;
  keyboardStatus: KeyboardStatus;
  lifecycle: Lifecycle;
  appVersion: string;
  /** The last build number that was sold as a paid app; null when there was none. */
  lastPaidBuildNumber: string | null;
}>;

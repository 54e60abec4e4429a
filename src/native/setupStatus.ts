import type { SetupStatus } from '../appServices';
import identifiers from '../identifiers.json';
import type { SetupFunctions } from './nativeModule';

const KEYBOARD_BUNDLE_ID = `${identifiers.bundleId}.${identifiers.keyboardBundleIdSuffix}`;

export async function getSetupStatus(setup: SetupFunctions): Promise<SetupStatus> {
  const isKeyboardAdded = setup.getEnabledKeyboardIds()?.includes(KEYBOARD_BUNDLE_ID) ?? null;
  if (isKeyboardAdded === false) {
    return { isKeyboardAdded, hasFullAccess: false };
  }
  return { isKeyboardAdded, hasFullAccess: await setup.hasFullAccess().catch(() => null) };
}

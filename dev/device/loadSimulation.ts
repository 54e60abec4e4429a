import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import lexiconAsset from '../../modules/keyboard/ios/Extension/assets/lexicon.bin';
import { createFakeClock } from '../fakes/fakeClock';
import {
  DEVICE_SNAPSHOT_KEY,
  restoreDevice,
  serializeDevice,
  subscribeToDevice,
} from './deviceSnapshot';
import { createSimulatedDevice } from './simulatedDevice';
import { createSimulation, type Simulation } from './simulation';

/** Restores the device as it was before the last reload, and saves each later change. */
export async function loadSimulation(): Promise<Simulation> {
  const device = createSimulatedDevice(createFakeClock(Date.now));
  restoreDevice(device, await AsyncStorage.getItem(DEVICE_SNAPSHOT_KEY));
  subscribeToDevice(device, () =>
    AsyncStorage.setItem(DEVICE_SNAPSHOT_KEY, serializeDevice(device)),
  );
  const response = await fetch(Asset.fromModule(lexiconAsset).uri);
  return createSimulation(device, await response.arrayBuffer(), () =>
    impactAsync(ImpactFeedbackStyle.Light),
  );
}

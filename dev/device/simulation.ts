import { v4 as createUuid } from 'uuid';

import type { AppServices } from '../../src/appServices';
import { createFakeKeyboardHost } from '../fakes/fakeKeyboardHost';
import { createFakeTextField } from '../fakes/fakeTextField';
import type { StartTimer } from '../fakes/fakeTimers';
import { createSimulatedKeyboard, type SimulatedKeyboard } from '../keyboard/simulatedKeyboard';
import { FIELD_TRAITS } from './fieldTypes';
import { createSimulatedServices, type SimulatedDevice } from './simulatedDevice';

/** Both processes on one device: the app's services and the running keyboard. */
export type Simulation = Readonly<{
  device: SimulatedDevice;
  services: AppServices;
  keyboard: SimulatedKeyboard;
}>;

const startTimer: StartTimer = (delayMs, callback) => {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
};

export function createSimulation(
  device: SimulatedDevice,
  lexicon: ArrayBuffer,
  onHaptic: () => void,
): Simulation {
  const field = createFakeTextField(startTimer);
  field.focusNewField(FIELD_TRAITS[device.options.getState().fieldType]);
  device.options.subscribe(({ fieldType }, previous) => {
    if (fieldType !== previous.fieldType) {
      field.focusNewField(FIELD_TRAITS[fieldType]);
    }
  });
  const onOpenUrl = device.openedUrls.emit;
  const host = createFakeKeyboardHost({ device, field, lexicon, startTimer, onHaptic, onOpenUrl });
  const keyboard = createSimulatedKeyboard(
    { ...host, extension: { ...host.extension, createUuid } },
    field,
  );
  return { device, services: createSimulatedServices(device), keyboard };
}

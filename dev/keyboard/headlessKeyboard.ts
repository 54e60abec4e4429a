import { createKeyboard } from '../../src/keyboard/createKeyboard';
import { STANDARD_PHONE_ENVIRONMENT, type KeyboardEnvironment } from '../../src/keyboard/events';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { createFakeKeyboardHost, type FakeKeyboardHostOptions } from '../fakes/fakeKeyboardHost';
import { createFakeTextField, type FakeTextField } from '../fakes/fakeTextField';
import { createFakeTimers, type FakeTimers } from '../fakes/fakeTimers';
import { TouchDriver } from './touchDriver';

/** An ordinary typing pace: every commit finishes, and two taps on Shift are a double tap. */
const KEYSTROKE_INTERVAL_MS = 200;

export type HeadlessKeyboardOptions = Omit<
  FakeKeyboardHostOptions,
  'device' | 'field' | 'startTimer'
> &
  Readonly<{ device?: FakeDevice; environment?: Partial<KeyboardEnvironment> }>;

export type HeadlessKeyboard = Readonly<{
  driver: TouchDriver;
  field: FakeTextField;
  device: FakeDevice;
  timers: FakeTimers;
  /** Hides the keyboard and shows it again, which makes it read settings and the plan. */
  reopenKeyboard(): void;
}>;

/** The real keyboard on a fake device, already shown over an empty field. */
export function createHeadlessKeyboard(options: HeadlessKeyboardOptions): HeadlessKeyboard {
  const { device = createFakeDevice() } = options;
  const environment = { ...STANDARD_PHONE_ENVIRONMENT, ...options.environment };
  const timers = createFakeTimers(device.clock);
  const field = createFakeTextField(timers.startTimer);
  const host = createFakeKeyboardHost({
    ...options,
    device,
    field,
    startTimer: timers.startTimer,
    onRender: (update) => {
      driver.applyUpdate(update);
      options.onRender?.(update);
    },
  });
  const { handleEvent } = createKeyboard(host);
  const driver = new TouchDriver(handleEvent, () => timers.advanceTime(KEYSTROKE_INTERVAL_MS));

  function reopenKeyboard(): void {
    handleEvent({ kind: 'disappear' });
    handleEvent({ kind: 'appear', environment });
  }

  field.subscribeToTextChanges(() => handleEvent({ kind: 'textChange' }));
  handleEvent({ kind: 'appear', environment });
  return { driver, field, device, timers, reopenKeyboard };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { TextInput } from 'react-native';

import {
  createSimulatedDevice,
  createSimulatedServices,
  type SimulatedDevice,
} from '../../dev/device/simulatedDevice';
import { App } from '../../src/App';
import type { TextFieldComponent } from '../../src/components/textField';
import { ONBOARDING_STEP_KEY, type OnboardingStep } from '../../src/navigation/onboardingStep';

type LaunchOptions = Readonly<{
  device?: SimulatedDevice;
  prepareDevice?(device: SimulatedDevice): void;
  /** `stored` leaves the step as the previous launch, if any, saved it. */
  onboardingStep?: OnboardingStep | 'stored';
  languageTag?: string;
  TextField?: TextFieldComponent;
}>;

/** Renders the production app on a simulated device, under Jest's fake timers. */
export async function launchApp(options: LaunchOptions = {}): Promise<SimulatedDevice> {
  const {
    device = createSimulatedDevice(),
    onboardingStep = 'done',
    languageTag = 'en-GB',
    TextField = TextInput,
  } = options;
  jest.useFakeTimers();
  jest.mocked(useLocales).mockReturnValue([{ languageTag }] as ReturnType<typeof useLocales>);
  options.prepareDevice?.(device);
  if (onboardingStep !== 'stored') {
    await AsyncStorage.setItem(ONBOARDING_STEP_KEY, onboardingStep);
  }
  await renderAsync(<App services={createSimulatedServices(device)} TextField={TextField} />);
  return device;
}

/** `name` matches the start of the accessible name, which in a row continues with its detail. */
export function getButton(name: string) {
  return screen.getAllByRole('button', { name: new RegExp(`^${name}( |$)`) })[0];
}

export async function pressButton(name: string): Promise<void> {
  await fireEventAsync.press(getButton(name));
}

export async function pressControl(role: 'radio' | 'switch', name: string): Promise<void> {
  await fireEventAsync.press(screen.getByRole(role, { name }));
}

/** Uses the row's VoiceOver action. */
export async function deleteListedWord(thai: string): Promise<void> {
  const row = screen.getByLabelText(new RegExp(`^${thai},`));
  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

export async function activateApp(device: SimulatedDevice): Promise<void> {
  await act(async () => device.activations.emit());
}

/** Advances the device's clock and the app's timers together. */
export async function advanceTime(device: SimulatedDevice, durationMs: number): Promise<void> {
  device.clock.advanceTime(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function expectText(text: string | RegExp): void {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp): void {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

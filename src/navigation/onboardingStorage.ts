import AsyncStorage from '@react-native-async-storage/async-storage';

import { getOnboardingStep, getStepRoutes, ONBOARDING_STEP_KEY } from './onboardingStep';
import type { RouteName } from './routes';

export async function readLaunchRoutes(): Promise<RouteName[]> {
  return getStepRoutes(await AsyncStorage.getItem(ONBOARDING_STEP_KEY).catch(() => null));
}

/**
 * iOS terminates the app when full access changes, so the step is stored on every navigation.
 * A failed write is ignored: the next navigation repeats it.
 */
export async function saveOnboardingStep(routeNames: readonly string[]): Promise<void> {
  await AsyncStorage.setItem(ONBOARDING_STEP_KEY, getOnboardingStep(routeNames)).catch(() => {});
}

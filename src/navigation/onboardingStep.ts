import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import type { RouteName } from './routes';

export const ONBOARDING_STEP_KEY = 'onboardingStep';

const STEP_SCHEMA = v.fallback(v.picklist(['setup', 'tryIt', 'done']), 'setup');

export type OnboardingStep = v.InferOutput<typeof STEP_SCHEMA>;

const LAUNCH_ROUTES: Readonly<Record<OnboardingStep, RouteName[]>> = {
  setup: ['Onboarding'],
  tryIt: ['Onboarding', 'TryIt'],
  done: ['Tabs'],
};

function getOnboardingStep(routeNames: readonly string[]): OnboardingStep {
  if (routeNames.includes('Tabs')) {
    return 'done';
  }
  return routeNames.includes('TryIt') ? 'tryIt' : 'setup';
}

/** The navigation stack of the stored onboarding step. */
export async function readLaunchRoutes(): Promise<RouteName[]> {
  const storedStep = await AsyncStorage.getItem(ONBOARDING_STEP_KEY).catch(() => null);
  return LAUNCH_ROUTES[v.parse(STEP_SCHEMA, storedStep)];
}

/**
 * iOS terminates the app when full access changes, so the step is stored on every navigation.
 * A failed write is ignored: onboarding then repeats once.
 */
export async function saveOnboardingStep(routeNames: readonly string[]): Promise<void> {
  await AsyncStorage.setItem(ONBOARDING_STEP_KEY, getOnboardingStep(routeNames)).catch(() => {});
}

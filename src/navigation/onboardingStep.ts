import * as v from 'valibot';

import type { RouteName } from './routes';

/** The AsyncStorage key of the step. */
export const ONBOARDING_STEP_KEY = 'onboardingStep';

const STEP_SCHEMA = v.fallback(v.picklist(['setup', 'tryIt', 'done']), 'setup');

export type OnboardingStep = v.InferOutput<typeof STEP_SCHEMA>;

const STEP_ROUTES: Readonly<Record<OnboardingStep, RouteName[]>> = {
  setup: ['Onboarding'],
  tryIt: ['Onboarding', 'TryIt'],
  done: ['Tabs'],
};

export function getOnboardingStep(routeNames: readonly string[]): OnboardingStep {
  if (routeNames.includes('Tabs')) {
    return 'done';
  }
  return routeNames.includes('TryIt') ? 'tryIt' : 'setup';
}

/** The navigation stack that resumes `storedStep`. An unknown step starts onboarding. */
export function getStepRoutes(storedStep: string | null): RouteName[] {
  return STEP_ROUTES[v.parse(STEP_SCHEMA, storedStep)];
}

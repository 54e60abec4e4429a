import type { PageOptions } from '../browser/appPage';
import { typeOnKeyboard } from '../browser/keyboardActions';
import { tapButton } from '../browser/pageActions';
import type { Scenario } from './scenario';

const SETUP_STATES = {
  'not-added': ({ system }) => system.setState({ isKeyboardAdded: false, hasFullAccess: false }),
  'no-full-access': ({ system }) => system.setState({ hasFullAccess: false }),
  unknown: ({ options }) => options.setState({ isSetupStatusKnown: false }),
  complete: undefined,
} satisfies Record<string, PageOptions['prepareDevice']>;

/** Onboarding, Setup and Try it. */
export const SETUP_SCENARIOS: readonly Scenario[] = [
  ...Object.entries(SETUP_STATES).flatMap(([stateName, prepareDevice]): Scenario[] => [
    { name: `onboarding-${stateName}`, onboardingStep: 'setup', prepareDevice },
    { name: `setup-${stateName}`, prepareDevice, run: (page) => tapButton(page, 'Setup') },
  ]),
  { name: 'try-it-empty', onboardingStep: 'tryIt' },
  {
    name: 'try-it-typing',
    onboardingStep: 'tryIt',
    run: (page) => typeOnKeyboard(page, 'sawatdeekrap'),
  },
  {
    name: 'try-it-phrase-completed',
    onboardingStep: 'tryIt',
    run: (page) => typeOnKeyboard(page, 'sawatdeekrap  kinkhao'),
  },
  {
    name: 'try-it-all-completed',
    onboardingStep: 'tryIt',
    run: (page) => typeOnKeyboard(page, 'sawatdeekrap  kinkhao  aroi mak  kidteung na '),
  },
  { name: 'try-it-not-added', onboardingStep: 'tryIt', prepareDevice: SETUP_STATES['not-added'] },
  { name: 'home-not-added', prepareDevice: SETUP_STATES['not-added'] },
  { name: 'home-no-full-access', prepareDevice: SETUP_STATES['no-full-access'] },
];

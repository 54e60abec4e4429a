import { seedSampleWords } from '../../dev/device/sampleWords';
import type { SimulatedDevice } from '../../dev/device/simulatedDevice';
import { seedPlan } from '../../dev/fakes/seedDevice';
import { ENGLISH_STRINGS } from '../../src/i18n/appEnglish';
import { THAI_STRINGS } from '../../src/i18n/appThai';
import type { PageOptions } from '../browser/appPage';
import { typeOnKeyboard } from '../browser/keyboardActions';
import { openTab, tapButton } from '../browser/pageActions';
import type { Scenario } from './scenario';

function prepareDevice(device: SimulatedDevice): void {
  seedPlan(device, { kind: 'trial', elapsedDays: 2 });
  seedSampleWords(device);
}

function createScreenScenarios(prefix: string, options: PageOptions): Scenario[] {
  const strings = options.language === 'th' ? THAI_STRINGS : ENGLISH_STRINGS;
  const scenarios: Scenario[] = [
    { name: 'onboarding', onboardingStep: 'setup' },
    { name: 'try-it', onboardingStep: 'tryIt', run: (page) => typeOnKeyboard(page, 'kinkhao') },
    { name: 'home' },
    { name: 'setup', run: (page) => tapButton(page, strings.setup.title) },
    { name: 'unlock', run: (page) => tapButton(page, strings.unlock.title) },
    { name: 'settings', run: (page) => openTab(page, strings.settings.title) },
    { name: 'learned-words', run: (page) => openTab(page, strings.learnedWords.title) },
  ];
  return scenarios.map((scenario) => ({
    ...scenario,
    ...options,
    prepareDevice,
    name: `${prefix}-${scenario.name}`,
  }));
}

/** Every screen in Thai and at other sizes, and the development tools. */
export const LAYOUT_SCENARIOS: readonly Scenario[] = [
  ...createScreenScenarios('thai', { language: 'th' }),
  ...createScreenScenarios('small-phone', { viewport: 'smallPhone', colorScheme: 'light' }),
  ...createScreenScenarios('tablet', { viewport: 'tablet', colorScheme: 'light' }),
  { name: 'dev-desktop', viewport: 'desktop', colorScheme: 'light', onboardingStep: 'tryIt' },
  { name: 'dev-menu', colorScheme: 'light', run: (page) => tapButton(page, 'Developer menu') },
  {
    name: 'dev-system-settings',
    colorScheme: 'light',
    onboardingStep: 'setup',
    run: (page) => tapButton(page, 'Open Settings'),
  },
];

import type { Page } from 'playwright-core';

import type { SimulatedDevice } from '../../dev/device/simulatedDevice';
import { seedPlan } from '../../dev/fakes/seedDevice';
import { DAILY_WORD_LIMIT } from '../../src/plan/usage';
import { DEFAULT_SETTINGS, KEY_COLOURS, writeSettings } from '../../src/settings/settings';
import { getKey, openGrid, openSegmentEditor, typeOnKeyboard } from '../browser/keyboardActions';
import { getCenter, Touchscreen } from '../browser/touchscreen';
import type { Scenario } from './scenario';

type Step = (page: Page) => Promise<void>;

const LONG_SENTENCE = 'prungneeraopaikinkhaoteeranmaikanmai';

function createTypingStep(text: string, nextStep?: Step): Step {
  return async (page) => {
    await typeOnKeyboard(page, text);
    await nextStep?.(page);
  };
}

function createTapStep(...keyLabels: string[]): Step {
  return async (page) => {
    for (const label of keyLabels) {
      await getKey(page, label).tap();
    }
  };
}

async function holdLetter(page: Page): Promise<void> {
  const touchscreen = await Touchscreen.connect(page);
  await touchscreen.sendTouches('touchStart', [await getCenter(getKey(page, 'k'))]);
}

async function editKhaoSegment(page: Page): Promise<void> {
  await openSegmentEditor(page);
  await page
    .getByTestId('candidate-bar')
    .getByRole('button', { name: /, khao$/ })
    .tap();
}

async function tapBanner(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Unlock in the app' }).tap();
}

function reachLimit(device: SimulatedDevice): void {
  seedPlan(device, { kind: 'free', wordsUsed: DAILY_WORD_LIMIT });
}

function revokeFullAccess(device: SimulatedDevice): void {
  device.system.setState({ hasFullAccess: false });
}

const STATES = {
  idle: {},
  composing: { run: createTypingStep('sawatdeekrap kinkhao') },
  'long-sentence': { run: createTypingStep(LONG_SENTENCE) },
  'key-preview': {
    prepareDevice: (device) => device.options.setState({ fieldType: 'message' }),
    run: createTypingStep('sawatdeekrap', holdLetter),
  },
  shift: { run: createTapStep('Shift') },
  'caps-lock': { run: (page) => getKey(page, 'Shift').dblclick() },
  numbers: { run: createTapStep('Numbers') },
  symbols: { run: createTapStep('Numbers', 'Symbols') },
  'thai-digits': { run: createTapStep('Numbers', 'Thai digits', '๕') },
  'english-mode': { run: createTapStep('English typing', ...'hello') },
  'english-guess': { run: createTypingStep('recieve') },
  'email-field': { prepareDevice: (device) => device.options.setState({ fieldType: 'email' }) },
  suggestions: { run: createTypingStep('khopkhun ') },
  grid: { run: createTypingStep('khao', openGrid) },
  'sentence-grid': { run: createTypingStep(LONG_SENTENCE, openGrid) },
  'segment-editor': { run: createTypingStep('paikinkhaokan', editKhaoSegment) },
  'long-segment-editor': { run: createTypingStep(LONG_SENTENCE, editKhaoSegment) },
  'limit-banner': { prepareDevice: reachLimit, run: createTypingStep('recieve') },
  'open-app-manually': {
    prepareDevice: (device) => {
      reachLimit(device);
      revokeFullAccess(device);
    },
    run: createTypingStep('hi', tapBanner),
  },
  'full-access-notice': { prepareDevice: revokeFullAccess, run: createTypingStep('aroimak') },
  'dictionary-unavailable': {
    prepareDevice: (device) => device.system.setState({ isLexiconAvailable: false }),
    run: createTypingStep('hello'),
  },
  floating: {
    viewport: 'tablet',
    prepareDevice: (device) => device.options.setState({ isKeyboardFloating: true }),
    run: createTypingStep('kinkhao'),
  },
} satisfies Record<string, Omit<Scenario, 'name'>>;

/** The named states again, at another size or in another language. */
function createSamples(
  prefix: string,
  options: Pick<Scenario, 'viewport' | 'language'>,
  stateNames: readonly (keyof typeof STATES)[],
): Scenario[] {
  return stateNames.map((name) => ({ ...STATES[name], ...options, name: `${prefix}-${name}` }));
}

const MESSAGE_STATES = ['limit-banner', 'full-access-notice', 'dictionary-unavailable'] as const;

const SCENARIOS: readonly Scenario[] = [
  ...Object.entries(STATES).map(([name, state]) => ({ ...state, name })),
  ...createSamples('320', { viewport: 'smallPhone' }, [
    'long-sentence',
    'thai-digits',
    'segment-editor',
    ...MESSAGE_STATES,
  ]),
  ...createSamples('thai', { language: 'th' }, ['segment-editor', ...MESSAGE_STATES]),
  ...createSamples('landscape', { viewport: 'phoneLandscape' }, ['composing', 'segment-editor']),
  ...createSamples('tablet', { viewport: 'tablet' }, [
    'long-sentence',
    'thai-digits',
    'segment-editor',
  ]),
  ...createSamples('tablet-landscape', { viewport: 'tabletLandscape' }, ['composing']),
  ...KEY_COLOURS.map((keyColour): Scenario => ({
    name: `colour-${keyColour}`,
    prepareDevice: (device) => writeSettings(device.groupFiles, { ...DEFAULT_SETTINGS, keyColour }),
    run: createTypingStep('sabai'),
  })),
];

export const KEYBOARD_SCENARIOS: readonly Scenario[] = SCENARIOS.map((scenario) => ({
  ...scenario,
  name: `keyboard-${scenario.name}`,
  onboardingStep: 'tryIt',
}));

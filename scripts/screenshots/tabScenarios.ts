import type { Page } from 'playwright-core';

import { seedSampleWords } from '../../dev/device/sampleWords';
import { ENGLISH_STRINGS } from '../../src/i18n/appEnglish';
import { KEY_COLOURS } from '../../src/settings/settings';
import { openTab, swipeLeft, tapButton } from '../browser/pageActions';
import type { Scenario } from './scenario';

const { keyColours, themes } = ENGLISH_STRINGS.settings;

function selectRadio(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).tap();
}

const SETTINGS_SCENARIOS: readonly Scenario[] = [
  ...KEY_COLOURS.map((keyColour): Scenario => ({
    name: `settings-${keyColour}`,
    run: (page) => selectRadio(page, keyColours[keyColour]),
  })),
  {
    name: 'settings-dark-theme-on',
    colorScheme: 'light',
    run: (page) => selectRadio(page, themes.dark),
  },
  {
    name: 'settings-light-theme-on',
    colorScheme: 'dark',
    run: (page) => selectRadio(page, themes.light),
  },
  {
    name: 'settings-no-full-access',
    prepareDevice: ({ system }) => system.setState({ hasFullAccess: false }),
    run: (page) => page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-save-failed',
    prepareDevice: ({ groupFiles }) => groupFiles.store.setState({ failsWrites: true }),
    run: (page) => selectRadio(page, keyColours.pink),
  },
  { name: 'about', run: (page) => tapButton(page, 'About') },
  {
    name: 'about-credits',
    async run(page) {
      await tapButton(page, 'About');
      await page.getByText('Common Voice', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
];

const LEARNED_WORDS_SCENARIOS: readonly Scenario[] = [
  { name: 'learned-words-empty' },
  { name: 'learned-words-list', prepareDevice: seedSampleWords },
  {
    name: 'learned-words-search',
    prepareDevice: seedSampleWords,
    run: (page) => page.getByRole('searchbox').fill('mai'),
  },
  {
    name: 'learned-words-no-match',
    prepareDevice: seedSampleWords,
    run: (page) => page.getByRole('searchbox').fill('ทะเล'),
  },
  {
    name: 'learned-words-swiped',
    prepareDevice: seedSampleWords,
    run: (page) => swipeLeft(page.getByLabel('พลอย, ploy')),
  },
  {
    name: 'learned-words-clear-all',
    prepareDevice: seedSampleWords,
    run: (page) => tapButton(page, 'Clear all'),
  },
  {
    name: 'learned-words-out-of-date',
    prepareDevice(device) {
      seedSampleWords(device);
      device.system.setState({ hasFullAccess: false });
    },
  },
  {
    name: 'learned-words-read-failed',
    prepareDevice: ({ groupFiles }) => groupFiles.store.setState({ failsReads: true }),
  },
];

function startOnTab(tabName: string, scenario: Scenario): Scenario {
  return {
    ...scenario,
    async run(page) {
      await openTab(page, tabName);
      await scenario.run?.(page);
    },
  };
}

/** Settings, About and Learned words. */
export const TAB_SCENARIOS: readonly Scenario[] = [
  ...SETTINGS_SCENARIOS.map((scenario) => startOnTab('Settings', scenario)),
  ...LEARNED_WORDS_SCENARIOS.map((scenario) => startOnTab('Learned words', scenario)),
];

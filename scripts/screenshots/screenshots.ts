/** Usage: npm run screenshots -- DIRECTORY [--filter PATTERN] */
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { openAppPage } from '../browser/appPage';
import { startAppServer } from '../browser/appServer';
import { launchChromium } from '../browser/chromium';
import { getPathArgument, runCommand } from '../runCommand';
import { APP_SCENARIOS } from './appScenarios';
import { KEYBOARD_SCENARIOS } from './keyboardScenarios';
import type { Scenario } from './scenario';

/** Longer than a dialog's fade and a button's pressed state. */
const SETTLE_DELAY_MS = 350;
const WORKER_COUNT = 2;

/** One scenario for each file to write, named after it. */
function selectScenarios(namePattern: RegExp): Scenario[] {
  return [...APP_SCENARIOS, ...KEYBOARD_SCENARIOS]
    .flatMap((scenario) =>
      (scenario.colorScheme ? [scenario.colorScheme] : (['light', 'dark'] as const)).map(
        (colorScheme) => ({
          ...scenario,
          colorScheme,
          name: `${scenario.name}-${colorScheme}`,
        }),
      ),
    )
    .filter(({ name }) => namePattern.test(name));
}

async function captureScenario(
  browser: Browser,
  appUrl: string,
  scenario: Scenario,
  outputPath: string,
): Promise<void> {
  const { page, close } = await openAppPage(browser, appUrl, scenario);
  try {
    await scenario.run?.(page);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({
      path: outputPath,
      style: '[data-testid="menu-button"] { opacity: 0 }',
    });
  } finally {
    await close();
  }
}

/** Captures the scenarios that remain in `queue`, which other workers share. */
async function runWorker(
  browser: Browser,
  appUrl: string,
  queue: Iterable<Scenario>,
  outputDirectory: string,
): Promise<void> {
  for (const scenario of queue) {
    const outputPath = path.join(outputDirectory, `${scenario.name}.png`);
    try {
      await captureScenario(browser, appUrl, scenario, outputPath);
      console.log(outputPath);
    } catch (error) {
      console.error(`Scenario ${scenario.name} failed. ${error}`);
      process.exitCode = 1;
    }
  }
}

async function captureScenarios(
  scenarios: readonly Scenario[],
  outputDirectory: string,
): Promise<void> {
  const browser = await launchChromium();
  try {
    const server = await startAppServer();
    const queue = scenarios.values();
    await Promise.all(
      Array.from({ length: WORKER_COUNT }, () =>
        runWorker(browser, server.url, queue, outputDirectory),
      ),
    );
    await server.close();
  } finally {
    await browser.close();
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { filter: { type: 'string', default: '' } },
  });
  const outputDirectory = getPathArgument(positionals, 'DIRECTORY');
  const scenarios = selectScenarios(new RegExp(values.filter));
  if (scenarios.length === 0) {
    throw new Error(`No scenario name matches --filter ${values.filter}`);
  }
  await captureScenarios(scenarios, outputDirectory);
}

runCommand(main);

import type { Browser, Page } from 'playwright-core';

import { DEVICE_SNAPSHOT_KEY, serializeDevice } from '../../dev/device/deviceSnapshot';
import { createSimulatedDevice, type SimulatedDevice } from '../../dev/device/simulatedDevice';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import type { Language } from '../../src/i18n/language';
import { ONBOARDING_STEP_KEY, type OnboardingStep } from '../../src/navigation/onboardingStep';
import type { ColorScheme } from '../../src/theme/colors';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
  desktop: { width: 1280, height: 900 },
};

const LOCALES: Readonly<Record<Language, string>> = { en: 'en-GB', th: 'th-TH' };

/** A fixed morning, so that screenshots repeat and no run crosses midnight. */
const START_TIME_MS = new Date(2027, 0, 11, 9, 41).getTime();

export type PageOptions = Readonly<{
  viewport?: keyof typeof VIEWPORTS;
  language?: Language;
  colorScheme?: ColorScheme;
  /** The default, `done`, opens Home. */
  onboardingStep?: OnboardingStep;
  /** Runs in Node; the page starts from the resulting state. */
  prepareDevice?(device: SimulatedDevice): void;
}>;

export type AppPage = Readonly<{
  page: Page;
  /** Throws when the page logged an error or requested another origin. */
  close(): Promise<void>;
}>;

function createLocalStorage(options: PageOptions): { name: string; value: string }[] {
  const device = createSimulatedDevice(createFakeClock(Date.now));
  device.clock.setTimeMs(START_TIME_MS);
  options.prepareDevice?.(device);
  return [
    { name: DEVICE_SNAPSHOT_KEY, value: serializeDevice(device) },
    { name: ONBOARDING_STEP_KEY, value: options.onboardingStep ?? 'done' },
  ];
}

/** Returns a list that grows as errors occur. Requests to other origins are blocked. */
async function collectErrors(page: Page, appUrl: string): Promise<readonly string[]> {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(`Uncaught exception: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      errors.push(`Console error: ${message.text()}`);
    }
  });
  await page.route(
    (url) => url.origin !== appUrl,
    (route) => {
      errors.push(`Request to another origin: ${route.request().url()}`);
      return route.abort();
    },
  );
  // A development bundle opens Metro's hot-reload sockets. Routed sockets connect to nothing.
  await page.routeWebSocket(/./, (socket) => {
    if (new URL(socket.url()).host !== new URL(appUrl).host) {
      errors.push(`WebSocket to another host: ${socket.url()}`);
    }
  });
  return errors;
}

/** Opens the development app in a browser context of its own. */
export async function openAppPage(
  browser: Browser,
  appUrl: string,
  options: PageOptions,
): Promise<AppPage> {
  const { viewport = 'phone', language = 'en', colorScheme = 'light' } = options;
  const page = await browser.newPage({
    viewport: VIEWPORTS[viewport],
    deviceScaleFactor: 2,
    hasTouch: viewport !== 'desktop',
    isMobile: viewport !== 'desktop',
    locale: LOCALES[language],
    colorScheme,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [{ origin: appUrl, localStorage: createLocalStorage(options) }],
    },
  });
  const errors = await collectErrors(page, appUrl);

  async function close(): Promise<void> {
    await page.close();
    if (errors.length > 0) {
      throw new Error(errors.join('\n'));
    }
  }

  try {
    await page.goto(appUrl);
    await page.getByRole('heading').first().waitFor();
  } catch (error) {
    await close();
    throw error;
  }
  return { page, close };
}

import type { Browser, Page } from 'playwright-core';

import { type AppPage, openAppPage, type PageOptions } from '../../../scripts/browser/appPage';
import { launchChromium } from '../../../scripts/browser/chromium';

/**
 * Registers the hooks that run Chromium for one test file, and returns the function that opens the
 * app. A console error or a request to another origin fails the test that caused it.
 */
export function setUpBrowser(): (options?: PageOptions) => Promise<Page> {
  let browser: Browser;
  const appPages: AppPage[] = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(appPages.splice(0).map((appPage) => appPage.close())));
  afterAll(() => browser?.close());

  return async (options = {}) => {
    const appPage = await openAppPage(browser, String(process.env.PIMDAI_APP_URL), options);
    appPages.push(appPage);
    return appPage.page;
  };
}

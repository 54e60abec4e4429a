import type { Locator, Page } from 'playwright-core';

import { getCenter, Touchscreen } from './touchscreen';

const SWIPE_STEP_COUNT = 8;
const SWIPE_STEP_WIDTH = 16;
/** A touch that ends while moving starts a fling, and Chromium discards the tap that stops one. */
const SWIPE_HOLD_MS = 200;

/** `name` matches the start of the accessible name, which in a row continues with its detail. */
export async function tapButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${name}( |$)`) }).tap();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

export function findVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function swipeLeft(locator: Locator): Promise<void> {
  const { x, y } = await getCenter(locator);
  const touchscreen = await Touchscreen.connect(locator.page());
  await touchscreen.sendTouches('touchStart', [{ x, y }]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    await touchscreen.sendTouches('touchMove', [{ x: x - step * SWIPE_STEP_WIDTH, y }]);
  }
  await locator.page().waitForTimeout(SWIPE_HOLD_MS);
  await touchscreen.sendTouches('touchEnd', []);
}

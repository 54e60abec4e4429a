import type { Locator, Page } from 'playwright-core';

const SWIPE_STEP_COUNT = 8;
const SWIPE_STEP_WIDTH = 16;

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
  const bounds = await locator.boundingBox();
  if (bounds === null) {
    throw new Error(`Cannot swipe ${locator}: it is not visible`);
  }
  const session = await locator.page().context().newCDPSession(locator.page());
  const y = bounds.y + bounds.height / 2;
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    const x = bounds.x + bounds.width * 0.75 - step * SWIPE_STEP_WIDTH;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

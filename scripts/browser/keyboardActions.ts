import type { Locator, Page } from 'playwright-core';

import { getCenter, Touchscreen } from './touchscreen';

/** Accessibility labels, in English or Thai, of the keys that are not named by their character. */
const KEY_LABELS: Readonly<Record<string, RegExp | undefined>> = {
  ' ': /^(Space|เว้นวรรค)$/,
  '\b': /^(Delete|ลบ)$/,
};

export function getKey(page: Page, accessibilityLabel: string | RegExp): Locator {
  return page
    .getByTestId('keyboard')
    .getByTestId('keys')
    .getByLabel(accessibilityLabel, { exact: true })
    .first();
}

/** Candidate 1 has `index` 0. The raw text before it is not counted. */
export function getCandidate(page: Page, index: number): Locator {
  return page
    .getByTestId('keyboard')
    .getByTestId('candidate-bar')
    .getByRole('button')
    .nth(index + 1);
}

export async function getFieldText(page: Page): Promise<string> {
  return (await page.getByTestId('field-text').textContent()) ?? '';
}

/** Taps keys of the visible page. A space is Space and `\b` is Backspace. */
export async function typeOnKeyboard(page: Page, text: string): Promise<void> {
  for (const character of text) {
    // `Locator.tap` would wait two frames before each key.
    const { x, y } = await getCenter(getKey(page, KEY_LABELS[character] ?? character));
    await page.touchscreen.tap(x, y);
  }
}

export async function openSegmentEditor(page: Page): Promise<void> {
  const touchscreen = await Touchscreen.connect(page);
  await touchscreen.sendTouches('touchStart', [await getCenter(getCandidate(page, 0))]);
  await page.getByTestId('candidate-panel').waitFor();
  await touchscreen.sendTouches('touchEnd', []);
}

export async function openGrid(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'More words' }).tap();
}

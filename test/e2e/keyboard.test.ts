import type { Page } from 'playwright-core';

import {
  getCandidate,
  getFieldText,
  getKey,
  openGrid,
  openSegmentEditor,
  typeOnKeyboard,
} from '../../scripts/browser/keyboardActions';
import { getCenter, Touchscreen } from '../../scripts/browser/touchscreen';
import { setUpBrowser } from './support/browser';

const openApp = setUpBrowser();

async function openTryIt(typedText = '') {
  const page = await openApp({ onboardingStep: 'tryIt' });
  await typeOnKeyboard(page, typedText);
  return page;
}

function waitForTimers(page: Page) {
  return page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

/** A commit into an empty field finishes on a timer. */
async function getSettledText(page: Page) {
  await waitForTimers(page);
  return getFieldText(page);
}

function getKeyboardButton(page: Page, name: RegExp) {
  return page.getByTestId('keyboard').getByRole('button', { name });
}

test('tapping a candidate commits it', async () => {
  const page = await openTryIt('kinkhao');

  await getCandidate(page, 0).tap();

  expect(await getSettledText(page)).toBe('กินข้าว');
});

test('tapping the raw text keeps the Latin letters', async () => {
  const page = await openTryIt('khao');

  await getKeyboardButton(page, /^Keep khao$/).tap();
  await typeOnKeyboard(page, ' ');

  expect((await getSettledText(page)).trim()).toBe('khao');
});

test('a long press opens the segment editor, which changes one word', async () => {
  const page = await openTryIt('kinkhao');

  await openSegmentEditor(page);
  await getKeyboardButton(page, /^ข้าว, khao$/).tap();
  await getKeyboardButton(page, /^ข่าว(,|$)/).tap();
  await getKeyboardButton(page, /^Insert /).tap();

  expect(await getSettledText(page)).toBe('กินข่าว');
});

test('lifting the finger after a long press selects no other segment', async () => {
  const page = await openTryIt('paikinkhaokan');
  const touchscreen = await Touchscreen.connect(page);
  const panel = page.getByTestId('candidate-panel');
  await touchscreen.sendTouches('touchStart', [await getCenter(getCandidate(page, 0))]);
  const optionsText = await panel.textContent();

  await touchscreen.sendTouches('touchEnd', []);
  await waitForTimers(page);

  expect(await panel.textContent()).toBe(optionsText);
});

test('cancelling the segment editor returns to the composition', async () => {
  const page = await openTryIt('kinkhao');

  await openSegmentEditor(page);
  await getKeyboardButton(page, /^Cancel$/).tap();
  await typeOnKeyboard(page, ' ');

  expect(await getSettledText(page)).toBe('กินข้าว');
});

test('the grid commits a word chosen by its meaning', async () => {
  const page = await openTryIt('khao');

  await openGrid(page);
  await getKeyboardButton(page, /, .*white/).tap();

  expect(await getSettledText(page)).toBe('ขาว');
});

test('dragging on Space moves the caret', async () => {
  const page = await openTryIt();
  await getKey(page, 'English typing').tap();
  await typeOnKeyboard(page, 'abcd');
  const touchscreen = await Touchscreen.connect(page);
  const { x, y } = await getCenter(getKey(page, 'Space'));

  await touchscreen.sendTouches('touchStart', [{ x, y }]);
  await touchscreen.sendTouches('touchMove', [{ x: x - 36, y }]);
  await touchscreen.sendTouches('touchEnd', []);
  await typeOnKeyboard(page, 'x');

  expect(await getSettledText(page)).toBe('abxcd');
});

test('a touch survives the page change when it slides from 123 to a digit', async () => {
  const page = await openTryIt();
  const touchscreen = await Touchscreen.connect(page);

  await touchscreen.sendTouches('touchStart', [await getCenter(getKey(page, 'Numbers'))]);
  await touchscreen.sendTouches('touchMove', [await getCenter(getKey(page, '5'))]);
  await touchscreen.sendTouches('touchEnd', []);

  expect(await getSettledText(page)).toBe('5');
});

test('two fingers that are down together type in order', async () => {
  const page = await openTryIt();
  const touchscreen = await Touchscreen.connect(page);
  const first = await getCenter(getKey(page, 'k'));
  const second = await getCenter(getKey(page, 'a'));

  await touchscreen.sendTouches('touchStart', [first]);
  await touchscreen.sendTouches('touchStart', [first, second]);
  await touchscreen.sendTouches('touchEnd', []);

  expect(await getSettledText(page)).toBe('ka');
});

test('a mouse and physical keys type on a desktop', async () => {
  const page = await openApp({ onboardingStep: 'tryIt', viewport: 'desktop' });

  await getKey(page, 'k').click();
  await page.keyboard.type('inkhao ');

  expect(await getSettledText(page)).toBe('กินข้าว');
});

test('tapping the field brings back a dismissed tablet keyboard', async () => {
  const page = await openApp({ onboardingStep: 'tryIt', viewport: 'tablet' });
  await typeOnKeyboard(page, 'a');

  await getKey(page, 'Hide keyboard').tap();
  await page.getByTestId('keyboard').waitFor({ state: 'detached' });
  await page.getByTestId('field-text').tap();
  await typeOnKeyboard(page, '\b');

  expect(await getSettledText(page)).toBe('');
});

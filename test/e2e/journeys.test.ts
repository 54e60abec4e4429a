import type { Page } from 'playwright-core';

import { seedSampleWords } from '../../dev/device/sampleWords';
import { seedPlan } from '../../dev/fakes/seedDevice';
import { getCandidate, getFieldText, typeOnKeyboard } from '../../scripts/browser/keyboardActions';
import { findVisibleText, openTab, swipeLeft, tapButton } from '../../scripts/browser/pageActions';
import { getKeyboardPalette } from '../../src/theme/keyboardPalettes';
import { setUpBrowser } from './support/browser';

const openApp = setUpBrowser();

/** Fails with Playwright's timeout when `text` does not appear. */
async function expectText(page: Page, text: string) {
  await findVisibleText(page, text).first().waitFor();
}

async function expectFieldText(page: Page, expected: string) {
  await page.getByTestId('field-text').filter({ hasText: expected }).waitFor();
  expect((await getFieldText(page)).trim()).toBe(expected);
}

function getKeyboardBackground(page: Page) {
  return page
    .getByTestId('keyboard')
    .locator('..')
    .evaluate((element) => getComputedStyle(element).backgroundColor);
}

test('first launch to first Thai sentence', async () => {
  const page = await openApp({
    onboardingStep: 'setup',
    prepareDevice: ({ system }) =>
      system.setState({ isKeyboardAdded: false, hasFullAccess: false }),
  });
  await expectText(page, 'Not added');

  await tapButton(page, 'Open Settings');
  await page.getByRole('switch', { name: 'Pimdai keyboard' }).tap();
  await page.getByRole('switch', { name: 'Allow Full Access' }).tap();
  await tapButton(page, 'Back to Pimdai');
  await expectText(page, 'Added');
  await expectText(page, 'On');

  await tapButton(page, 'Next');
  await typeOnKeyboard(page, 'sawatdeekrap ');
  await expectFieldText(page, 'สวัสดีครับ');
  await expectText(page, '1/4');

  await tapButton(page, 'Done');
  await page.getByLabel('7 days left').waitFor();
});

test('limit to banner to purchase', async () => {
  const page = await openApp({
    prepareDevice: (device) => seedPlan(device, { kind: 'free', wordsUsed: 19 }),
  });
  await tapButton(page, 'Try it');
  await typeOnKeyboard(page, 'khrap ');

  await tapButton(page, "Today's 20 free Thai words are used. Unlock in the app.");
  await expectText(page, '฿199');
  await tapButton(page, 'Buy');
  await expectText(page, 'Unlocked');

  await tapButton(page, 'Try it');
  await typeOnKeyboard(page, 'kinkhao ');
  await expectFieldText(page, 'กินข้าว');
});

test('pick, find and delete a learned word', async () => {
  const page = await openApp({ prepareDevice: seedSampleWords });
  await tapButton(page, 'Try it');
  await typeOnKeyboard(page, 'aroi');
  await getCandidate(page, 0).tap();
  await expectFieldText(page, 'อร่อย');
  await tapButton(page, 'Done');

  await openTab(page, 'Learned words');
  await page.getByRole('searchbox').fill('AROI');
  await expectText(page, '1 word');

  await swipeLeft(page.getByLabel('อร่อย, aroi, 1 pick, Today'));
  await findVisibleText(page, 'Delete').tap();
  await expectText(page, 'No words match');

  await page.reload();
  await expectText(page, '9 words');
});

test('change a setting and see the keyboard follow', async () => {
  const page = await openApp();
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await page.getByRole('radio', { name: 'Lotus' }).tap();
  await page.getByRole('switch', { name: 'Spaces between Thai words' }).tap();

  await openTab(page, 'Home');
  await tapButton(page, 'Try it');
  await typeOnKeyboard(page, 'sawatdeekrap ');

  await expectFieldText(page, 'สวัสดี ครับ');
  const channels = Buffer.from(getKeyboardPalette('pink', 'dark').background.slice(1), 'hex');
  expect(await getKeyboardBackground(page)).toBe(`rgb(${channels.join(', ')})`);
});

test('words typed in Try it are counted on Home', async () => {
  const page = await openApp({
    prepareDevice: (device) => seedPlan(device, { kind: 'free', wordsUsed: 3 }),
  });
  await tapButton(page, 'Try it');
  await typeOnKeyboard(page, 'khrap ');
  await expectFieldText(page, 'ครับ');

  await tapButton(page, 'Done');

  await expectText(page, '4/20');
});

test('a plan set in the developer menu survives a reload', async () => {
  const page = await openApp();
  await tapButton(page, 'Developer menu');
  await tapButton(page, 'Free 19/20');
  await tapButton(page, 'Back to Pimdai');
  await expectText(page, '19/20');

  await page.reload();

  await expectText(page, '19/20');
});

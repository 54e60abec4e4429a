import { screen } from '@testing-library/react-native';

import { FIELD_TRAITS } from '../../dev/device/fieldTypes';
import type { SimulatedDevice } from '../../dev/device/simulatedDevice';
import { PURCHASE_TRANSACTION } from '../../dev/fakes/fakeBilling';
import { seedPlan } from '../../dev/fakes/seedDevice';
import { createHeadlessKeyboard } from '../../dev/keyboard/headlessKeyboard';
import { readLexiconFile } from '../../scripts/lexicon/lexiconFile';
import { getNextMidnightMs } from '../../src/plan/localDate';
import { DAY_MS } from '../../src/plan/trial';
import { getKeyboardPalette } from '../../src/theme/keyboardPalettes';
import {
  activateApp,
  advanceTime,
  deleteListedWord,
  expectText,
  launchApp,
  pressButton,
  pressControl,
} from '../app/appDriver';

const LIMIT_BANNER = "Today's 20 free Thai words are used. Unlock in the app.";
const COMMIT_DURATION_MS = 200;

const lexicon = readLexiconFile();

/** Starts the app and the keyboard, with the real lexicon, on one device and its app group. */
async function launchBothProcesses(prepareDevice?: (device: SimulatedDevice) => void) {
  const device = await launchApp({ prepareDevice });
  const onHaptic = jest.fn();
  const { driver, field, timers, reopenKeyboard } = createHeadlessKeyboard({
    device,
    lexicon,
    onHaptic,
  });

  /** Types into an empty field and returns the candidates. */
  function typeInNewField(text: string) {
    field.focusNewField();
    driver.typeText(text);
    return driver.getCandidateTexts();
  }

  function pickCandidate(index: number) {
    driver.sendEvent({ kind: 'performAction', action: { kind: 'selectCandidate', index } });
    timers.advanceTime(COMMIT_DURATION_MS);
  }

  function getBarMessages() {
    return driver.getViewModel().bar.accessories.map(({ tile }) => tile.label);
  }

  /** Hiding the keyboard makes it save its records. */
  async function switchToApp() {
    reopenKeyboard();
    await activateApp(device);
  }

  return {
    device,
    driver,
    field,
    onHaptic,
    reopenKeyboard,
    typeInNewField,
    pickCandidate,
    getBarMessages,
    switchToApp,
  };
}

test('1. Segmentation', async () => {
  const { typeInNewField } = await launchBothProcesses();

  expect(typeInNewField('sawatdeekrap')[0]).toBe('สวัสดีครับ');
});

test.each(['kap', 'krap', 'khrap', 'krub'])('2. Spelling variants: %s', async (spelling) => {
  const { typeInNewField } = await launchBothProcesses();

  expect(typeInNewField(spelling)).toContain('ครับ');
});

test('3. Context', async () => {
  const { typeInNewField } = await launchBothProcesses();

  expect(typeInNewField('kinkhao')[0]).toBe('กินข้าว');
});

test('4. Typo tolerance', async () => {
  const { typeInNewField } = await launchBothProcesses();

  expect(typeInNewField('sawatfeekrap')[0]).toBe('สวัสดีครับ');
});

test('5. English guess', async () => {
  const { typeInNewField } = await launchBothProcesses();

  expect(typeInNewField('recieve')[1]).toBe('receive');
});

test('6. Learning', async () => {
  const { typeInNewField, pickCandidate, switchToApp, reopenKeyboard } =
    await launchBothProcesses();
  const originalOrder = typeInNewField('khao');
  const secondWord = originalOrder[1];

  for (let pickCount = 0; pickCount < 3; pickCount++) {
    pickCandidate(typeInNewField('khao').indexOf(secondWord));
  }
  expect(typeInNewField('khao')[0]).toBe(secondWord);

  await switchToApp();
  await pressButton('Learned words');
  expect(screen.getByLabelText(`${secondWord}, khao, 3 picks, Today`)).toBeOnTheScreen();

  await deleteListedWord(secondWord);
  reopenKeyboard();
  expect(typeInNewField('khao')).toEqual(originalOrder);
});

test('7. Free-plan limit', async () => {
  const { device, driver, field, getBarMessages, switchToApp } = await launchBothProcesses(
    (device) => seedPlan(device, { kind: 'free', wordsUsed: 19 }),
  );

  driver.typeText('phomrakkhun ');
  expect(field.getText().trim()).toBe('ผม rakkhun');
  expect(getBarMessages()).toContain(LIMIT_BANNER);

  await switchToApp();
  expectText('20/20');

  const nowMs = device.clock.getTimeMs();
  await advanceTime(device, getNextMidnightMs(nowMs) - nowMs);
  expectText('0/20');
});

test('8. Trial', async () => {
  // The keyboard's first appearance with full access starts the trial.
  const { device } = await launchBothProcesses();

  await advanceTime(device, 6 * DAY_MS);
  expect(screen.getByLabelText('1 day left')).toBeOnTheScreen();

  await advanceTime(device, 2 * DAY_MS);
  expectText('Free');
  expectText('0/20');
});

test('9. Full access off', async () => {
  const { driver, field, getBarMessages } = await launchBothProcesses(({ system }) =>
    system.setState({ hasFullAccess: false }),
  );
  expect(getBarMessages()).toContain('Turn on full access to use your free week.');
  expectText('Free');

  driver.typeText('khrap!'.repeat(21));

  expect(field.getText()).toBe(`${'ครับ!'.repeat(20)}khrap!`);
  expect(getBarMessages()).toContain(LIMIT_BANNER);
});

test('10. Restore', async () => {
  const { device, typeInNewField, reopenKeyboard } = await launchBothProcesses((device) => {
    seedPlan(device, { kind: 'free', wordsUsed: 20 });
    device.billing.store.setState({ outcome: 'offline', transaction: PURCHASE_TRANSACTION });
  });
  await pressButton('Unlock');

  await pressButton('Buy');
  expectText('Connect to the internet to buy or restore.');

  device.billing.store.setState({ outcome: 'success' });
  await pressButton('Restore purchases');
  expectText('Unlocked');

  reopenKeyboard();
  expect(typeInNewField('khrap')).toContain('ครับ');
});

test('11. Settings reach the keyboard', async () => {
  const { driver, onHaptic, reopenKeyboard } = await launchBothProcesses();
  driver.typeText('a');
  expect(onHaptic).toHaveBeenCalledTimes(1);

  await pressButton('Settings');
  await pressControl('radio', 'Dark');
  await pressControl('switch', 'Haptics');
  reopenKeyboard();
  driver.typeText('khao');

  expect(driver.getViewModel().theme.backgroundColor).toBe(
    getKeyboardPalette('grey', 'dark').background,
  );
  expect(onHaptic).toHaveBeenCalledTimes(1);
});

test.each(['password', 'oneTimeCode'] as const)('12. Secure fields: %s', async (fieldType) => {
  const { driver, field, pickCandidate, switchToApp } = await launchBothProcesses();
  field.focusNewField(FIELD_TRAITS[fieldType]);

  driver.typeText('khao');
  pickCandidate(1);
  expect(field.getText()).toBe('khao');

  await switchToApp();
  await pressButton('Learned words');
  expectText('Words you choose will appear here.');
});

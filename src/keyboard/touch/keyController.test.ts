import type { TouchDriver } from '../../../dev/keyboard/touchDriver';
import { openTouchKeyboard } from '../../../test/support/touchFixture';

const TABLET = { width: 820, idiom: 'tablet' } as const;

function tapKeys(driver: TouchDriver, ...labels: string[]) {
  labels.forEach((label) => driver.tapKey(label));
}

function getFirstKeyLabel(driver: TouchDriver) {
  return driver.getViewModel().keys[0].label;
}

describe('Shift', () => {
  test('lasts for one letter', () => {
    const { driver } = openTouchKeyboard();

    tapKeys(driver, 'Shift', 'A');

    expect(getFirstKeyLabel(driver)).toBe('q');
  });

  test('locks on a double tap', () => {
    const { driver } = openTouchKeyboard();

    tapKeys(driver, 'Shift', 'Shift', 'A', 'B');

    expect(getFirstKeyLabel(driver)).toBe('Q');
  });

  test('unlocks on the next tap', () => {
    const { driver } = openTouchKeyboard();

    tapKeys(driver, 'Shift', 'Shift', 'Shift');

    expect(getFirstKeyLabel(driver)).toBe('q');
  });

  test('turns off on a slow second tap', () => {
    const { driver, timers } = openTouchKeyboard();

    driver.tapKey('Shift');
    timers.advanceTime(500);
    driver.tapKey('Shift');

    expect(getFirstKeyLabel(driver)).toBe('q');
  });

  test("is locked by the tablet's Caps Lock key", () => {
    const { driver, field } = openTouchKeyboard({ environment: TABLET });

    tapKeys(driver, 'Caps lock', 'A', 'B');

    expect(field.getText()).toBe('AB');
  });
});

describe('pages', () => {
  test.each([
    ['phone', {}],
    ['tablet', TABLET],
  ])('of the %s layout type letters, digits and symbols', (_name, environment) => {
    const { driver, field } = openTouchKeyboard({ environment });
    driver.tapKey('English typing');

    driver.typeText('Pay ฿50 [OK] ๆฯ');

    expect(field.getText()).toBe('Pay ฿50 [OK] ๆฯ');
  });

  test('a digit leaves the 123 page showing', () => {
    const { driver } = openTouchKeyboard();

    tapKeys(driver, 'Numbers', '5');

    expect(getFirstKeyLabel(driver)).toBe('1');
  });

  test.each(['Space', 'return', "'"])('%s returns to the letters', (label) => {
    const { driver } = openTouchKeyboard();

    tapKeys(driver, 'Numbers', '5', label);

    expect(getFirstKeyLabel(driver)).toBe('q');
  });

  test('a numeric field stays on the 123 page', () => {
    const { driver, field } = openTouchKeyboard();

    field.focusNewField({ keyboardType: 'decimalPad' });
    tapKeys(driver, '5', 'Space');

    expect(getFirstKeyLabel(driver)).toBe('1');
  });

  test('each appearance starts on the lowercase letters', () => {
    const { driver, reopenKeyboard } = openTouchKeyboard();
    tapKeys(driver, 'Shift', 'Shift', 'Numbers');

    reopenKeyboard();

    expect(getFirstKeyLabel(driver)).toBe('q');
  });
});

describe('the Thai-digit toggle', () => {
  test('switches the digits that the keys type', () => {
    const { driver, field } = openTouchKeyboard();

    tapKeys(driver, 'Numbers', 'Thai digits', '๒', '๐', 'Thai digits', '2');

    expect(field.getText()).toBe('๒๐2');
  });

  test('turns off in a numeric field', () => {
    const { driver, field } = openTouchKeyboard();
    tapKeys(driver, 'Numbers', 'Thai digits');

    field.focusNewField({ keyboardType: 'numberPad' });

    expect(getFirstKeyLabel(driver)).toBe('1');
  });
});

test('the EN key types without conversion', () => {
  const { driver, field } = openTouchKeyboard();

  driver.tapKey('English typing');
  driver.typeText('khao ');

  expect(field.getText()).toBe('khao ');
});

test('Tab inserts a tab', () => {
  const { driver, field } = openTouchKeyboard({ environment: TABLET });

  driver.tapKey('Tab');

  expect(field.getText()).toBe('\t');
});

test('the dismiss key asks the system to hide the keyboard', () => {
  const onDismiss = jest.fn();
  const { driver } = openTouchKeyboard({ environment: TABLET, onDismiss });

  driver.tapKey('Hide keyboard');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

import type { TouchDriver } from '../../../dev/keyboard/touchDriver';
import { openTouchKeyboard } from '../../../test/support/touchFixture';

/** `toLabel` is looked up after the press, which may change the page. */
function slideBetweenKeys(driver: TouchDriver, fromLabel: string, toLabel: string) {
  driver.sendTouch('touchStart', driver.getKeyCenter(fromLabel));
  const end = driver.getKeyCenter(toLabel);
  driver.sendTouch('touchMove', end);
  driver.sendTouch('touchEnd', end);
}

/** `offsetsX` are distances from the centre of Space; the finger lifts at the last one. */
function dragOnSpace(driver: TouchDriver, ...offsetsX: number[]) {
  const start = driver.getKeyCenter('Space');
  const points = offsetsX.map((offsetX) => ({ x: start.x + offsetX, y: start.y }));
  driver.sendTouch('touchStart', start);
  points.forEach((point) => driver.sendTouch('touchMove', point));
  driver.sendTouch('touchEnd', points.at(-1)!);
}

describe('sliding', () => {
  test('types the key on which the finger lifts', () => {
    const { driver, field } = openTouchKeyboard();

    slideBetweenKeys(driver, 'j', 'k');

    expect(field.getText()).toBe('k');
  });

  test('a finger that rolls just over the edge keeps its key', () => {
    const { driver, field } = openTouchKeyboard();
    const { x, y } = driver.getKeyCenter('j');

    driver.sendTouch('touchStart', { x: x + 17, y });
    driver.sendTouch('touchEnd', { x: x + 24, y });

    expect(field.getText()).toBe('j');
  });

  test('on to Return does not press it', () => {
    const { driver, field, timers } = openTouchKeyboard();

    slideBetweenKeys(driver, 'm', 'return');
    timers.advanceTime(100);

    expect(field.getText()).toBe('m');
  });

  test('from Shift types one capital', () => {
    const { driver, field } = openTouchKeyboard();

    slideBetweenKeys(driver, 'Shift', 'K');
    driver.tapKey('a');

    expect(field.getText()).toBe('Ka');
  });

  test('from 123 types one digit and returns to the letters', () => {
    const { driver, field } = openTouchKeyboard();

    slideBetweenKeys(driver, 'Numbers', '5');
    driver.tapKey('a');

    expect(field.getText()).toBe('5a');
  });
});

describe('Backspace', () => {
  test('deletes as soon as it is touched', () => {
    const { driver, field } = openTouchKeyboard();
    field.setText('abc');

    driver.sendTouch('touchStart', driver.getKeyCenter('Delete'));

    expect(field.getText()).toBe('ab');
  });

  test('repeats until it is released', () => {
    const { driver, field, timers } = openTouchKeyboard();
    const point = driver.getKeyCenter('Delete');
    field.setText('abcdef');

    driver.sendTouch('touchStart', point);
    timers.advanceTime(600);
    driver.sendTouch('touchEnd', point);
    timers.advanceTime(2000);

    expect(field.getText()).toBe('abc');
  });

  test('updates the bar on each repeat', () => {
    const { driver, timers } = openTouchKeyboard();
    driver.typeText('khao');

    driver.sendTouch('touchStart', driver.getKeyCenter('Delete'));
    timers.advanceTime(500);

    expect(driver.getViewModel().bar.row.tiles[0].label).toBe('kh');
  });
});

describe('dragging on Space', () => {
  test('moves the caret and types nothing', () => {
    const { driver, field } = openTouchKeyboard();
    field.setText('abcdef');

    dragOnSpace(driver, -45);

    expect(field.store.getState()).toMatchObject({ textBefore: 'abc', textAfter: 'def' });
  });

  test('moves the caret back when the finger returns', () => {
    const { driver, field } = openTouchKeyboard();
    field.setText('abcdef');

    dragOnSpace(driver, -45, -22);

    expect(field.store.getState().textBefore).toBe('abcde');
  });

  test('by a short distance still types a space', () => {
    const { driver, field } = openTouchKeyboard();
    field.setText('abc');

    dragOnSpace(driver, 20);

    expect(field.getText()).toBe('abc ');
  });

  test('fades the key labels', () => {
    const { driver } = openTouchKeyboard();
    const { x, y } = driver.getKeyCenter('Space');

    driver.sendTouch('touchStart', { x, y });
    driver.sendTouch('touchMove', { x: x - 40, y });

    expect(driver.getViewModel().feedback.keyContentOpacity).toBeLessThan(1);
  });
});

test('touching the globe key leaves the Latin text in the field before the finger lifts', () => {
  const { driver, field } = openTouchKeyboard();
  driver.typeText('sawat');

  driver.sendTouch('touchStart', driver.getKeyCenter('Next keyboard'));

  expect(field.store.getState()).toMatchObject({ textBefore: 'sawat', markedText: '' });
});

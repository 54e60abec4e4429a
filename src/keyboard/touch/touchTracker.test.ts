import * as fc from 'fast-check';

import type { TouchDriver } from '../../../dev/keyboard/touchDriver';
import { openTouchKeyboard } from '../../../test/support/touchFixture';

/** Presses each key before releasing the previous one. */
function typeWithRollover(driver: TouchDriver, labels: string[]) {
  const points = labels.map((label) => driver.getKeyCenter(label));
  driver.sendTouch('touchStart', points[0], 0);
  points.forEach((point, index) => {
    if (index + 1 < points.length) {
      driver.sendTouch('touchStart', points[index + 1], index + 1);
    }
    driver.sendTouch('touchEnd', point, index);
  });
}

test('overlapping touches type every letter once, in order', () => {
  const { driver, field } = openTouchKeyboard();

  typeWithRollover(driver, [...'sawatdee']);

  expect(field.getText()).toBe('sawatdee');
});

test('overlapping touches leave no preview or pressed key', () => {
  const { driver } = openTouchKeyboard();

  typeWithRollover(driver, [...'sawatdee']);

  expect(driver.getViewModel().feedback).toEqual({ pressedKeyIndexes: [], keyContentOpacity: 1 });
});

test('an overlapped Space is typed between its neighbours', () => {
  const { driver, field, timers } = openTouchKeyboard();
  driver.tapKey('English typing');

  typeWithRollover(driver, ['a', 'Space', 'b']);
  timers.advanceTime(100);

  expect(field.getText()).toBe('a b');
});

test('letters follow the order of the presses, whatever the order of the releases', () => {
  const letters = [...'khao'];
  const releaseOrders = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });

  fc.assert(
    fc.property(releaseOrders, (releaseOrder) => {
      const { driver, field } = openTouchKeyboard();
      const points = letters.map((letter) => driver.getKeyCenter(letter));

      points.forEach((point, touchId) => driver.sendTouch('touchStart', point, touchId));
      releaseOrder.forEach((touchId) => driver.sendTouch('touchEnd', points[touchId], touchId));

      expect(field.getText()).toBe('khao');
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a cancelled touch types nothing', () => {
  const { driver, field } = openTouchKeyboard();
  const point = driver.getKeyCenter('k');

  driver.sendTouch('touchStart', point);
  driver.sendTouch('touchCancel', point);

  expect(field.getText()).toBe('');
});

test('letters are capitals only while another finger holds Shift', () => {
  const { driver, field } = openTouchKeyboard();
  const shiftPoint = driver.getKeyCenter('Shift');
  const [first, second, third] = [...'abc'].map((letter) => driver.getKeyCenter(letter));

  driver.sendTouch('touchStart', shiftPoint, 1);
  driver.tapPoint(first);
  driver.tapPoint(second);
  driver.sendTouch('touchEnd', shiftPoint, 1);
  driver.tapPoint(third);

  expect(field.getText()).toBe('ABc');
});

test('Shift released before the overlapping letter still capitalizes it', () => {
  const { driver, field } = openTouchKeyboard();

  typeWithRollover(driver, ['Shift', 'a', 'b']);

  expect(field.getText()).toBe('Ab');
});

test('another key stops a held Backspace', () => {
  const { driver, field, timers } = openTouchKeyboard();
  driver.typeText('abcd');

  driver.sendTouch('touchStart', driver.getKeyCenter('Delete'), 1);
  driver.typeText('x');
  timers.advanceTime(2000);

  expect(field.getText()).toBe('abcx');
});

test('opening the grid stops a held Backspace', () => {
  const { driver, field, timers } = openTouchKeyboard();
  driver.typeText('khaox');

  driver.sendTouch('touchStart', driver.getKeyCenter('Delete'));
  driver.sendEvent({ kind: 'performAction', action: { kind: 'toggleGrid' } });
  timers.advanceTime(2000);

  expect(field.getText()).toBe('khao');
});

test('disappearing stops a held Backspace', () => {
  const { driver, field, timers } = openTouchKeyboard();
  field.setText('abcd');

  driver.sendTouch('touchStart', driver.getKeyCenter('Delete'));
  driver.sendEvent({ kind: 'disappear' });
  timers.advanceTime(2000);

  expect(field.getText()).toBe('abc');
});

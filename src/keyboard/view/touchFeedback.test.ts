import { openTouchKeyboard } from '../../../test/support/touchFixture';
import type { KeyboardEnvironment } from '../events';

function pressKey(label: string, environment: Partial<KeyboardEnvironment> = {}) {
  const { driver } = openTouchKeyboard({ environment });
  driver.sendTouch('touchStart', driver.getKeyCenter(label));
  return driver.getViewModel();
}

test('a pressed letter is previewed above its key', () => {
  const { feedback, geometry } = pressKey('k');
  const { tile, frame } = feedback.preview!;

  expect(tile.label).toBe('k');
  expect(frame.y + frame.height).toBeLessThan(geometry.keyFrames[feedback.pressedKeyIndexes[0]].y);
});

test.each([
  ['q', 390],
  ['p', 390],
  ['p', 724],
])('the preview of %s stays inside a keyboard %d pt wide', (label, width) => {
  const { frame } = pressKey(label, { width }).feedback.preview!;

  expect(Math.min(frame.x, frame.y, width - frame.x - frame.width)).toBeGreaterThanOrEqual(0);
});

test('a modifier key has no preview', () => {
  expect(pressKey('Delete').feedback.preview).toBeUndefined();
});

test('a tablet key is shown as pressed without a preview', () => {
  const { feedback, keys } = pressKey('k', { idiom: 'tablet', width: 820 });

  expect(feedback.preview).toBeUndefined();
  expect(feedback.pressedKeyIndexes.map((index) => keys[index].label)).toEqual(['k']);
});

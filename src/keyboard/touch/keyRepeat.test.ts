import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeTimers } from '../../../dev/fakes/fakeTimers';
import { startKeyRepeat } from './keyRepeat';

function holdKey() {
  const timers = createFakeTimers(createFakeClock());
  const onRepeat = jest.fn();
  const stopRepeat = startKeyRepeat(timers, onRepeat);

  function countRepeats(durationMs: number) {
    onRepeat.mockClear();
    timers.advanceTime(durationMs);
    return onRepeat.mock.calls.length;
  }

  return { countRepeats, stopRepeat };
}

test('a slow tap does not repeat', () => {
  expect(holdKey().countRepeats(400)).toBe(0);
});

test('the repeat rate rises while the key is held', () => {
  const { countRepeats } = holdKey();
  countRepeats(450);

  const firstSecondCount = countRepeats(1000);

  expect(countRepeats(1000)).toBeGreaterThan(2 * firstSecondCount);
});

test('the repeat rate levels off', () => {
  const { countRepeats } = holdKey();
  countRepeats(5000);

  expect(countRepeats(3000)).toBe(100);
});

test('stopping ends the repeats', () => {
  const { countRepeats, stopRepeat } = holdKey();
  countRepeats(1000);

  stopRepeat();

  expect(countRepeats(1000)).toBe(0);
});

import type { CancelTimer, ExtensionServices } from '../../src/keyboard/host';
import type { FakeClock } from './fakeClock';

export type StartTimer = ExtensionServices['startTimer'];

export type FakeTimers = Readonly<{
  startTimer: StartTimer;
  /** Advances the clock, running each timer that becomes due, in order. */
  advanceTime(durationMs: number): void;
  getPendingCount(): number;
}>;

type Timer = Readonly<{ dueMs: number; callback: () => void }>;

/** Timers follow monotonic time, as on iOS: setting `clock` neither fires nor delays them. */
export function createFakeTimers(clock: FakeClock): FakeTimers {
  let timers: readonly Timer[] = [];
  let uptimeMs = 0;

  function startTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer = { dueMs: uptimeMs + delayMs, callback };
    timers = [...timers, timer].sort((first, second) => first.dueMs - second.dueMs);
    return () => {
      timers = timers.filter((other) => other !== timer);
    };
  }

  function setUptime(timeMs: number): void {
    clock.advanceTime(timeMs - uptimeMs);
    uptimeMs = timeMs;
  }

  function advanceTime(durationMs: number): void {
    const endMs = uptimeMs + durationMs;
    while (timers.length > 0 && timers[0].dueMs <= endMs) {
      const timer = timers[0];
      timers = timers.slice(1);
      setUptime(timer.dueMs);
      timer.callback();
    }
    setUptime(endMs);
  }

  return { startTimer, advanceTime, getPendingCount: () => timers.length };
}

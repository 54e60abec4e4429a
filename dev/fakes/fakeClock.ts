import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../src/storage/services';

/** Local noon, so that a test does not cross midnight by accident in any time zone. */
const DEFAULT_TIME_MS = new Date(2027, 0, 11, 12).getTime();

export type FakeClock = Clock &
  Readonly<{
    store: StoreApi<Readonly<{ offsetMs: number }>>;
    /** A negative `durationMs` moves the clock backwards. */
    advanceTime(durationMs: number): void;
    setTimeMs(timeMs: number): void;
  }>;

/** The clock is stopped by default; pass `Date.now` for one that runs. */
export function createFakeClock(getBaseTimeMs: () => number = () => DEFAULT_TIME_MS): FakeClock {
  const store = createStore(() => ({ offsetMs: 0 }));
  return {
    store,
    getTimeMs: () => getBaseTimeMs() + store.getState().offsetMs,
    advanceTime: (durationMs) =>
      store.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs })),
    setTimeMs: (timeMs) => store.setState({ offsetMs: timeMs - getBaseTimeMs() }),
  };
}

import type { CancelTimer, ExtensionServices } from '../host';

/** Longer than a slow tap, so that one tap deletes one character. */
const INITIAL_DELAY_MS = 450;
const FIRST_INTERVAL_MS = 110;
const MIN_INTERVAL_MS = 30;
/** Reaches the minimum interval after 20 repeats, about two seconds into the hold. */
const INTERVAL_STEP_MS = 4;

/** Calls `onRepeat` at shrinking intervals until the returned function is called. */
export function startKeyRepeat(
  extension: Pick<ExtensionServices, 'startTimer'>,
  onRepeat: () => void,
): CancelTimer {
  let intervalMs = FIRST_INTERVAL_MS;
  let cancelTimer = extension.startTimer(INITIAL_DELAY_MS, repeatKey);

  function repeatKey(): void {
    // Scheduled first, so that `onRepeat` can cancel it.
    cancelTimer = extension.startTimer(intervalMs, repeatKey);
    intervalMs = Math.max(intervalMs - INTERVAL_STEP_MS, MIN_INTERVAL_MS);
    onRepeat();
  }

  return () => cancelTimer();
}

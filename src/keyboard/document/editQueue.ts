import type { CancelTimer, ExtensionServices } from '../host';

type QueuedEdit = Readonly<{ edit: () => void; delayMs: number | undefined }>;

/** Runs edits in order. An edit without a delay runs at once unless an earlier one is waiting. */
export type EditQueue = Readonly<{
  enqueue(edit: () => void, delayMs?: number): void;
  isWaiting(): boolean;
  /** Runs every queued edit now, without its delay. */
  flush(): void;
  clear(): void;
}>;

/** `runEdit` performs each edit. `onDrain` is called when a timer has emptied the queue. */
export function createEditQueue(
  startTimer: ExtensionServices['startTimer'],
  runEdit: (edit: () => void) => void,
  onDrain: () => void,
): EditQueue {
  const queuedEdits: QueuedEdit[] = [];
  let cancelTimer: CancelTimer | null = null;

  function runReadyEdits(): void {
    while (cancelTimer === null && queuedEdits.length > 0) {
      const { edit, delayMs } = queuedEdits[0];
      if (delayMs === undefined) {
        queuedEdits.shift();
        runEdit(edit);
      } else {
        queuedEdits[0] = { edit, delayMs: undefined };
        cancelTimer = startTimer(delayMs, handleTimeout);
      }
    }
  }

  function handleTimeout(): void {
    cancelTimer = null;
    runReadyEdits();
    if (queuedEdits.length === 0) {
      onDrain();
    }
  }

  function removeAllEdits(): QueuedEdit[] {
    cancelTimer?.();
    cancelTimer = null;
    return queuedEdits.splice(0);
  }

  return {
    enqueue: (edit, delayMs) => {
      queuedEdits.push({ edit, delayMs });
      runReadyEdits();
    },
    isWaiting: () => cancelTimer !== null,
    flush: () => removeAllEdits().forEach(({ edit }) => runEdit(edit)),
    clear: removeAllEdits,
  };
}

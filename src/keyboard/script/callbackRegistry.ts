/** One-shot callbacks under numeric ids, so that Swift retains no script object. */
type CallbackRegistry<Value> = Readonly<{
  /** Returns the callback's id. */
  addCallback(callback: (value: Value) => void): number;
  removeCallback(id: number): void;
  /** Runs and removes a callback. An id that was removed is ignored. */
  runCallback(id: number, value: Value): void;
}>;

export function createCallbackRegistry<Value>(): CallbackRegistry<Value> {
  const callbacks = new Map<number, (value: Value) => void>();
  let lastId = 0;

  return {
    addCallback(callback) {
      lastId += 1;
      callbacks.set(lastId, callback);
      return lastId;
    },
    removeCallback(id) {
      callbacks.delete(id);
    },
    runCallback(id, value) {
      const callback = callbacks.get(id);
      callbacks.delete(id);
      callback?.(value);
    },
  };
}

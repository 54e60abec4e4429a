/** Consecutive keystrokes ask for the same few words and spellings, so a small cache suffices. */
const MAX_CACHE_SIZE = 1000;

/** Caches a pure function. A full cache is emptied, which keeps memory use flat. */
export function memoize<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) {
        cache.clear();
      }
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}

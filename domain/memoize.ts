/** Caches `computeValue` by the identity of its argument, which must never be mutated. */
export function memoizeByIdentity<Key extends object, Value extends object>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue) return cachedValue;
    const value = computeValue(key);
    cache.set(key, value);
    return value;
  };
}

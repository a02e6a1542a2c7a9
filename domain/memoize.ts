import type { DateKey } from './dates';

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

/** Like `memoizeByIdentity`, for a function that also takes a date. */
export function memoizeByIdentityAndDate<Key extends object, Value extends object>(
  computeValue: (key: Key, date: DateKey) => Value,
): (key: Key, date: DateKey) => Value {
  const getValuesByDate = memoizeByIdentity<Key, Map<DateKey, Value>>(() => new Map());
  return (key, date) => {
    const valuesByDate = getValuesByDate(key);
    const value = valuesByDate.get(date) ?? computeValue(key, date);
    valuesByDate.set(date, value);
    return value;
  };
}

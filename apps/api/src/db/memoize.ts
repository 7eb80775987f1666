/** Calls `createValue` once for each key object, such as a database or a client. */
export function memoize<Key extends object, Value extends object>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? createValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}

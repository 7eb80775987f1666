/** Returns the value of `key`, which `createValue` supplies if `map` has none yet. */
export function getOrInsert<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: (key: Key) => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue(key);
    map.set(key, value);
  }
  return value;
}

export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) getOrInsert(groups, getKey(value), () => []).push(value);
  return groups;
}

export function sumBy<Value>(
  values: readonly Value[],
  getAmount: (value: Value) => number,
): number {
  return values.reduce((total, value) => total + getAmount(value), 0);
}

/** Returns `values` with `value` removed if it is present, and appended otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

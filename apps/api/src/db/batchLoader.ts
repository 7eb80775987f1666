import { setImmediate } from 'node:timers/promises';

interface Batch<Value> {
  keys: Set<string>;
  valuesByKey: Promise<Map<string, Value>>;
}

/**
 * Combines the lookups of one event loop iteration into one call of `loadValues`. Nothing is cached:
 * a lookup's query always starts after the lookup.
 */
export function createBatchLoader<Value>(
  loadValues: (keys: string[]) => Promise<Map<string, Value>>,
): (key: string) => Promise<Value | undefined> {
  let openBatch: Batch<Value> | null = null;

  async function runBatch(keys: Set<string>): Promise<Map<string, Value>> {
    await setImmediate();
    openBatch = null;
    return loadValues([...keys]);
  }

  function startBatch(): Batch<Value> {
    const keys = new Set<string>();
    return { keys, valuesByKey: runBatch(keys) };
  }

  return async (key) => {
    openBatch ??= startBatch();
    openBatch.keys.add(key);
    return (await openBatch.valuesByKey).get(key);
  };
}

import { eq } from 'drizzle-orm';
import type { QueryExecutor } from './database';
import { deviceValues } from './schema/deviceValues';

export interface DeviceValue<Value> {
  read: (executor: QueryExecutor) => Promise<Value>;
  write: (executor: QueryExecutor, value: Value) => Promise<void>;
}

/** Declares one JSON value that belongs to the account on this device, and never syncs. */
export function defineDeviceValue<Value>(key: string, defaultValue: Value): DeviceValue<Value> {
  return {
    async read(executor) {
      const [row] = await executor.select().from(deviceValues).where(eq(deviceValues.key, key));
      return row ? (row.value as Value) : defaultValue;
    },
    async write(executor, value) {
      await executor
        .insert(deviceValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: deviceValues.key, set: { value } });
    },
  };
}

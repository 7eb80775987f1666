import { openLocalDatabase } from '../src/db/database';
import { items } from '../src/db/schema/planner';
import { outbox } from '../src/db/schema/sync';
import { RecordWriter } from '../src/sync/recordWriter';
import { synchronizeDatabase } from '../src/sync/synchronize';
import type { SyncTransport } from '../src/sync/transport';
import { createTestSqlite } from './sqlite';

/** One device's database and sync, without the app around them. */
export async function createSyncClient(
  server: SyncTransport,
  getCurrentTime: () => Date,
  sqlite = createTestSqlite(),
) {
  const database = await openLocalDatabase(sqlite, 'test.db');
  return {
    database,
    writeRecords: <Result>(mutate: (writer: RecordWriter) => Promise<Result>) =>
      database.write((executor) => mutate(new RecordWriter(executor, getCurrentTime()))),
    /** `overrides` replaces the server's push or pull for this sync. */
    runSync: (overrides: Partial<SyncTransport> = {}) =>
      synchronizeDatabase(database, { ...server, ...overrides }, getCurrentTime),
    listItems: () => database.read((executor) => executor.select().from(items).orderBy(items.id)),
    listOutbox: () => database.read((executor) => executor.select().from(outbox)),
  };
}

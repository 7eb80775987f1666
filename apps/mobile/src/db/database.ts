import { Mutex } from 'async-mutex';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createEmitter, type Unsubscribe } from '../lib/observable';
import type { Sqlite, SqliteValue } from '../services/services';
import migrations from './migrations/migrations';

const WRITTEN_TABLE = /^(?:insert into|replace into|update|delete from) "(\w+)"/;
/** Reads have priority 0: an edit is saved before screens refresh, and they refresh before a pull continues. */
const WRITE_PRIORITIES = { edit: 1, pull: -1 };

export type QueryExecutor = Omit<SqliteRemoteDatabase, 'batch' | 'transaction'>;

/** One connection serves all callers, so `read` and `write` run one at a time and must not nest. */
export interface LocalDatabase {
  read: <Result>(query: (executor: QueryExecutor) => PromiseLike<Result>) => Promise<Result>;
  /** Runs `mutate` in a transaction. Synced tables are written through a RecordWriter instead. */
  write: <Result>(
    mutate: (executor: QueryExecutor) => PromiseLike<Result>,
    source?: keyof typeof WRITE_PRIORITIES,
  ) => Promise<Result>;
  /** Calls `listener` after each commit, with the names of the tables that were written. */
  subscribe: (listener: (tableNames: string[]) => void) => Unsubscribe;
  close: () => Promise<void>;
}

export async function openLocalDatabase(sqlite: Sqlite, name: string): Promise<LocalDatabase> {
  const connection = await sqlite.openDatabase(name);
  const mutex = new Mutex();
  const commits = createEmitter<string[]>();
  const writtenTableNames = new Set<string>();

  const database = drizzle(async (statement, parameters: SqliteValue[], method) => {
    const tableName = WRITTEN_TABLE.exec(statement)?.[1];
    if (tableName) writtenTableNames.add(tableName);
    const rows = await connection.execute(statement, parameters);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  // The Expo migrator reads bundled migrations, and uses only what the proxy driver also has.
  await migrate(database as unknown as ExpoSQLiteDatabase, migrations);

  return {
    read: (query) => mutex.runExclusive(async () => query(database)),
    write: (mutate, source = 'edit') =>
      mutex.runExclusive(
        async () => {
          writtenTableNames.clear();
          const result = await database.transaction(async (transaction) => mutate(transaction));
          if (writtenTableNames.size > 0) commits.emit([...writtenTableNames]);
          return result;
        },
        { priority: WRITE_PRIORITIES[source] },
      ),
    subscribe: commits.subscribe,
    close: () => mutex.runExclusive(connection.close),
  };
}

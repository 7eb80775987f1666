import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Unsubscribe } from '../lib/observable';
import type { LocalDatabase } from './database';

/** Calls `listener` after each commit that wrote to one of `tables`. */
export function subscribeToTables(
  database: LocalDatabase,
  tables: SQLiteTable[],
  listener: () => void,
): Unsubscribe {
  return database.subscribe((tableNames) => {
    if (tables.some((table) => tableNames.includes(getTableName(table)))) listener();
  });
}

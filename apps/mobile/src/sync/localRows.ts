import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { isInList, replaceRows } from '../db/bulk';
import type { QueryExecutor } from '../db/database';
import type { TableName } from '../db/records';
import { SYNCED_TABLES, TABLE_NAMES, type LocalRow } from './syncedTables';

export async function loadRows(
  executor: QueryExecutor,
  tableName: TableName,
  ids: string[],
): Promise<LocalRow[]> {
  const { table } = SYNCED_TABLES[tableName];
  const rows: unknown[] = await executor.select().from(table).where(isInList(table.id, ids));
  return rows as LocalRow[];
}

export async function storeRows(
  executor: QueryExecutor,
  tableName: TableName,
  rows: LocalRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const syncedTable = SYNCED_TABLES[tableName];
  await replaceRows<SQLiteTable>(executor, syncedTable.table, rows);
  await syncedTable.invalidateDerivedRows?.(executor, rows);
}

/** Removes the rows whose `field` is in `values`, with their descendants, and returns every removed id. */
export async function removeRows(
  executor: QueryExecutor,
  tableName: TableName,
  values: string[],
  field = 'id',
): Promise<string[]> {
  if (values.length === 0) return [];
  const syncedTable = SYNCED_TABLES[tableName];
  const condition = isInList(sql`${sql.identifier(field)}`, values);
  const rows = (await executor
    .delete(syncedTable.table)
    .where(condition)
    .returning()) as LocalRow[];
  await syncedTable.invalidateDerivedRows?.(executor, rows);

  const ids = rows.map((row) => row.id);
  const removedIdLists = [ids];
  for (const childName of TABLE_NAMES) {
    for (const [parentField, parentName] of Object.entries(
      SYNCED_TABLES[childName].parents ?? {},
    )) {
      if (parentName === tableName)
        removedIdLists.push(await removeRows(executor, childName, ids, parentField));
    }
  }
  return removedIdLists.flat();
}

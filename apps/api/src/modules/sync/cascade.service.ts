import { inArray, sql } from 'drizzle-orm';
import { getColumn, type AccountWriter } from './accountWriter';
import { TABLE_NAMES, type TableName } from './syncedTable';
import { SYNCED_TABLES } from './syncedTables';

/** Deletes every descendant of the records `deletedIds` of `tableName`. */
export async function cascadeDeletion(
  writer: AccountWriter,
  tableName: TableName,
  deletedIds: string[],
): Promise<void> {
  if (deletedIds.length === 0) return;
  await SYNCED_TABLES[tableName].deleteDependents?.(writer, deletedIds);

  for (const childName of TABLE_NAMES) {
    const { table, parents = {} } = SYNCED_TABLES[childName];
    const parentField = Object.keys(parents).find((field) => parents[field] === tableName);
    if (!parentField) continue;
    const childIds = await writer.updateRows(
      table,
      inArray(getColumn(table, parentField), deletedIds),
      {
        deletedAt: writer.timestamp,
        updatedAt: sql`greatest(${table.updatedAt}, ${writer.timestamp})`,
      },
    );
    await cascadeDeletion(writer, childName, childIds);
  }
}

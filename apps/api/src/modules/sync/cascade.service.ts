import { getColumn } from '../../db/columns';
import { isInList } from '../../db/conditions';
import type { AccountWriter } from './accountWriter';
import { TABLE_NAMES, type TableName } from './syncedTable';
import { SYNCED_TABLES } from './syncedTables';

/**
 * Deletes every descendant of the records `deletedIds` of `tableName`. Their `updatedAt` stays, so
 * that an edit that moved one to another parent still wins when it arrives after the deletion.
 */
export async function cascadeDeletion(
  writer: AccountWriter,
  tableName: TableName,
  deletedIds: string[],
): Promise<void> {
  if (deletedIds.length === 0) return;
  await SYNCED_TABLES[tableName].deleteDependents?.(writer, deletedIds);

  for (const childName of TABLE_NAMES) {
    const { table, parents = {}, tombstoneValues } = SYNCED_TABLES[childName];
    const parentField = Object.keys(parents).find((field) => parents[field] === tableName);
    if (!parentField) continue;
    const childIds = await writer.updateRows(
      table,
      isInList(getColumn(table, parentField), deletedIds),
      { ...tombstoneValues, deletedAt: writer.timestamp },
    );
    await cascadeDeletion(writer, childName, childIds);
  }
}

import { sql } from 'drizzle-orm';
import type { ErrorCode } from '../../http/errors';
import type { AccountWriter } from './accountWriter';
import type { SyncedRecord } from './records/base.schemas';
import type { SyncedTable, TableName } from './syncedTable';
import { SYNCED_TABLES } from './syncedTables';

interface Reference {
  tableName: TableName;
  id: string;
  isParent: boolean;
}

function listReferences({ parents = {}, push }: SyncedTable, record: SyncedRecord): Reference[] {
  const parentReferences = Object.entries(parents).map(([field, tableName]) => ({
    tableName,
    id: record[field],
    isParent: true,
  }));
  const otherReferences = Object.entries(push?.getReferences?.(record) ?? {}).flatMap(
    ([tableName, ids]) => ids.map((id) => ({ tableName, id, isParent: false })),
  );
  return [...parentReferences, ...otherReferences].filter(
    (reference): reference is Reference => typeof reference.id === 'string',
  );
}

/** Loads what `records` reference, and returns a function that validates one record's references. */
export async function createReferenceValidator(
  { transaction, user }: AccountWriter,
  syncedTable: SyncedTable,
  records: SyncedRecord[],
): Promise<(record: SyncedRecord) => ErrorCode | null> {
  const references = records.flatMap((record) => listReferences(syncedTable, record));
  const rowsByKey = new Map<string, { userId: unknown; deletedAt: unknown }>();
  for (const tableName of new Set(references.map((reference) => reference.tableName))) {
    const { table } = SYNCED_TABLES[tableName];
    const ids = new Set(
      references.filter((reference) => reference.tableName === tableName).map(({ id }) => id),
    );
    const rows = await transaction
      .select({ id: sql<string>`${table.id}`, userId: table.userId, deletedAt: table.deletedAt })
      .from(table)
      .where(sql`${table.id} = any(${sql.param([...ids])})`);
    for (const row of rows) rowsByKey.set(`${tableName}/${row.id}`, row);
  }

  return (record) => {
    for (const { tableName, id, isParent } of listReferences(syncedTable, record)) {
      const row = rowsByKey.get(`${tableName}/${id}`);
      if (row && row.userId !== user.id) return 'not_found';
      // Only a parent must exist: an attempt stays valid when its card was deleted before any push.
      if (isParent && !row) return 'not_found';
      if (isParent && row?.deletedAt) return 'parent_deleted';
    }
    return null;
  };
}

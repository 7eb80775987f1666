import { and, eq, sql } from 'drizzle-orm';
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
  const isDeletedByKey = new Map<string, boolean>();
  for (const tableName of new Set(references.map((reference) => reference.tableName))) {
    const { table } = SYNCED_TABLES[tableName];
    const ids = new Set(
      references.filter((reference) => reference.tableName === tableName).map(({ id }) => id),
    );
    const rows = await transaction
      .select({ id: sql<string>`${table.id}`, deletedAt: table.deletedAt })
      .from(table)
      .where(and(eq(table.userId, user.id), sql`${table.id} = any(${sql.param([...ids])})`));
    for (const row of rows) isDeletedByKey.set(`${tableName}/${row.id}`, row.deletedAt !== null);
  }

  return (record) => {
    for (const { tableName, id, isParent } of listReferences(syncedTable, record)) {
      const isDeleted = isDeletedByKey.get(`${tableName}/${id}`);
      if (isDeleted === undefined) return 'not_found';
      if (isDeleted && isParent) return 'parent_deleted';
    }
    return null;
  };
}

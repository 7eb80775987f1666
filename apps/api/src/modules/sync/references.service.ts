import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isInList } from '../../db/conditions';
import type { Transaction } from '../../db/connection';
import { prepareQuery } from '../../db/prepareQuery';
import { passages } from '../../db/schema/passages';
import { groupBy } from '../../engines/collections';
import type { ErrorCode } from '../../http/errors';
import type { AccountWriter } from './accountWriter';
import type { SyncedRecord } from './records/base.schemas';
import type { ReferencedTableName, SyncedTable } from './syncedTable';
import { SYNCED_TABLES } from './syncedTables';

interface Reference {
  tableName: ReferencedTableName;
  id: string;
  isParent: boolean;
}

type ReferencedRow = Record<'tableName' | 'id' | 'userId', string> &
  Record<'classId' | 'deletedAt', string | null>;

function listReferences({ parents = {}, push }: SyncedTable, record: SyncedRecord): Reference[] {
  const references: Reference[] = [];
  for (const [field, tableName] of Object.entries(parents)) {
    const id = record[field];
    if (typeof id === 'string') references.push({ tableName, id, isParent: true });
  }
  for (const [tableName, ids] of Object.entries(push?.getReferences?.(record) ?? {})) {
    for (const id of ids) {
      if (id) references.push({ tableName: tableName as ReferencedTableName, id, isParent: false });
    }
  }
  return references;
}

/** The ids are in the placeholder that is named `tableName`. */
function selectReferencedRows(tableName: ReferencedTableName): SQL {
  const table = tableName === 'passages' ? passages : SYNCED_TABLES[tableName].table;
  const { classId = null, deletedAt = null } = getTableColumns<PgTable>(table);
  return sql`
    select ${tableName}::text as "tableName", id, user_id as "userId",
      ${classId}::uuid as "classId", ${deletedAt}::text as "deletedAt"
    from ${table} where ${isInList(table.id, sql.placeholder(tableName))}
  `;
}

async function loadReferencedRows(
  transaction: Transaction,
  references: Reference[],
): Promise<ReferencedRow[]> {
  if (references.length === 0) return [];
  const referencesByTable = [...groupBy(references, ({ tableName }) => tableName)];
  const tableNames = referencesByTable.map(([tableName]) => tableName).sort();
  const idsByTable = Object.fromEntries(
    referencesByTable.map(([tableName, group]) => [
      tableName,
      [...new Set(group.map(({ id }) => id))],
    ]),
  );
  const results = await prepareQuery(transaction, `load referenced ${tableNames.join()}`, () =>
    transaction
      .select({ row: sql<ReferencedRow>`to_json(referenced)` })
      .from(
        sql`(${sql.join(tableNames.map(selectReferencedRows), sql` union all `)}) as referenced`,
      ),
  ).execute(idsByTable);
  return results.map(({ row }) => row);
}

/** Loads what `records` reference, and returns a function that validates one record's references. */
export async function createReferenceValidator(
  { transaction, user }: AccountWriter,
  syncedTable: SyncedTable,
  records: SyncedRecord[],
): Promise<(record: SyncedRecord) => ErrorCode | null> {
  const referencesByRecord = new Map(
    records.map((record) => [record, listReferences(syncedTable, record)]),
  );
  const rows = await loadReferencedRows(transaction, [...referencesByRecord.values()].flat());
  const rowsByKey = new Map(rows.map((row) => [`${row.tableName}/${row.id}`, row]));

  return (record) => {
    for (const { tableName, id, isParent } of referencesByRecord.get(record) ?? []) {
      const row = rowsByKey.get(`${tableName}/${id}`);
      if (row && row.userId !== user.id) return 'not_found';
      // Only a parent must exist: an attempt stays valid when its card was deleted before any push.
      if (!isParent) continue;
      if (!row) return 'not_found';
      if (row.deletedAt) return 'parent_deleted';
      if (row.classId && row.classId !== record.classId) return 'invalid_request';
    }
    return null;
  };
}

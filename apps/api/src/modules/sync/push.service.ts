import { sql } from 'drizzle-orm';
import { isInList } from '../../db/conditions';
import { prepareQuery } from '../../db/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { ApiError, type ErrorCode } from '../../http/errors';
import { getLimits, SIZE_LIMITS } from '../account/account.rules';
import { listClasses } from '../account/activeClasses.service';
import { writeToAccount, type AccountWriter } from './accountWriter';
import { cascadeDeletion } from './cascade.service';
import { parseRecords } from './parseRecords';
import type { SyncedRecord } from './records/base.schemas';
import { createReferenceValidator } from './references.service';
import { resolveConflict } from './sync.rules';
import type { PushedChanges, Rejection } from './sync.schemas';
import { TABLE_NAMES, type PushContext, type SyncedTable, type TableName } from './syncedTable';
import { SYNCED_TABLES } from './syncedTables';

/** Includes other accounts' rows, so that a push cannot overwrite them. */
async function loadStoredRows(
  { transaction }: AccountWriter,
  tableName: TableName,
  records: SyncedRecord[],
): Promise<Map<string, SyncedRecord>> {
  const { table } = SYNCED_TABLES[tableName];
  const rows = (await prepareQuery(transaction, `load stored ${tableName}`, () =>
    transaction
      .select()
      .from(table)
      .where(isInList(table.id, sql.placeholder('ids'))),
  ).execute({ ids: records.map((record) => record.id) })) as SyncedRecord[];
  return new Map(rows.map((row) => [row.id, row]));
}

function checkStoredRow(
  syncedTable: SyncedTable,
  record: SyncedRecord,
  stored: SyncedRecord | undefined,
  userId: string,
): ErrorCode | null {
  if (!stored) return syncedTable.push?.isUpdateOnly ? 'not_found' : null;
  if (stored.userId !== userId) return 'not_found';
  return syncedTable.isDeletionFinal && stored.deletedAt && !record.deletedAt
    ? 'parent_deleted'
    : null;
}

async function loadPushContext({ transaction, user, limits }: AccountWriter): Promise<PushContext> {
  const classRows = await listClasses(transaction, user.id);
  const activeClassIds = new Set(classRows.filter((row) => row.isActive).map((row) => row.id));
  return {
    userId: user.id,
    limits,
    getLimitsAtWrite: ({ updatedAt }) => getLimits(user, new Date(updatedAt)),
    activeClassIds,
  };
}

async function pushRecords(
  writer: AccountWriter,
  tableName: TableName,
  inputs: unknown[],
): Promise<Rejection[]> {
  const syncedTable = SYNCED_TABLES[tableName];
  const { table, push, isDeletionFinal, tombstoneValues } = syncedTable;
  if (!push || inputs.length === 0) return [];

  const { records, rejections } = parseRecords(tableName, push.schema, inputs);
  // Deletions go first, so that one push can replace a class on an account that is at its limit.
  records.sort((left, right) => Number(left.deletedAt === null) - Number(right.deletedAt === null));
  const context = await loadPushContext(writer);
  const storedRows = await loadStoredRows(writer, tableName, records);
  const validateReferences = await createReferenceValidator(writer, syncedTable, records);
  const isFull = await writer.isTableFull(table);

  const acceptedRows = new Map<string, SyncedRecord>();
  for (const record of records) {
    const stored = acceptedRows.get(record.id) ?? storedRows.get(record.id);
    const code =
      checkStoredRow(syncedTable, record, stored, context.userId) ??
      validateReferences(record) ??
      push.findViolation?.(record, stored, context) ??
      (isFull && !stored ? 'storage_limit_reached' : null);
    if (code) {
      rejections.push({ table: tableName, id: record.id, code });
      continue;
    }
    // A stored record that wins is written again with a new version, so that the sender pulls it.
    const row = resolveConflict(record, stored, isDeletionFinal);
    acceptedRows.set(row.id, {
      ...row,
      ...(row.deletedAt && tombstoneValues),
      userId: context.userId,
    });
    if (tableName === 'classes' && !stored) context.activeClassIds.add(row.id);
    if (tableName === 'classes' && row.deletedAt) context.activeClassIds.delete(row.id);
  }

  const rows = [...acceptedRows.values()];
  const writtenFields = Object.keys({ ...push.schema.shape, ...tombstoneValues });
  // PostgreSQL runs a plain insert faster than one with a conflict clause.
  const hasStoredRow = rows.some((row) => storedRows.has(row.id));
  await writer.upsertRows(table, rows, hasStoredRow ? [...writtenFields, 'version'] : []);
  const deletedIds = rows
    .filter((row) => row.deletedAt && storedRows.get(row.id)?.deletedAt === null)
    .map((row) => row.id);
  await cascadeDeletion(writer, tableName, deletedIds);
  return rejections;
}

export async function pushChanges(
  dependencies: Dependencies,
  userId: string,
  changes: PushedChanges,
): Promise<Rejection[]> {
  const recordCount = Object.values(changes).reduce(
    (count, inputs = []) => count + inputs.length,
    0,
  );
  if (recordCount > SIZE_LIMITS.maxPushRecords) {
    throw new ApiError(
      'too_many_records',
      `${recordCount} records exceed maxPushRecords ${SIZE_LIMITS.maxPushRecords}`,
    );
  }

  return writeToAccount(dependencies, userId, async (writer) => {
    const rejections: Rejection[] = [];
    for (const tableName of TABLE_NAMES) {
      rejections.push(...(await pushRecords(writer, tableName, changes[tableName] ?? [])));
    }
    return rejections;
  });
}

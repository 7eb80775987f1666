import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { ApiError, type ErrorCode } from '../../http/errors';
import { SIZE_LIMITS } from '../account/account.rules';
import { listClasses } from '../account/activeClasses.service';
import { writeToAccount, type AccountWriter, type SyncedPgTable } from './accountWriter';
import { cascadeDeletion } from './cascade.service';
import type { SyncedRecord } from './records/base.schemas';
import { createReferenceValidator } from './references.service';
import { resolveConflict } from './sync.rules';
import type { PushedChanges, Rejection } from './sync.schemas';
import { TABLE_NAMES, type PushContext, type SyncedTable, type TableName } from './syncedTable';
import { SYNCED_TABLES } from './syncedTables';

function parseRecords(
  tableName: TableName,
  inputs: { id: string }[],
): { records: SyncedRecord[]; rejections: Rejection[] } {
  const schema = SYNCED_TABLES[tableName].push?.schema ?? z.never(`${tableName} is read-only`);
  const records: SyncedRecord[] = [];
  const rejections: Rejection[] = [];
  for (const input of inputs) {
    const result = schema.safeParse(input);
    if (result.success) records.push(result.data);
    else
      rejections.push({
        table: tableName,
        id: input.id,
        code: 'invalid_request',
        message: z.prettifyError(result.error),
      });
  }
  // Deletions go first, so that one push can replace a class on an account that is at its limit.
  records.sort((left, right) => Number(left.deletedAt === null) - Number(right.deletedAt === null));
  return { records, rejections };
}

/** Includes other accounts' rows, so that a push cannot overwrite them. */
async function loadStoredRows(
  writer: AccountWriter,
  table: SyncedPgTable,
  records: SyncedRecord[],
): Promise<Map<string, SyncedRecord>> {
  const ids = records.map((record) => record.id);
  const rows = (await writer.transaction
    .select()
    .from(table)
    .where(inArray(table.id, ids))) as SyncedRecord[];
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

async function pushRecords(
  writer: AccountWriter,
  context: PushContext,
  tableName: TableName,
  records: SyncedRecord[],
): Promise<Rejection[]> {
  const syncedTable = SYNCED_TABLES[tableName];
  const { table, push, isDeletionFinal } = syncedTable;
  if (!push || records.length === 0) return [];

  const storedRows = await loadStoredRows(writer, table, records);
  const validateReferences = await createReferenceValidator(writer, syncedTable, records);
  const acceptedRows = new Map<string, SyncedRecord>();
  const rejections: Rejection[] = [];
  for (const record of records) {
    const stored = acceptedRows.get(record.id) ?? storedRows.get(record.id);
    const code =
      checkStoredRow(syncedTable, record, stored, context.userId) ??
      validateReferences(record) ??
      push.findViolation?.(record, stored, context);
    if (code) {
      rejections.push({ table: tableName, id: record.id, code });
      continue;
    }
    // A stored record that wins is written again with a new version, so that the sender pulls it.
    acceptedRows.set(record.id, {
      ...resolveConflict(record, stored, isDeletionFinal),
      userId: context.userId,
    });
    if (tableName === 'classes' && !stored) context.activeClassIds.add(record.id);
    if (tableName === 'classes' && record.deletedAt) context.activeClassIds.delete(record.id);
  }

  const rows = [...acceptedRows.values()];
  await writer.insertRows(table, rows, [...Object.keys(push.schema.shape), 'version']);
  const deletedRows = rows.filter(
    (row) => row.deletedAt && storedRows.get(row.id)?.deletedAt === null,
  );
  await cascadeDeletion(
    writer,
    tableName,
    deletedRows.map((row) => row.id),
  );
  return rejections;
}

export async function pushChanges(
  dependencies: Dependencies,
  userId: string,
  changes: PushedChanges,
): Promise<Rejection[]> {
  const recordCount = Object.values(changes).flat().length;
  if (recordCount > SIZE_LIMITS.maxPushRecords) {
    throw new ApiError(
      'too_many_records',
      `${recordCount} records exceed maxPushRecords ${SIZE_LIMITS.maxPushRecords}`,
    );
  }

  return writeToAccount(dependencies, userId, async (writer) => {
    const classRows = await listClasses(writer.transaction, userId);
    const activeClassIds = new Set(classRows.filter((row) => row.isActive).map((row) => row.id));
    const context = { userId, limits: writer.limits, activeClassIds };

    const rejections: Rejection[] = [];
    for (const tableName of TABLE_NAMES) {
      const parsed = parseRecords(tableName, changes[tableName] ?? []);
      rejections.push(
        ...parsed.rejections,
        ...(await pushRecords(writer, context, tableName, parsed.records)),
      );
    }
    return rejections;
  });
}

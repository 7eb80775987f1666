import { and, eq, isNull } from 'drizzle-orm';
import type { Rejection } from '../api/generatedApi';
import { isInList, replaceRows } from '../db/bulk';
import type { LocalDatabase, QueryExecutor } from '../db/database';
import { outbox } from '../db/schema/sync';
import { dropOutboxEntries, loadOutboxEntries } from './outbox';
import { TABLE_NAMES } from './syncedTables';
import { listChangedTables, listIds, type Changes, type SyncTransport } from './transport';

const PUSH_BATCH_SIZE = 500;

/** Fills the batch in table order, so that a parent is never sent after its child. */
async function readPushBatch(executor: QueryExecutor): Promise<Changes | null> {
  const isPending = isNull(outbox.rejectionCode);
  const pendingTables = await executor
    .selectDistinct({ name: outbox.tableName })
    .from(outbox)
    .where(isPending);
  const changes: Changes = {};
  let recordCount = 0;
  for (const tableName of TABLE_NAMES.filter((name) =>
    pendingTables.some((table) => table.name === name),
  )) {
    const entries = await executor
      .select()
      .from(outbox)
      .where(and(eq(outbox.tableName, tableName), isPending))
      .limit(PUSH_BATCH_SIZE - recordCount);
    changes[tableName] = entries.map((entry) => entry.record);
    recordCount += entries.length;
  }
  return recordCount > 0 ? changes : null;
}

async function applyPushResult(
  executor: QueryExecutor,
  changes: Changes,
  rejected: Rejection[],
): Promise<void> {
  const codesById = new Map(rejected.map(({ id, code }) => [id, code]));
  for (const { tableName, records } of listChangedTables(changes)) {
    const pushedUpdatedAtById = new Map(records.map((record) => [record.id, record.updatedAt]));
    // An entry that was edited during the push has a later updatedAt, and stays pending.
    const settledEntries = (await loadOutboxEntries(executor, tableName, listIds(records)))
      .filter((entry) => entry.record.updatedAt === pushedUpdatedAtById.get(entry.recordId))
      .map((entry) => ({ ...entry, rejectionCode: codesById.get(entry.recordId) ?? null }));

    const acceptedEntries = settledEntries.filter((entry) => !entry.rejectionCode);
    await executor.delete(outbox).where(
      isInList(
        outbox.recordId,
        acceptedEntries.map((entry) => entry.recordId),
      ),
    );
    const rejectedEntries = settledEntries.filter((entry) => entry.rejectionCode);
    await replaceRows(executor, outbox, rejectedEntries);
    // A rejected deletion holds no input to keep.
    await dropOutboxEntries(
      executor,
      rejectedEntries.filter((entry) => entry.record.deletedAt).map((entry) => entry.recordId),
    );
  }
}

export async function pushOutbox(database: LocalDatabase, transport: SyncTransport): Promise<void> {
  const changes = await database.read(readPushBatch);
  if (!changes) return;
  const { rejected } = await transport.pushChanges(changes);
  await database.write((executor) => applyPushResult(executor, changes, rejected));
  await pushOutbox(database, transport);
}

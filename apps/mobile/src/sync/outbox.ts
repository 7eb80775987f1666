import { and, eq, isNotNull } from 'drizzle-orm';
import { isInList, replaceRows } from '../db/bulk';
import type { QueryExecutor } from '../db/database';
import type { RemoteRecord, TableName } from '../db/records';
import { outbox, type OutboxEntry } from '../db/schema/sync';
import { removeRows } from './localRows';
import { updateSyncState } from './syncState';

export function loadOutboxEntries(
  executor: QueryExecutor,
  tableName: TableName,
  recordIds: string[],
): Promise<OutboxEntry[]> {
  return executor
    .select()
    .from(outbox)
    .where(and(eq(outbox.tableName, tableName), isInList(outbox.recordId, recordIds)));
}

export function enqueueRecords(
  executor: QueryExecutor,
  tableName: TableName,
  records: RemoteRecord[],
): Promise<void> {
  return replaceRows(
    executor,
    outbox,
    records.map((record) => ({ tableName, recordId: record.id, record, rejectionCode: null })),
  );
}

/** Drops entries unsent. Pulls skipped their records meanwhile, so the next pull starts from 0. */
export async function dropOutboxEntries(
  executor: QueryExecutor,
  recordIds: string[],
): Promise<void> {
  if (recordIds.length === 0) return;
  const droppedEntries = await executor
    .delete(outbox)
    .where(isInList(outbox.recordId, recordIds))
    .returning({ recordId: outbox.recordId });
  if (droppedEntries.length > 0) await updateSyncState(executor, { cursor: 0 });
}

export function countRejectedEntries(executor: QueryExecutor): PromiseLike<number> {
  return executor.$count(outbox, isNotNull(outbox.rejectionCode));
}

export function listRejectedEntries(executor: QueryExecutor): Promise<OutboxEntry[]> {
  return executor.select().from(outbox).where(isNotNull(outbox.rejectionCode));
}

export async function retryRejectedEntries(executor: QueryExecutor): Promise<void> {
  await executor.update(outbox).set({ rejectionCode: null });
}

/** Gives up the rejected changes. The next pull restores the server's version, if it has one. */
export async function discardRejectedEntries(executor: QueryExecutor): Promise<void> {
  for (const { tableName, recordId } of await listRejectedEntries(executor)) {
    await dropOutboxEntries(executor, [
      recordId,
      ...(await removeRows(executor, tableName, [recordId])),
    ]);
  }
}

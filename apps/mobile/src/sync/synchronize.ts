import { and, eq, isNull } from 'drizzle-orm';
import type { PullResponse, Rejection } from '../api/generatedApi';
import { isInList, replaceRows } from '../db/bulk';
import type { LocalDatabase, QueryExecutor } from '../db/database';
import type { RemoteRecord, TableName } from '../db/records';
import { outbox } from '../db/schema/sync';
import { removeRows, storeRows } from './localRows';
import { dropOutboxEntries, loadOutboxEntries } from './outbox';
import { SYNCED_TABLES, TABLE_NAMES } from './syncedTables';
import { readSyncState, updateSyncState } from './syncState';

const PUSH_BATCH_SIZE = 500;
/** A later response may have waited while the app was suspended, so its `serverTime` is stale. */
const MAX_ROUND_TRIP_MS = 30_000;

type Changes = Partial<Record<TableName, RemoteRecord[]>>;

export interface SyncTransport {
  pushChanges: (changes: Changes) => Promise<{ rejected: Rejection[] }>;
  pullChanges: (since: number) => Promise<PullResponse>;
}

function listChangedTables(changes: Changes): { tableName: TableName; records: RemoteRecord[] }[] {
  return TABLE_NAMES.map((tableName) => ({ tableName, records: changes[tableName] ?? [] })).filter(
    ({ records }) => records.length > 0,
  );
}

function listIds(records: RemoteRecord[]): string[] {
  return records.map((record) => record.id);
}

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

async function applyPulledChanges(executor: QueryExecutor, changes: Changes): Promise<void> {
  for (const { tableName, records } of listChangedTables(changes)) {
    const { isDeletionFinal } = SYNCED_TABLES[tableName];
    const unsentIds = new Set(
      (await loadOutboxEntries(executor, tableName, listIds(records))).map(
        (entry) => entry.recordId,
      ),
    );
    const applicableRecords = records.filter(
      (record) => !unsentIds.has(record.id) || (isDeletionFinal && record.deletedAt),
    );
    await storeRows(
      executor,
      tableName,
      applicableRecords.filter((record) => !record.deletedAt),
    );
    await removeRows(
      executor,
      tableName,
      listIds(applicableRecords.filter((record) => record.deletedAt)),
    );
  }
}

async function pushOutbox(database: LocalDatabase, transport: SyncTransport): Promise<void> {
  const changes = await database.read(readPushBatch);
  if (!changes) return;
  const { rejected } = await transport.pushChanges(changes);
  await database.write((executor) => applyPushResult(executor, changes, rejected));
  await pushOutbox(database, transport);
}

/** Applies one page, and returns whether another follows. */
async function pullPage(
  database: LocalDatabase,
  transport: SyncTransport,
  getCurrentTime: () => Date,
): Promise<boolean> {
  const { cursor: since } = await database.read(readSyncState);
  const requestTimeMs = getCurrentTime().getTime();
  const { changes, cursor, hasMore, serverTime } = await transport.pullChanges(since);
  const responseTimeMs = getCurrentTime().getTime();
  const isServerTimeStale = responseTimeMs - requestTimeMs > MAX_ROUND_TRIP_MS;
  return database.write(async (executor) => {
    const state = await readSyncState(executor);
    // The cursor was reset during the request, so this page no longer continues from it.
    if (state.cursor !== since) return true;
    await applyPulledChanges(executor, changes);
    await updateSyncState(executor, {
      cursor,
      clockOffsetMs: isServerTimeStale
        ? state.clockOffsetMs
        : Date.parse(serverTime) - responseTimeMs,
      hasCompletedPull: state.hasCompletedPull || !hasMore,
    });
    return hasMore;
  });
}

/** Pushes the outbox, then pulls every page. An error leaves the remaining work for the next call. */
export async function synchronizeDatabase(
  database: LocalDatabase,
  transport: SyncTransport,
  getCurrentTime: () => Date,
): Promise<void> {
  await pushOutbox(database, transport);
  let hasMore = true;
  while (hasMore) hasMore = await pullPage(database, transport, getCurrentTime);
}

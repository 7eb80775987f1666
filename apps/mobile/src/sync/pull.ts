import type { LocalDatabase, QueryExecutor } from '../db/database';
import type { RemoteRecord, TableName } from '../db/records';
import { loadRows, removeRows, storeRows } from './localRows';
import { loadOutboxEntries } from './outbox';
import { SYNCED_TABLES, type LocalRow } from './syncedTables';
import { readSyncState, updateSyncState } from './syncState';
import { listChangedTables, listIds, type Changes, type SyncTransport } from './transport';

/** Bounds the memory of a batch, and how long its transaction keeps a screen's query waiting. */
const MAX_BATCH_PAGE_COUNT = 8;
/** A later response may have waited while the app was suspended, so its `serverTime` is stale. */
const MAX_ROUND_TRIP_MS = 30_000;

/** Consecutive pages, which one transaction applies. */
interface PageBatch {
  since: number;
  cursor: number;
  hasMore: boolean;
  pages: Changes[];
  /** Undefined if every response was stale. */
  clockOffsetMs?: number;
}

function hasSameFields(row: LocalRow | undefined, record: RemoteRecord): boolean {
  return (
    row?.updatedAt === record.updatedAt &&
    Object.entries(row).every(
      ([field, value]) => JSON.stringify(value) === JSON.stringify(record[field]),
    )
  );
}

/** A pull returns the device's own pushes. Storing them again would rerun the screens' queries. */
async function storeChangedRecords(
  executor: QueryExecutor,
  tableName: TableName,
  records: RemoteRecord[],
): Promise<void> {
  const rows = await loadRows(executor, tableName, listIds(records));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const changedRecords = records.filter(
    (record) => !hasSameFields(rowsById.get(record.id), record),
  );
  await storeRows(executor, tableName, changedRecords);
}

async function applyRecords(
  executor: QueryExecutor,
  tableName: TableName,
  records: RemoteRecord[],
): Promise<void> {
  const { isDeletionFinal } = SYNCED_TABLES[tableName];
  const unsentEntries = await loadOutboxEntries(executor, tableName, listIds(records));
  const unsentIds = new Set(unsentEntries.map((entry) => entry.recordId));
  const savedRecords = records.filter(({ id, deletedAt }) => !deletedAt && !unsentIds.has(id));
  const deletedRecords = records.filter(
    ({ id, deletedAt }) => deletedAt && (isDeletionFinal || !unsentIds.has(id)),
  );
  await storeChangedRecords(executor, tableName, savedRecords);
  await removeRows(executor, tableName, listIds(deletedRecords));
}

/** Returns false, and stores nothing, if the cursor was reset during the download. */
async function applyBatch(executor: QueryExecutor, batch: PageBatch): Promise<boolean> {
  const state = await readSyncState(executor);
  if (state.cursor !== batch.since) return false;
  for (const { tableName, records } of batch.pages.flatMap(listChangedTables))
    await applyRecords(executor, tableName, records);
  await updateSyncState(executor, {
    cursor: batch.cursor,
    clockOffsetMs: batch.clockOffsetMs ?? state.clockOffsetMs,
    hasCompletedPull: state.hasCompletedPull || !batch.hasMore,
  });
  return true;
}

/**
 * Pulls every page, and downloads each batch while the previous one is stored. Batches double in
 * size from one page, because each commit rewrites index pages and reruns the screens' queries.
 */
export async function pullPages(
  database: LocalDatabase,
  transport: SyncTransport,
  getCurrentTime: () => Date,
): Promise<void> {
  async function downloadBatch(since: number, maxPageCount: number): Promise<PageBatch> {
    const batch: PageBatch = { since, cursor: since, hasMore: true, pages: [] };
    while (batch.hasMore && batch.pages.length < maxPageCount) {
      const requestTimeMs = getCurrentTime().getTime();
      const { changes, cursor, hasMore, serverTime } = await transport.pullChanges(batch.cursor);
      const responseTimeMs = getCurrentTime().getTime();
      batch.pages.push(changes);
      batch.cursor = cursor;
      batch.hasMore = hasMore;
      if (responseTimeMs - requestTimeMs <= MAX_ROUND_TRIP_MS)
        batch.clockOffsetMs = Date.parse(serverTime) - responseTimeMs;
    }
    return batch;
  }

  async function applyBatches(batch: PageBatch): Promise<void> {
    const nextPageCount = Math.min(2 * batch.pages.length, MAX_BATCH_PAGE_COUNT);
    const [isApplied, nextBatch] = await Promise.all([
      database.write((executor) => applyBatch(executor, batch), 'pull'),
      batch.hasMore && downloadBatch(batch.cursor, nextPageCount),
    ]);
    if (!isApplied) return pullPages(database, transport, getCurrentTime);
    if (nextBatch) return applyBatches(nextBatch);
  }

  const { cursor } = await database.read(readSyncState);
  return applyBatches(await downloadBatch(cursor, 1));
}

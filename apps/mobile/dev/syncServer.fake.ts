import type { Account, PullResponse, Rejection } from '../src/api/generatedApi';
import type { RemoteRecord, TableName } from '../src/db/records';
import { SYNCED_TABLES, TABLE_NAMES } from '../src/sync/syncedTables';
import type { SyncTransport } from '../src/sync/transport';

interface StoredRecord {
  tableName: TableName;
  record: RemoteRecord;
  version: number;
}

export interface FakeSyncServer extends SyncTransport {
  account: Account;
  /** Returns the undeleted records of a table. */
  listRecords: (tableName: TableName) => RemoteRecord[];
}

/** An in-memory POST /sync and GET /sync for one account. It enforces no limit and stores every field. */
export function createFakeSyncServer(
  account: Account,
  getCurrentTime: () => Date,
  pageSize = 1000,
): FakeSyncServer {
  const storedRecords = new Map<string, StoredRecord>();
  let latestVersion = 0;

  function storeRecord(tableName: TableName, record: RemoteRecord): void {
    latestVersion += 1;
    storedRecords.set(record.id, { tableName, record, version: latestVersion });
  }

  function hasDeletedParent(tableName: TableName, record: RemoteRecord): boolean {
    const parentFields = Object.keys(SYNCED_TABLES[tableName].parents ?? {});
    return parentFields.some((field) => storedRecords.get(String(record[field]))?.record.deletedAt);
  }

  function deleteOrphans(deletedAt: string): void {
    for (const { tableName, record } of storedRecords.values()) {
      if (!record.deletedAt && hasDeletedParent(tableName, record))
        storeRecord(tableName, { ...record, deletedAt });
    }
  }

  function acceptRecord(tableName: TableName, record: RemoteRecord): boolean {
    const { isDeletionFinal } = SYNCED_TABLES[tableName];
    const stored = storedRecords.get(record.id)?.record;
    if (
      hasDeletedParent(tableName, record) ||
      (isDeletionFinal && stored?.deletedAt && !record.deletedAt)
    )
      return false;

    const isPushedRecordKept =
      !stored || record.updatedAt > stored.updatedAt || (isDeletionFinal && record.deletedAt);
    storeRecord(tableName, isPushedRecordKept ? record : stored);
    if (record.deletedAt) deleteOrphans(record.deletedAt);
    return true;
  }

  const server: FakeSyncServer = {
    account,
    pushChanges(changes) {
      const rejected: Rejection[] = [];
      for (const table of TABLE_NAMES) {
        for (const record of changes[table] ?? []) {
          if (!acceptRecord(table, record))
            rejected.push({ table, id: record.id, code: 'parent_deleted' });
        }
      }
      return Promise.resolve({ rejected });
    },
    pullChanges(since) {
      const page = [...storedRecords.values()]
        .filter(({ version }) => version > since)
        .sort((left, right) => left.version - right.version)
        .slice(0, pageSize);
      const cursor = page.at(-1)?.version ?? since;
      const changes = Object.fromEntries(
        TABLE_NAMES.map((name) => [
          name,
          page.filter(({ tableName }) => tableName === name).map(({ record }) => record),
        ]),
      );
      const response: PullResponse = {
        changes,
        cursor,
        hasMore: cursor < latestVersion,
        serverTime: getCurrentTime().toISOString(),
        account: server.account,
      };
      return Promise.resolve(response);
    },
    listRecords: (name) =>
      [...storedRecords.values()]
        .filter(({ tableName, record }) => tableName === name && !record.deletedAt)
        .map(({ record }) => record),
  };
  return server;
}

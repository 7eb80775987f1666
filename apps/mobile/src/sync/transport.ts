import type { PullResponse, Rejection } from '../api/generatedApi';
import type { RemoteRecord, TableName } from '../db/records';
import { TABLE_NAMES } from './syncedTables';

export type Changes = Partial<Record<TableName, RemoteRecord[]>>;

export interface SyncTransport {
  pushChanges: (changes: Changes) => Promise<{ rejected: Rejection[] }>;
  pullChanges: (since: number) => Promise<PullResponse>;
}

export function listChangedTables(
  changes: Changes,
): { tableName: TableName; records: RemoteRecord[] }[] {
  return TABLE_NAMES.map((tableName) => ({ tableName, records: changes[tableName] ?? [] })).filter(
    ({ records }) => records.length > 0,
  );
}

export function listIds(records: RemoteRecord[]): string[] {
  return records.map((record) => record.id);
}

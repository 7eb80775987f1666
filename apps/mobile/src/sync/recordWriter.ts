import type { QueryExecutor } from '../db/database';
import type { LocalRecords, TableName } from '../db/records';
import { loadRows, removeRows, storeRows } from './localRows';
import { dropOutboxEntries, enqueueRecords, loadOutboxEntries } from './outbox';
import type { LocalRow } from './syncedTables';
import { readSyncState } from './syncState';

export type RecordInput<Name extends TableName> = Omit<LocalRecords[Name], 'updatedAt'> & {
  id: string;
  updatedAt?: string;
};

/** Writes synced records together with their outbox entries, inside one transaction. */
export class RecordWriter {
  constructor(
    /** For queries and for device-only tables, in the same transaction. */
    readonly executor: QueryExecutor,
    private readonly currentTime: Date,
  ) {}

  /** Creates or replaces whole records. */
  async saveRecords<Name extends TableName>(
    tableName: Name,
    records: RecordInput<Name>[],
  ): Promise<void> {
    const ids = records.map((record) => record.id);
    const storedRows = await loadRows(this.executor, tableName, ids);
    const unsentRecords = (await loadOutboxEntries(this.executor, tableName, ids)).map(
      (entry) => entry.record,
    );
    const updatedAtById = new Map(
      [...storedRows, ...unsentRecords].map((row) => [row.id, row.updatedAt]),
    );
    await this.writeRows(
      tableName,
      records.map((record) => ({
        ...record,
        updatedAt: updatedAtById.get(record.id) ?? record.updatedAt,
      })),
    );
  }

  /** Changes some fields of a record. Does nothing if the record has been deleted. */
  async updateRecord<Name extends TableName>(
    tableName: Name,
    id: string,
    changes: Partial<LocalRecords[Name]>,
  ): Promise<void> {
    const storedRows = await loadRows(this.executor, tableName, [id]);
    await this.writeRows(
      tableName,
      storedRows.map((row) => ({ ...row, ...changes, updatedAt: row.updatedAt })),
    );
  }

  /** Deletes records with their descendants. Passing the result to `saveRecords` undoes it, unless deletion is final. */
  async deleteRecords<Name extends TableName>(
    tableName: Name,
    ids: string[],
  ): Promise<LocalRecords[Name][]> {
    const rows = await this.advanceUpdatedAt(await loadRows(this.executor, tableName, ids));
    const descendantIds = new Set(await removeRows(this.executor, tableName, ids));
    for (const id of ids) descendantIds.delete(id);
    // The server deletes the descendants itself, and would reject their unsent changes.
    await dropOutboxEntries(this.executor, [...descendantIds]);
    await enqueueRecords(
      this.executor,
      tableName,
      rows.map((row) => ({ ...row, deletedAt: row.updatedAt })),
    );
    return rows as LocalRecords[Name][];
  }

  private async writeRows(
    tableName: TableName,
    records: { id: string; updatedAt?: string }[],
  ): Promise<void> {
    const rows = await this.advanceUpdatedAt(records);
    await storeRows(this.executor, tableName, rows);
    await enqueueRecords(
      this.executor,
      tableName,
      rows.map((row) => ({ ...row, deletedAt: null })),
    );
  }

  /** An edit is later than the version it changes, even if this device's clock is behind. */
  private async advanceUpdatedAt(
    records: { id: string; updatedAt?: string }[],
  ): Promise<LocalRow[]> {
    const { clockOffsetMs } = await readSyncState(this.executor);
    const serverTimeMs = this.currentTime.getTime() + clockOffsetMs;
    return records.map((record) => {
      const previousTimeMs = record.updatedAt ? Date.parse(record.updatedAt) : 0;
      return {
        ...record,
        updatedAt: new Date(Math.max(serverTimeMs, previousTimeMs + 1)).toISOString(),
      };
    });
  }
}

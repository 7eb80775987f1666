import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ErrorCode } from '../../api/generatedApi';
import type { RemoteRecord, TableName } from '../records';

/** The latest unsent version of each locally changed record. */
export const outbox = sqliteTable(
  'outbox',
  {
    recordId: text().notNull(),
    tableName: text().$type<TableName>().notNull(),
    record: text({ mode: 'json' }).$type<RemoteRecord>().notNull(),
    /** Set when the server refused the record. It is not sent again until retried or edited. */
    rejectionCode: text().$type<ErrorCode>(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.tableName] })],
);
export type OutboxEntry = typeof outbox.$inferSelect;

/** Holds one row. */
export const syncState = sqliteTable('syncState', {
  id: integer().primaryKey(),
  cursor: integer().notNull(),
  /** The server's clock minus the device's, at the latest pull. */
  clockOffsetMs: integer().notNull(),
  hasCompletedPull: integer({ mode: 'boolean' }).notNull(),
});

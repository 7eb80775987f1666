import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { EndpointErrorCode } from '../../api/apiError';
import type { MaterialKind } from '../../api/generatedApi';

/** Device-only: the materials whose files the server does not have yet. `id` is the material's. */
export const uploads = sqliteTable('uploads', {
  id: text().primaryKey(),
  classId: text().notNull(),
  kind: text().$type<MaterialKind>().notNull(),
  fileName: text().notNull(),
  mimeType: text().notNull(),
  sizeBytes: integer().notNull(),
  partCount: integer().notNull(),
  durationSec: real(),
  createdAt: text().notNull(),
  /** A cancelled row stays until the material that it may have created has been deleted. */
  status: text().$type<'recording' | 'queued' | 'failed' | 'cancelled'>().notNull(),
  /** The file that the recorder is writing, which is not one of the parts yet. */
  capturePath: text(),
  sentPartCount: integer().notNull().default(0),
  failureCount: integer().notNull().default(0),
  retryAt: text(),
  error: text().$type<EndpointErrorCode>(),
});
export type Upload = typeof uploads.$inferSelect;

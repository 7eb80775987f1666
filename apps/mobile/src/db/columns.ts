import { text } from 'drizzle-orm/sqlite-core';

/** A deleted record has no row. Its tombstone waits in the outbox until it is pushed. */
export const syncedColumns = { id: text().primaryKey(), updatedAt: text().notNull() };

/** No foreign keys: a pulled page can hold a child before its parent. */
export const classChildColumns = { ...syncedColumns, classId: text().notNull() };

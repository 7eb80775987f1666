import {
  bigint,
  index,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './schema/accounts';

export const syncedColumns = {
  id: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** The row's position in its account's change sequence. See `users.syncVersion`. */
  version: bigint({ mode: 'number' }).notNull(),
  updatedAt: instant().notNull(),
  deletedAt: instant(),
};

export function createVersionIndex(
  table: Record<'userId' | 'version', ExtraConfigColumn>,
): IndexBuilder {
  return index().on(table.userId, table.version);
}

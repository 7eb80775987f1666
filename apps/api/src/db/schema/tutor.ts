import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Citation } from '../../engines/studyEngine';
import { instant } from '../columns';
import { createVersionIndex, syncedColumns } from '../syncedColumns';
import { users } from './accounts';
import { classes } from './planner';

export const CHAT_ROLES = ['user', 'assistant'] as const;

export const chatThreads = pgTable(
  'chat_threads',
  {
    ...syncedColumns,
    classId: uuid().references(() => classes.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [createVersionIndex(table), index().on(table.classId)],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    ...syncedColumns,
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id, { onDelete: 'cascade' }),
    role: text({ enum: CHAT_ROLES }).notNull(),
    replyToId: uuid(),
    text: text().notNull(),
    isCovered: boolean(),
    citations: jsonb().$type<Citation[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    createVersionIndex(table),
    index().on(table.threadId, table.createdAt),
    index().on(table.replyToId),
  ],
);

/** One row for each message that counts against a daily limit. */
export const tutorUsage = pgTable(
  'tutor_usage',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    messageId: uuid().notNull(),
    /** The date in the account's time zone. */
    date: date().notNull(),
    /** The requests with `messageId` that have not failed. The message is refunded at 0. */
    requestCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.messageId] }),
    index().on(table.userId, table.date),
  ],
);

import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Citation } from '../../api/generatedApi';
import { syncedColumns } from '../columns';
import type { ChatMessage } from '../records';

export const chatThreads = sqliteTable('chatThreads', {
  ...syncedColumns,
  classId: text(),
  title: text().notNull(),
  createdAt: text().notNull(),
});

export const chatMessages = sqliteTable(
  'chatMessages',
  {
    ...syncedColumns,
    threadId: text().notNull(),
    role: text().$type<ChatMessage['role']>().notNull(),
    replyToId: text(),
    text: text().notNull(),
    isCovered: integer({ mode: 'boolean' }),
    citations: text({ mode: 'json' }).$type<Citation[]>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('chatMessagesByThread').on(table.threadId, table.createdAt)],
);

import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ItemStatus, ItemType, Meeting } from '../../api/generatedApi';
import { classChildColumns, syncedColumns } from '../columns';
import type { Item, StudyBlock } from '../records';

export const terms = sqliteTable('terms', {
  ...syncedColumns,
  name: text().notNull(),
  startDate: text().notNull(),
  endDate: text().notNull(),
});

export const preferences = sqliteTable('preferences', {
  ...syncedColumns,
  availableMinutes: text({ mode: 'json' }).$type<number[]>().notNull(),
  preferredStartTime: text().notNull(),
  reminderOffsetsMin: text({ mode: 'json' }).$type<number[]>(),
  examReminderOffsetsMin: text({ mode: 'json' }).$type<number[]>(),
});

export const classes = sqliteTable('classes', {
  ...syncedColumns,
  termId: text().notNull(),
  name: text().notNull(),
  code: text(),
  color: text().notNull(),
  meetings: text({ mode: 'json' }).$type<Meeting[]>().notNull(),
  targetGradePct: real(),
  isActive: integer({ mode: 'boolean' }).notNull(),
});

export const items = sqliteTable(
  'items',
  {
    ...classChildColumns,
    title: text().notNull(),
    type: text().$type<ItemType>().notNull(),
    dueAt: text(),
    weightPct: real(),
    estHours: real().notNull(),
    status: text().$type<ItemStatus>().notNull(),
    reminderOffsetsMin: text({ mode: 'json' }).$type<number[]>(),
    source: text().$type<Item['source']>().notNull(),
    sourceTitle: text(),
    calendarUid: text(),
    scoreEarned: real(),
    scorePossible: real(),
    materialIds: text({ mode: 'json' }).$type<string[]>(),
  },
  (table) => [
    index('itemsByClass').on(table.classId, table.status, table.dueAt),
    index('itemsByDueAt').on(table.dueAt),
    index('openItemsByDueAt')
      .on(table.dueAt, table.classId)
      .where(sql`status <> 'done'`),
  ],
);

export const studyBlocks = sqliteTable(
  'studyBlocks',
  {
    ...classChildColumns,
    itemId: text(),
    start: text().notNull(),
    end: text().notNull(),
    topicIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    status: text().$type<StudyBlock['status']>().notNull(),
  },
  (table) => [
    index('studyBlocksByStart').on(table.start),
    index('studyBlocksByItem').on(table.itemId),
  ],
);

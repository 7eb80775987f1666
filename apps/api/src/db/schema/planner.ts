import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { createVersionIndex, syncedColumns } from '../syncedColumns';

export const ITEM_TYPES = ['assignment', 'exam', 'quiz', 'reading', 'other'] as const;
export const ITEM_STATUSES = ['todo', 'in_progress', 'done'] as const;
export const ITEM_SOURCES = ['manual', 'syllabus', 'calendar'] as const;
export const STUDY_BLOCK_STATUSES = ['planned', 'done', 'skipped'] as const;

export const terms = pgTable(
  'terms',
  {
    ...syncedColumns,
    name: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  (table) => [createVersionIndex(table)],
);

export const classes = pgTable(
  'classes',
  {
    ...syncedColumns,
    termId: uuid()
      .notNull()
      .references(() => terms.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    code: text(),
    color: text().notNull(),
    meetings: jsonb().$type<{ weekday: number; start: string; end: string }[]>().notNull(),
    targetGradePct: doublePrecision(),
    isActive: boolean().notNull().default(true),
  },
  (table) => [createVersionIndex(table), index().on(table.termId)],
);
export type ClassRow = typeof classes.$inferSelect;

/** The columns of a synced table whose rows belong to a class. */
export const classChildColumns = {
  ...syncedColumns,
  classId: uuid()
    .notNull()
    .references(() => classes.id, { onDelete: 'cascade' }),
};

export const items = pgTable(
  'items',
  {
    ...classChildColumns,
    title: text().notNull(),
    type: text({ enum: ITEM_TYPES }).notNull(),
    dueAt: instant(),
    weightPct: doublePrecision(),
    estHours: doublePrecision().notNull(),
    status: text({ enum: ITEM_STATUSES }).notNull(),
    reminderOffsetsMin: integer().array(),
    source: text({ enum: ITEM_SOURCES }).notNull(),
    sourceTitle: text(),
    calendarUid: text(),
    scoreEarned: doublePrecision(),
    scorePossible: doublePrecision(),
    materialIds: uuid().array(),
  },
  (table) => [createVersionIndex(table), index().on(table.classId)],
);

export const studyBlocks = pgTable(
  'study_blocks',
  {
    ...classChildColumns,
    itemId: uuid(),
    start: instant().notNull(),
    end: instant().notNull(),
    topicIds: uuid().array().notNull(),
    status: text({ enum: STUDY_BLOCK_STATUSES }).notNull(),
  },
  (table) => [createVersionIndex(table), index().on(table.classId)],
);

/** One row an account, whose `id` is the account's id. */
export const preferences = pgTable(
  'preferences',
  {
    ...syncedColumns,
    availableMinutes: integer().array().notNull(),
    preferredStartTime: text().notNull(),
    reminderOffsetsMin: integer().array(),
    examReminderOffsetsMin: integer().array(),
  },
  (table) => [createVersionIndex(table)],
);

import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { STUDY_SET_TYPES, type Citation, type ContentSection } from '../../engines/studyEngine';
import { instant } from '../columns';
import { createVersionIndex } from '../syncedColumns';
import { classChildColumns } from './planner';

export const STUDY_SET_STATUSES = ['generating', 'ready', 'failed'] as const;
export const STUDY_SET_ERRORS = ['insufficient_material', 'generation_failed'] as const;
export const QUESTION_KINDS = ['mcq', 'short'] as const;
export const CARD_GRADES = ['again', 'hard', 'good', 'easy'] as const;

export const topics = pgTable(
  'topics',
  { ...classChildColumns, name: text().notNull() },
  (table) => [createVersionIndex(table), index().on(table.classId)],
);

export const studySets = pgTable(
  'study_sets',
  {
    ...classChildColumns,
    type: text({ enum: STUDY_SET_TYPES }).notNull().default('flashcards'),
    title: text().notNull(),
    sourceMaterialIds: uuid().array().notNull().default([]),
    status: text({ enum: STUDY_SET_STATUSES }).notNull().default('ready'),
    error: text({ enum: STUDY_SET_ERRORS }),
    content: jsonb().$type<ContentSection[]>(),
    /** Not synced: the generation options, kept for retries. */
    size: integer(),
    topicIds: uuid().array().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [createVersionIndex(table), index().on(table.classId)],
);
export type StudySetRow = typeof studySets.$inferSelect;

const studySetChildColumns = {
  ...classChildColumns,
  studySetId: uuid()
    .notNull()
    .references(() => studySets.id, { onDelete: 'cascade' }),
  topicId: uuid(),
  sortIndex: integer().notNull(),
  citation: jsonb().$type<Citation>(),
};

export const cards = pgTable(
  'cards',
  {
    ...studySetChildColumns,
    front: text().notNull(),
    back: text().notNull(),
    ease: doublePrecision().notNull().default(2.5),
    intervalDays: integer().notNull().default(1),
    dueAt: instant().notNull(),
    firstReviewedAt: instant(),
  },
  (table) => [createVersionIndex(table), index().on(table.classId), index().on(table.studySetId)],
);

export const questions = pgTable(
  'questions',
  {
    ...studySetChildColumns,
    kind: text({ enum: QUESTION_KINDS }).notNull(),
    prompt: text().notNull(),
    choices: jsonb().$type<string[]>(),
    answer: text().notNull(),
    explanation: text().notNull(),
  },
  (table) => [createVersionIndex(table), index().on(table.classId), index().on(table.studySetId)],
);

export const attempts = pgTable(
  'attempts',
  {
    ...classChildColumns,
    topicId: uuid(),
    questionId: uuid(),
    cardId: uuid(),
    correct: boolean().notNull(),
    grade: text({ enum: CARD_GRADES }),
    answeredAt: instant().notNull(),
  },
  (table) => [createVersionIndex(table), index().on(table.classId)],
);

export const studySessions = pgTable(
  'study_sessions',
  {
    ...classChildColumns,
    studySetId: uuid(),
    startedAt: instant().notNull(),
    durationSec: integer().notNull(),
    scorePct: doublePrecision(),
  },
  (table) => [createVersionIndex(table), index().on(table.classId)],
);

import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type {
  CardGrade,
  Citation,
  ContentSection,
  StudySetError,
  StudySetType,
} from '../../api/generatedApi';
import { classChildColumns } from '../columns';
import type { Question, StudySet } from '../records';

export const topics = sqliteTable('topics', { ...classChildColumns, name: text().notNull() });

/** Device-only. A row is removed when its topic's attempts change, and then computed again. */
export const topicMastery = sqliteTable(
  'topicMastery',
  {
    topicId: text().primaryKey(),
    mastery: real().notNull(),
    attemptCount: integer().notNull(),
  },
  (table) => [index('topicMasteryByMastery').on(table.mastery)],
);

export const studySets = sqliteTable('studySets', {
  ...classChildColumns,
  type: text().$type<StudySetType>().notNull(),
  title: text().notNull(),
  sourceMaterialIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  status: text().$type<StudySet['status']>().notNull(),
  error: text().$type<StudySetError>(),
  content: text({ mode: 'json' }).$type<ContentSection[]>(),
  createdAt: text().notNull(),
});

const studySetChildColumns = {
  ...classChildColumns,
  studySetId: text().notNull(),
  topicId: text(),
  sortIndex: integer().notNull(),
  citation: text({ mode: 'json' }).$type<Citation>(),
};

export const cards = sqliteTable(
  'cards',
  {
    ...studySetChildColumns,
    front: text().notNull(),
    back: text().notNull(),
    ease: real().notNull(),
    intervalDays: integer().notNull(),
    dueAt: text().notNull(),
    firstReviewedAt: text(),
  },
  (table) => [
    index('cardsByStudySet').on(table.studySetId, table.firstReviewedAt, table.dueAt),
    index('cardsByDueAt')
      .on(table.classId, table.dueAt, table.firstReviewedAt)
      .where(isNotNull(table.firstReviewedAt)),
    index('cardsByFirstReview').on(table.classId, table.firstReviewedAt),
    index('cardsByTopic').on(table.topicId),
    index('cardsByMaterial').on(table.classId, sql`citation ->> 'materialId'`, table.topicId),
  ],
);

export const questions = sqliteTable(
  'questions',
  {
    ...studySetChildColumns,
    kind: text().$type<Question['kind']>().notNull(),
    prompt: text().notNull(),
    choices: text({ mode: 'json' }).$type<string[]>(),
    answer: text().notNull(),
    explanation: text().notNull(),
  },
  (table) => [
    index('questionsByStudySet').on(table.studySetId),
    index('questionsByTopic').on(table.topicId),
    index('questionsByMaterial').on(table.classId, sql`citation ->> 'materialId'`, table.topicId),
  ],
);

export const attempts = sqliteTable(
  'attempts',
  {
    ...classChildColumns,
    topicId: text(),
    questionId: text(),
    cardId: text(),
    correct: integer({ mode: 'boolean' }).notNull(),
    grade: text().$type<CardGrade>(),
    answeredAt: text().notNull(),
  },
  (table) => [index('attemptsByTopic').on(table.topicId, table.answeredAt)],
);

export const studySessions = sqliteTable(
  'studySessions',
  {
    ...classChildColumns,
    studySetId: text(),
    startedAt: text().notNull(),
    durationSec: integer().notNull(),
    scorePct: real(),
  },
  (table) => [
    index('studySessionsByStart').on(table.startedAt),
    index('studySessionsByStudySet').on(table.studySetId, table.scorePct),
  ],
);

import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export interface GradedAnswer {
  questionId: string;
  /** Empty if the question was skipped. */
  response: string;
  isCorrect: boolean;
  attemptId: string;
  answeredAt: string;
}

/** Device-only. The latest run of each practice exam. */
export const examRuns = sqliteTable('examRuns', {
  studySetId: text().primaryKey(),
  id: text().notNull(),
  startedAt: text().notNull(),
  endsAt: text().notNull(),
  questionIndex: integer().notNull(),
  /** By question id. */
  responses: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
  /** Null until the exam is submitted. */
  result: text({ mode: 'json' }).$type<{ submittedAt: string; answers: GradedAnswer[] }>(),
});
export type ExamRun = typeof examRuns.$inferSelect;

import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { examRuns, type ExamRun } from '../../db/schema/examRuns';
import { questions, studySets, topics } from '../../db/schema/study';
import { isInScope, type StudyScope } from '../studySets/studyScope';
import type { QuizQuestion } from './quiz.rules';

/** Bounds a quiz that is drawn from topics or materials. */
const SAMPLE_SIZE = 15;

export interface Quiz {
  questions: QuizQuestion[];
  /** Set if the quiz is a whole study set, and so counts toward its best score. */
  studySet: { id: string; classId: string; title: string } | null;
}

export interface Exam extends Quiz {
  run: ExamRun;
}

async function loadQuiz(executor: QueryExecutor, scope: StudyScope): Promise<Quiz> {
  const selection = executor
    .select({ ...getTableColumns(questions), topicName: topics.name })
    .from(questions)
    .leftJoin(topics, eq(topics.id, questions.topicId))
    .where(isInScope(questions, scope));
  const isSample = !scope.studySetId && !scope.ids;
  const rows = await (isSample
    ? selection.orderBy(sql`random()`).limit(SAMPLE_SIZE)
    : selection.orderBy(questions.sortIndex));
  if (!scope.studySetId) return { questions: rows, studySet: null };

  const [studySet = null] = await executor
    .select({ id: studySets.id, classId: studySets.classId, title: studySets.title })
    .from(studySets)
    .where(eq(studySets.id, scope.studySetId));
  return { questions: rows, studySet };
}

export async function findExamRun(
  executor: QueryExecutor,
  runId: string,
): Promise<ExamRun | undefined> {
  const [run] = await executor.select().from(examRuns).where(eq(examRuns.id, runId));
  return run;
}

export async function loadExam(
  executor: QueryExecutor,
  { runId }: { runId: string },
): Promise<Exam | null> {
  const run = await findExamRun(executor, runId);
  if (!run) return null;
  const quiz = await loadQuiz(executor, { studySetId: run.studySetId });
  return quiz.studySet && { ...quiz, run };
}

export const { useListSetQuestionsQuery, useLoadQuizQuery, useLoadPracticeExamQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      listSetQuestions: build.query(defineLocalQuery([questions, topics], loadQuiz)),
      // These two are snapshots, so no write reloads them.
      loadQuiz: build.query({ ...defineLocalQuery([], loadQuiz), keepUnusedDataFor: 0 }),
      loadPracticeExam: build.query({ ...defineLocalQuery([], loadExam), keepUnusedDataFor: 0 }),
    }),
  });

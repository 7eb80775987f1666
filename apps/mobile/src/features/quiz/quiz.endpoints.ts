import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { deviceValues } from '../../db/schema/deviceValues';
import { examRuns, type ExamRun, type GradedAnswer } from '../../db/schema/examRuns';
import { attempts, questions, studySets, topics } from '../../db/schema/study';
import { listTopicMastery } from '../mastery/mastery.endpoints';
import { sortByMastery, type TopicMastery } from '../mastery/mastery.rules';
import { isInScope, type StudyScope } from '../studySets/studyScope';
import { shuffleChoices, type QuizQuestion } from './quiz.rules';
import { defineSavedAnswers } from './savedAnswers';

/** Bounds a quiz that is drawn from topics or materials. */
const SAMPLE_SIZE = 15;

export interface QuestionSelection {
  questions: QuizQuestion[];
  /** Set if the questions are a whole study set, whose best score they count toward. */
  studySet: { id: string; classId: string; title: string } | null;
}

export interface Quiz extends QuestionSelection {
  savedAnswers: GradedAnswer[];
}

export interface Exam extends QuestionSelection {
  run: ExamRun;
}

function listQuestions(executor: QueryExecutor, scope: StudyScope): Promise<QuizQuestion[]> {
  const selection = executor
    .select({ ...getTableColumns(questions), topicName: topics.name })
    .from(questions)
    .leftJoin(topics, eq(topics.id, questions.topicId))
    .where(isInScope(questions, scope));
  const isSample = !scope.studySetId && !scope.ids;
  return isSample
    ? selection.orderBy(sql`random()`).limit(SAMPLE_SIZE)
    : selection.orderBy(questions.sortIndex);
}

export async function countQuestions(executor: QueryExecutor, scope: StudyScope): Promise<number> {
  return executor.$count(questions, isInScope(questions, scope));
}

async function findStudySet(
  executor: QueryExecutor,
  studySetId: string,
): Promise<QuestionSelection['studySet']> {
  const [studySet = null] = await executor
    .select({ id: studySets.id, classId: studySets.classId, title: studySets.title })
    .from(studySets)
    .where(eq(studySets.id, studySetId));
  return studySet;
}

function listSavedAnswers(executor: QueryExecutor, studySetId: string): Promise<GradedAnswer[]> {
  return defineSavedAnswers(studySetId).read(executor);
}

async function loadQuiz(executor: QueryExecutor, scope: StudyScope): Promise<Quiz | null> {
  const { studySetId } = scope;
  const rows = await listQuestions(executor, scope);
  if (rows.length === 0) return null;
  return {
    questions: rows.map(shuffleChoices),
    studySet: studySetId ? await findStudySet(executor, studySetId) : null,
    savedAnswers: studySetId ? await listSavedAnswers(executor, studySetId) : [],
  };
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
  const studySet = run && (await findStudySet(executor, run.studySetId));
  if (!run || !studySet) return null;
  return { run, studySet, questions: await listQuestions(executor, { studySetId: studySet.id }) };
}

/** The topics of a set's questions, the weakest first. */
async function listSetTopics(executor: QueryExecutor, studySetId: string): Promise<TopicMastery[]> {
  const topicIds = executor
    .select({ topicId: questions.topicId })
    .from(questions)
    .where(eq(questions.studySetId, studySetId));
  return sortByMastery(await listTopicMastery(executor, inArray(topics.id, topicIds)));
}

export const {
  useCountQuestionsQuery,
  useListQuestionsQuery,
  useListSetTopicsQuery,
  useListSavedAnswersQuery,
  useLoadQuizQuery,
  useLoadPracticeExamQuery,
} = localApi.injectEndpoints({
  endpoints: (build) => ({
    countQuestions: build.query(defineLocalQuery([questions], countQuestions)),
    listQuestions: build.query(defineLocalQuery([questions, topics], listQuestions)),
    listSetTopics: build.query(defineLocalQuery([questions, topics, attempts], listSetTopics)),
    listSavedAnswers: build.query(defineLocalQuery([deviceValues], listSavedAnswers)),
    // These two are snapshots, so no write reloads them.
    loadQuiz: build.query({ ...defineLocalQuery([], loadQuiz), keepUnusedDataFor: 0 }),
    loadPracticeExam: build.query({ ...defineLocalQuery([], loadExam), keepUnusedDataFor: 0 }),
  }),
});

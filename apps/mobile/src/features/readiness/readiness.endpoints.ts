import { and, eq, getTableColumns, gte, ne } from 'drizzle-orm';
import { isInList } from '../../db/bulk';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { ClassRecord, Item, Material } from '../../db/records';
import { materials } from '../../db/schema/materials';
import { classes, items } from '../../db/schema/planner';
import { attempts, cards, questions, topics } from '../../db/schema/study';
import { findClass } from '../classes/classes.endpoints';
import { listTopicMastery } from '../mastery/mastery.endpoints';
import { sortByMastery, type TopicMastery } from '../mastery/mastery.rules';
import { listReadyMaterials } from '../studySets/sources.endpoints';
import { getCitedMaterialId, isInScope } from '../studySets/studyScope';
import { selectExamMaterials } from './readiness.rules';

export interface ExamReadiness {
  exam: Item;
  classRecord: ClassRecord;
  /** The class's ready materials. */
  classMaterials: Material[];
  /** The ids of the materials that the exam covers. */
  materialIds: string[];
  /** Those of `materialIds` that no card or question cites, so their topics are unknown. */
  uncitedMaterialIds: string[];
  /** The topics of the cards and questions that cite those materials. */
  topics: TopicMastery[];
}

interface CitedTopic {
  materialId: string | null;
  topicId: string | null;
}

const SOURCE_TABLES = [items, classes, materials, topics, cards, questions, attempts];

async function loadReadiness(
  executor: QueryExecutor,
  exam: Item | undefined,
): Promise<ExamReadiness | null> {
  const classRecord = exam && (await findClass(executor, exam.classId));
  if (!exam || !classRecord) return null;

  const { classId } = exam;
  const classExams = await executor
    .select({ dueAt: items.dueAt })
    .from(items)
    .where(and(eq(items.classId, classId), eq(items.type, 'exam')));
  const classMaterials = await listReadyMaterials(executor, classId);
  const materialIds = selectExamMaterials(exam, classExams, classMaterials).map(({ id }) => id);

  const selectCitations = (table: typeof cards | typeof questions): Promise<CitedTopic[]> =>
    executor
      .selectDistinct({ materialId: getCitedMaterialId(table), topicId: table.topicId })
      .from(table)
      .where(isInScope(table, { classId, materialIds }));
  const citations = [...(await selectCitations(cards)), ...(await selectCitations(questions))];
  const topicIds = citations.map(({ topicId }) => topicId);
  const citedIds = new Set(citations.map(({ materialId }) => materialId));
  return {
    exam,
    classRecord,
    classMaterials,
    materialIds,
    uncitedMaterialIds: materialIds.filter((id) => !citedIds.has(id)),
    topics: sortByMastery(await listTopicMastery(executor, isInList(topics.id, topicIds))),
  };
}

export async function getExamReadiness(
  executor: QueryExecutor,
  itemId: string,
): Promise<ExamReadiness | null> {
  const [exam] = await executor.select().from(items).where(eq(items.id, itemId));
  return loadReadiness(executor, exam);
}

/** Returns the open exams of active classes, soonest first. */
async function listUpcomingReadiness(
  executor: QueryExecutor,
  { now, examCount }: { now: string; examCount: number },
): Promise<ExamReadiness[]> {
  const exams = await executor
    .select(getTableColumns(items))
    .from(items)
    .innerJoin(classes, eq(classes.id, items.classId))
    .where(
      and(
        eq(classes.isActive, true),
        eq(items.type, 'exam'),
        ne(items.status, 'done'),
        gte(items.dueAt, now),
      ),
    )
    .orderBy(items.dueAt)
    .limit(examCount);
  const results = [];
  for (const exam of exams) results.push(await loadReadiness(executor, exam));
  return results.filter((readiness) => readiness !== null);
}

export const { useGetExamReadinessQuery, useListUpcomingReadinessQuery } = localApi.injectEndpoints(
  {
    endpoints: (build) => ({
      getExamReadiness: build.query(defineLocalQuery(SOURCE_TABLES, getExamReadiness)),
      listUpcomingReadiness: build.query(defineLocalQuery(SOURCE_TABLES, listUpcomingReadiness)),
    }),
  },
);

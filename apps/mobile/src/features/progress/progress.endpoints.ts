import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { ClassRecord } from '../../db/records';
import { classes } from '../../db/schema/planner';
import { attempts, cards, questions, topics } from '../../db/schema/study';
import { listClasses } from '../classes/classes.endpoints';
import { IS_TOPIC_STARTED, listTopicMastery, readClassMastery } from '../mastery/mastery.endpoints';
import { sortByMastery, type TopicMastery } from '../mastery/mastery.rules';

export interface ClassMastery extends ClassRecord {
  /** Null before the first attempt. */
  mastery: number | null;
}

export interface MasteryOverview {
  /** The active classes, and then the inactive ones that have topics. */
  classRecords: ClassMastery[];
  selectedClass: ClassRecord;
  selectedTopics: TopicMastery[];
}

function hasTopicRow(table: typeof cards | typeof questions): SQL {
  return sql`exists (select 1 from ${table} where ${table.topicId} = ${topics.id})`;
}

const SOURCE_TABLES = [classes, topics, attempts, cards, questions];
/** A topic of a deleted set may have no attempt, card or question. */
const IS_TOPIC_USED = or(IS_TOPIC_STARTED, hasTopicRow(cards), hasTopicRow(questions));

/** Lists the used topics of `classId`, or of every class, with the weakest first. */
async function listStudyTopics(
  executor: QueryExecutor,
  classId: string | void,
): Promise<TopicMastery[]> {
  const isInClass = classId ? eq(topics.classId, classId) : undefined;
  return sortByMastery(await listTopicMastery(executor, and(isInClass, IS_TOPIC_USED)));
}

/** Selects `selectedId`, or else the first active class with topics. Returns null without a class. */
export async function readMasteryOverview(
  executor: QueryExecutor,
  selectedId: string | null,
): Promise<MasteryOverview | null> {
  const masteryByClassId = await readClassMastery(executor, IS_TOPIC_USED);
  const allClasses = await listClasses(executor);
  const classRecords = [
    ...allClasses.filter(({ isActive }) => isActive),
    ...allClasses.filter(({ id, isActive }) => !isActive && masteryByClassId.has(id)),
  ].map((classRecord) => ({
    ...classRecord,
    mastery: masteryByClassId.get(classRecord.id) ?? null,
  }));
  const selectedClass =
    classRecords.find(({ id }) => id === selectedId) ??
    classRecords.find(({ id, isActive }) => isActive && masteryByClassId.has(id)) ??
    classRecords[0];
  if (!selectedClass) return null;
  return {
    classRecords,
    selectedClass,
    selectedTopics: await listStudyTopics(executor, selectedClass.id),
  };
}

export const { useListStudyTopicsQuery, useGetMasteryOverviewQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listStudyTopics: build.query(defineLocalQuery(SOURCE_TABLES, listStudyTopics)),
    getMasteryOverview: build.query(defineLocalQuery(SOURCE_TABLES, readMasteryOverview)),
  }),
});

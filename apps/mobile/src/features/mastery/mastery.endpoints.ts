import { and, eq, gt, gte, isNull, sql, type SQL } from 'drizzle-orm';
import { replaceRows } from '../../db/bulk';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { classes } from '../../db/schema/planner';
import { attempts, topicMastery, topics } from '../../db/schema/study';
import {
  calculateMastery,
  isWeakTopic,
  MIN_WEAK_ATTEMPT_COUNT,
  SIGNIFICANT_ATTEMPT_COUNT,
  type TopicMastery,
} from './mastery.rules';

const WEAKEST_TOPIC_COUNT = 3;
const SOURCE_TABLES = [classes, topics, attempts];
export const IS_TOPIC_STARTED = gt(topicMastery.attemptCount, 0);
const TOPIC_MASTERY_COLUMNS = {
  id: topics.id,
  classId: topics.classId,
  name: topics.name,
  mastery: topicMastery.mastery,
  attemptCount: topicMastery.attemptCount,
};

/** Every query calls this first, under the same database lock, so none sees a missing cache row. */
async function fillMasteryCache(executor: QueryExecutor): Promise<void> {
  const topicAttempts = sql`${attempts} where ${attempts.topicId} = ${topics.id}`;
  const uncachedTopics = await executor
    .select({
      topicId: topics.id,
      attemptCount: sql<number>`(select count(*) from ${topicAttempts})`,
      // The id breaks a tie, so that every device computes the same mastery.
      outcomesJson: sql<string>`(
        select json_group_array(correct order by answeredAt, id) from (
          select correct, answeredAt, id from ${topicAttempts}
          order by answeredAt desc, id desc limit ${SIGNIFICANT_ATTEMPT_COUNT}
        )
      )`,
    })
    .from(topics)
    .leftJoin(topicMastery, eq(topicMastery.topicId, topics.id))
    .where(isNull(topicMastery.topicId));
  await replaceRows(
    executor,
    topicMastery,
    uncachedTopics.map(({ outcomesJson, ...row }) => ({
      ...row,
      mastery: calculateMastery((JSON.parse(outcomesJson) as number[]).map(Boolean)),
    })),
  );
}

/** The topics that meet `condition`, by name. */
export async function listTopicMastery(
  executor: QueryExecutor,
  condition?: SQL,
): Promise<TopicMastery[]> {
  await fillMasteryCache(executor);
  return executor
    .select(TOPIC_MASTERY_COLUMNS)
    .from(topics)
    .innerJoin(classes, eq(classes.id, topics.classId))
    .innerJoin(topicMastery, eq(topicMastery.topicId, topics.id))
    .where(condition)
    .orderBy(sql`${topics.name} collate nocase`);
}

/** By class id, for each class with a topic that meets `condition`. Null if none is attempted. */
export async function readClassMastery(
  executor: QueryExecutor,
  condition: SQL | undefined,
): Promise<Map<string, number | null>> {
  await fillMasteryCache(executor);
  const rows = await executor
    .select({
      classId: topics.classId,
      mastery: sql<number | null>`avg(${topicMastery.mastery}) filter (where ${IS_TOPIC_STARTED})`,
    })
    .from(topics)
    .innerJoin(topicMastery, eq(topicMastery.topicId, topics.id))
    .where(condition)
    .groupBy(topics.classId);
  return new Map(rows.map(({ classId, mastery }) => [classId, mastery]));
}

/** The weak topics of active classes that have the lowest mastery. */
export async function listWeakestTopics(executor: QueryExecutor): Promise<TopicMastery[]> {
  await fillMasteryCache(executor);
  const lowestTopics = await executor
    .select(TOPIC_MASTERY_COLUMNS)
    .from(topicMastery)
    .innerJoin(topics, eq(topics.id, topicMastery.topicId))
    .innerJoin(classes, eq(classes.id, topics.classId))
    .where(and(eq(classes.isActive, true), gte(topicMastery.attemptCount, MIN_WEAK_ATTEMPT_COUNT)))
    .orderBy(topicMastery.mastery, topics.name)
    .limit(WEAKEST_TOPIC_COUNT);
  return lowestTopics.filter(isWeakTopic);
}

export const { useListWeakestTopicsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listWeakestTopics: build.query(defineLocalQuery(SOURCE_TABLES, listWeakestTopics)),
  }),
});

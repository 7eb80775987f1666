import {
  and,
  eq,
  getTableColumns,
  gt,
  gte,
  isNotNull,
  isNull,
  lt,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { classes } from '../../db/schema/planner';
import { cards, topics } from '../../db/schema/study';
import { addDays, getStartOfDay } from '../../lib/time';
import { NO_LIMIT } from '../items/items.endpoints';
import { isInScope, type StudyScope } from '../studySets/studyScope';
import type { StudyCard } from './round.rules';

const DAILY_NEW_CARD_LIMIT = 20;
/** Bounds a round that draws on several sets. */
const MAX_ROUND_SIZE = 200;

export interface LocalDay {
  today: string;
  timeZone: string;
}

/** A round holds the due cards of `studySetId`, or else of `classId`, or else of every active class. */
export interface CardScope extends StudyScope {
  /** Makes the round hold every card in the scope, and change no schedule. */
  isPractice?: boolean;
  /** Matches only the cards whose `dueAt` is later than this instant. */
  dueAfter?: string;
}

interface DueCount {
  classId: string;
  reviewCount: number;
  /** Within what remains of DAILY_NEW_CARD_LIMIT. */
  newCount: number;
}

export const IS_NEW_CARD = isNull(cards.firstReviewedAt);
const IS_CLASS_ACTIVE = eq(classes.isActive, true);
const BY_DUE_AT = sql`${cards.dueAt}, ${cards.sortIndex}`;

/** Matches a reviewed card from the start of the local day of its `dueAt`. */
export function isDueForReview({ today, timeZone }: LocalDay): SQL | undefined {
  return and(
    isNotNull(cards.firstReviewedAt),
    lt(cards.dueAt, getStartOfDay(addDays(today, 1), timeZone)),
  );
}

function isInCardScope(scope: CardScope): SQL | undefined {
  return and(isInScope(cards, scope), scope.dueAfter ? gt(cards.dueAt, scope.dueAfter) : undefined);
}

function listCards(
  executor: QueryExecutor,
  condition: SQL | undefined,
  order: SQL,
  limit = NO_LIMIT,
): Promise<StudyCard[]> {
  return executor
    .select({ ...getTableColumns(cards), topicName: topics.name })
    .from(cards)
    .innerJoin(classes, eq(classes.id, cards.classId))
    .leftJoin(topics, eq(topics.id, cards.topicId))
    .where(condition)
    .orderBy(order)
    .limit(limit);
}

export function countCards(executor: QueryExecutor, scope: CardScope): PromiseLike<number> {
  return executor.$count(cards, isInCardScope(scope));
}

/** Returns what "Review due" offers, for each active class that has something. */
async function listDueCounts(
  executor: QueryExecutor,
  { classId, ...day }: LocalDay & Pick<CardScope, 'classId'>,
): Promise<DueCount[]> {
  const countClassCards = (condition: SQL | undefined): SQL<number> =>
    executor.$count(cards, and(eq(cards.classId, classes.id), condition));
  const rows = await executor
    .select({
      classId: classes.id,
      reviewCount: countClassCards(isDueForReview(day)),
      newCount: countClassCards(IS_NEW_CARD),
      startedTodayCount: countClassCards(
        gte(cards.firstReviewedAt, getStartOfDay(day.today, day.timeZone)),
      ),
    })
    .from(classes)
    .where(and(IS_CLASS_ACTIVE, classId ? eq(classes.id, classId) : undefined))
    .orderBy(classes.name);
  return rows
    .map(({ startedTodayCount, ...row }) => ({
      ...row,
      newCount: Math.min(row.newCount, Math.max(0, DAILY_NEW_CARD_LIMIT - startedTodayCount)),
    }))
    .filter(({ reviewCount, newCount }) => reviewCount + newCount > 0);
}

/** Goes class by class, with each class's reviews before its new cards. */
async function listDueCards(
  executor: QueryExecutor,
  request: CardScope & LocalDay,
): Promise<StudyCard[]> {
  const batches = (await listDueCounts(executor, request)).flatMap(
    ({ classId, reviewCount, newCount }) => [
      { condition: and(eq(cards.classId, classId), isDueForReview(request)), size: reviewCount },
      { condition: and(eq(cards.classId, classId), IS_NEW_CARD), size: newCount },
    ],
  );
  const dueCards: StudyCard[] = [];
  for (const { condition, size } of batches) {
    const limit = Math.min(size, MAX_ROUND_SIZE - dueCards.length);
    if (limit > 0) dueCards.push(...(await listCards(executor, condition, BY_DUE_AT, limit)));
  }
  return dueCards;
}

export async function listRoundCards(
  executor: QueryExecutor,
  request: CardScope & LocalDay,
): Promise<StudyCard[]> {
  const condition = and(IS_CLASS_ACTIVE, isInCardScope(request));
  if (request.isPractice) {
    return listCards(
      executor,
      condition,
      sql`random()`,
      request.studySetId ? NO_LIMIT : MAX_ROUND_SIZE,
    );
  }
  if (!request.studySetId) return listDueCards(executor, request);
  return [
    ...(await listCards(executor, and(condition, isDueForReview(request)), BY_DUE_AT)),
    ...(await listCards(executor, and(condition, IS_NEW_CARD), BY_DUE_AT)),
  ];
}

function listSetCards(executor: QueryExecutor, studySetId: string): Promise<StudyCard[]> {
  return listCards(executor, eq(cards.studySetId, studySetId), sql`${cards.sortIndex}`);
}

export const flashcardsApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    countCards: build.query(defineLocalQuery([cards], countCards)),
    listDueCounts: build.query(defineLocalQuery([cards, classes], listDueCounts)),
    listSetCards: build.query(defineLocalQuery([cards, classes, topics], listSetCards)),
    // A round is a snapshot, so no write reloads it.
    listRoundCards: build.query({ ...defineLocalQuery([], listRoundCards), keepUnusedDataFor: 0 }),
  }),
});

export const {
  useCountCardsQuery,
  useListDueCountsQuery,
  useListRoundCardsQuery,
  useListSetCardsQuery,
} = flashcardsApi;

import { and, eq, gte, isNull, lt, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { Item } from '../../db/records';
import { classes, items, terms } from '../../db/schema/planner';
import { addDays, getLocalDate, getStartOfDay } from '../../lib/time';
import { listClasses } from '../classes/classes.endpoints';
import { BY_DUE_TIME, countOpenItems, listOpenItems, NO_LIMIT } from '../items/items.endpoints';
import { listTerms } from '../terms/terms.endpoints';
import type { CalendarRecords, DateRange } from './calendar.rules';

export interface CalendarRequest extends DateRange {
  /** Null means every class. */
  classId: string | null;
  /** Ends the range early, on the day of the last item that fits. */
  maxItemCount?: number;
}

/** The open items that have no position in a list that starts today. */
export type BacklogGroup = 'overdue' | 'undated';

interface BacklogRequest {
  now: string;
  classId: string | null;
}

function matchClass(classId: string | null): SQL | undefined {
  return classId === null ? undefined : eq(items.classId, classId);
}

async function readCalendarRecords(
  executor: QueryExecutor,
  { startDate, endDate, classId, maxItemCount, timeZone }: CalendarRequest & { timeZone: string },
): Promise<CalendarRecords> {
  const dueItems = await executor
    .select()
    .from(items)
    .where(
      and(
        gte(items.dueAt, getStartOfDay(startDate, timeZone)),
        lt(items.dueAt, getStartOfDay(addDays(endDate, 1), timeZone)),
        matchClass(classId),
      ),
    )
    .orderBy(BY_DUE_TIME)
    .limit(maxItemCount ?? NO_LIMIT);
  const truncatedAt = dueItems.length === maxItemCount && dueItems.at(-1)?.dueAt;
  return {
    startDate,
    endDate: truncatedAt ? getLocalDate(truncatedAt, timeZone) : endDate,
    items: dueItems,
    classes: (await listClasses(executor)).filter(({ id }) => classId === null || id === classId),
    terms: await listTerms(executor),
  };
}

function matchBacklog(group: BacklogGroup, { now, classId }: BacklogRequest): SQL | undefined {
  return and(group === 'overdue' ? lt(items.dueAt, now) : isNull(items.dueAt), matchClass(classId));
}

async function countBacklogItems(
  executor: QueryExecutor,
  request: BacklogRequest,
): Promise<Record<BacklogGroup, number>> {
  return {
    overdue: await countOpenItems(executor, matchBacklog('overdue', request)),
    undated: await countOpenItems(executor, matchBacklog('undated', request)),
  };
}

function listBacklogItems(
  executor: QueryExecutor,
  request: BacklogRequest & { group: BacklogGroup },
): Promise<Item[]> {
  return listOpenItems(executor, matchBacklog(request.group, request));
}

export const { useGetCalendarRecordsQuery, useCountBacklogItemsQuery, useListBacklogItemsQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      getCalendarRecords: build.query(
        defineLocalQuery([terms, classes, items], readCalendarRecords),
      ),
      countBacklogItems: build.query(defineLocalQuery([classes, items], countBacklogItems)),
      listBacklogItems: build.query(defineLocalQuery([classes, items], listBacklogItems)),
    }),
  });

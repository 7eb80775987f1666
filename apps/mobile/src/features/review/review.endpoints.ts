import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { ClassRecord, Item, Term } from '../../db/records';
import { classes, items, terms } from '../../db/schema/planner';
import { listClasses } from '../classes/classes.endpoints';
import { listTerms } from '../terms/terms.endpoints';
import { listItemsOfClasses } from './applyReview';

export interface ReviewRecords {
  classes: ClassRecord[];
  terms: Term[];
  items: Item[];
}

async function loadReviewRecords(
  executor: QueryExecutor,
  classIds: string[],
): Promise<ReviewRecords> {
  return {
    classes: (await listClasses(executor)).filter(({ id }) => classIds.includes(id)),
    terms: await listTerms(executor),
    items: await listItemsOfClasses(executor, classIds),
  };
}

export const { useGetReviewRecordsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    // A review keeps the first result that it sees, so none may come from an earlier review.
    getReviewRecords: build.query({
      ...defineLocalQuery([classes, terms, items], loadReviewRecords),
      keepUnusedDataFor: 0,
    }),
  }),
});

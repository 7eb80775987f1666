import { desc, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { Term } from '../../db/records';
import { terms } from '../../db/schema/planner';

/** Newest first. */
export function listTerms(executor: QueryExecutor): Promise<Term[]> {
  return executor.select().from(terms).orderBy(desc(terms.startDate), terms.id);
}

/** The term that starts last. New classes belong to it. */
export async function findCurrentTerm(executor: QueryExecutor): Promise<Term | null> {
  return (await listTerms(executor))[0] ?? null;
}

async function findTerm(executor: QueryExecutor, termId: string): Promise<Term | null> {
  const [term] = await executor.select().from(terms).where(eq(terms.id, termId));
  return term ?? null;
}

export const { useListTermsQuery, useGetTermQuery, useGetCurrentTermQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      listTerms: build.query(defineLocalQuery([terms], listTerms)),
      getTerm: build.query(defineLocalQuery([terms], findTerm)),
      getCurrentTerm: build.query(defineLocalQuery([terms], findCurrentTerm)),
    }),
  });

import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { terms } from '../../db/schema/planner';
import { syncState } from '../../db/schema/sync';
import { readSyncState } from '../../sync/syncState';
import { findCurrentTerm } from '../terms/terms.endpoints';

/** Until the first pull ends, a missing term may only be missing from this device. */
async function getSetupStatus(
  executor: QueryExecutor,
): Promise<'complete' | 'needsTerm' | 'unknown'> {
  if (await findCurrentTerm(executor)) return 'complete';
  return (await readSyncState(executor)).hasCompletedPull ? 'needsTerm' : 'unknown';
}

export const onboardingApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getSetupStatus: build.query(defineLocalQuery([terms, syncState], getSetupStatus)),
  }),
});

export const { useGetSetupStatusQuery } = onboardingApi;

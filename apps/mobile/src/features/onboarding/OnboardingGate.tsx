import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScrollScreen } from '../../components/Screen';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { terms } from '../../db/schema/planner';
import { syncState } from '../../db/schema/sync';
import { useIsOnline, useSession } from '../../store/SessionContext';
import { readSyncState } from '../../sync/syncState';
import { findCurrentTerm } from '../terms/terms.endpoints';
import { SignOutButton } from './SignOutButton';

/** Until the first pull ends, a missing term may only be missing from this device. */
async function getSetupStatus(
  executor: QueryExecutor,
): Promise<'complete' | 'needsTerm' | 'unknown'> {
  if (await findCurrentTerm(executor)) return 'complete';
  return (await readSyncState(executor)).hasCompletedPull ? 'needsTerm' : 'unknown';
}

const { useGetSetupStatusQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getSetupStatus: build.query(defineLocalQuery([terms, syncState], getSetupStatus)),
  }),
});

/** Renders its children once the account has a term. */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const isOnline = useIsOnline();
  const { data: status, error, refetch } = useGetSetupStatusQuery();
  if (status === 'complete') return children;
  if (status === 'needsTerm') return <Redirect href="/onboarding" />;

  return (
    <ScrollScreen footer={status === 'unknown' && <SignOutButton />}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {status === 'unknown' && isOnline && (
        <EmptyState
          pose="thinking"
          title={t('onboarding.firstSync.title')}
          message={t('onboarding.firstSync.message')}
        />
      )}
      {status === 'unknown' && !isOnline && (
        <ErrorState error={{ code: 'network' }} onRetry={syncNow} />
      )}
    </ScrollScreen>
  );
}

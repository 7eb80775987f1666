import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScrollScreen } from '../../components/Screen';
import { useIsOnline, useSession } from '../../store/SessionContext';
import { useGetSetupStatusQuery } from './onboarding.endpoints';
import { SignOutButton } from './SignOutButton';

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

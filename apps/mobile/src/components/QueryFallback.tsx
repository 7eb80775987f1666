import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '../lib/navigation';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { layout } from './layout';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  query: { data?: unknown; error?: unknown; refetch: () => unknown };
}

/** Stands in for a screen's body while `query` has no data: loading, failed, or null for a deleted record. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();

  function renderState(): ReactNode {
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (query.data !== null) return <Skeleton />;
    return (
      <EmptyState
        title={t('common.deletedTitle')}
        message={t('errors.not_found')}
        action={{ label: t('common.close'), onPress: goBack }}
      />
    );
  }

  return <View style={[layout.fill, layout.screenPadding]}>{renderState()}</View>;
}

/** A whole pushed screen with a QueryFallback. */
export function QueryFallbackScreen({ query }: QueryFallbackProps): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

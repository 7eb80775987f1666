import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/apiError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      pose="worried"
      title={t('common.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}

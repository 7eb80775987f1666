import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/apiError';
import { Banner } from './Banner';

/** Renders nothing without an `error`. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { ScrollScreen } from '../components/Screen';
import { useAuthState } from '../features/auth/SessionManagerContext';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAuthState();
  return (
    <ScrollScreen>
      <EmptyState
        pose="worried"
        title={t('shell.notFound.title')}
        message={t('shell.notFound.message')}
        action={{
          label: t('shell.notFound.goHome'),
          onPress: () => router.dismissTo(session ? '/' : '/welcome'),
        }}
      />
    </ScrollScreen>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useSession, useStoreSelector } from '../store/SessionContext';
import { Banner } from './Banner';

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const isOnline = useIsOnline();
  const isDeviceOnline = useStoreSelector((state) => state.connection.isDeviceOnline);
  if (isOnline) return null;
  return (
    <Banner
      icon={CloudOff}
      title={t(isDeviceOnline ? 'common.offline.unreachableTitle' : 'common.offline.title')}
      message={message ?? t('common.offline.message')}
      action={isDeviceOnline ? { label: t('common.retry'), onPress: syncNow } : undefined}
    />
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { subscribeToForeground } from '../../lib/foreground';
import type { PermissionStatus } from '../../services/permission';
import { useServices } from '../../services/ServicesContext';

/** Null until the first answer from the system. */
function useNotificationPermission(): PermissionStatus | null {
  const { notifications } = useServices();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readPermission = (): void => void notifications.getPermission().then(setPermission);
    const subscriptions = [
      subscribeToForeground(readPermission),
      notifications.subscribeToPermission(readPermission),
    ];
    readPermission();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [notifications]);

  return permission;
}

/** Renders nothing while notifications are allowed. */
export function RemindersOffBanner(): ReactNode {
  const { t } = useTranslation();
  const { notifications, openSystemSettings } = useServices();
  const permission = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;

  return (
    <Banner
      tone="primary"
      icon={BellOff}
      title={t('reminders.banner.title')}
      message={t('reminders.banner.message')}
      action={
        permission === 'blocked'
          ? { label: t('common.openSettings'), onPress: openSystemSettings }
          : { label: t('reminders.banner.enable'), onPress: notifications.requestPermission }
      }
    />
  );
}

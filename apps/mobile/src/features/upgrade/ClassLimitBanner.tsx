import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAccount } from '../../store/account';
import { useListAcceptedClassesQuery } from './upgrade.endpoints';

/** Stays after LapsePrompt is dismissed, since the server refuses uploads until the choice is made. */
export function ClassLimitBanner(): ReactNode {
  const { t } = useTranslation();
  const classCount = useAccount().limits.maxActiveClasses;
  const { data: classRecords = [] } = useListAcceptedClassesQuery();
  if (classRecords.filter(({ isActive }) => isActive).length <= classCount) return null;

  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('upgrade.lapse.banner.title')}
      message={t('upgrade.lapse.banner.message', { classCount })}
      action={{
        label: t('upgrade.lapse.banner.action'),
        onPress: () => router.navigate('/settings/active-classes'),
      }}
    />
  );
}

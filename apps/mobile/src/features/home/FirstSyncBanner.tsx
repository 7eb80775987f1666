import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../store/SessionContext';
import { useHasCompletedPullQuery } from './home.endpoints';

/** Explains why lists and counts still change during a device's first pull. */
export function FirstSyncBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: hasCompletedPull = true } = useHasCompletedPullQuery();
  if (hasCompletedPull || !isOnline) return null;
  return (
    <Banner
      icon={CloudDownload}
      title={t('home.firstSync.title')}
      message={t('home.firstSync.message')}
    />
  );
}

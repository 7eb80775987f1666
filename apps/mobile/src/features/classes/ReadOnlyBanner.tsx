import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

/** For every screen that shows an inactive class's records. */
export function ReadOnlyBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={Lock}
      title={t('classes.readOnly.title')}
      message={t('classes.readOnly.message')}
      action={{
        label: t('classes.readOnly.manage'),
        onPress: () => router.navigate('/settings/active-classes'),
      }}
    />
  );
}

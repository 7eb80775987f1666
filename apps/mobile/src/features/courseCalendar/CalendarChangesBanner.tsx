import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { joinDetails } from '../../i18n/joinDetails';
import { useListCalendarLinksQuery } from './courseCalendar.endpoints';

export function CalendarChangesBanner(): ReactNode {
  const { t } = useTranslation();
  const { data: links = [] } = useListCalendarLinksQuery();
  const changedLink = links.find(({ changeCount }) => changeCount > 0);
  const failedLink = links.find(({ errorCode }) => errorCode !== null);

  if (changedLink) {
    return (
      <Banner
        tone="primary"
        icon={CalendarSync}
        title={t('courseCalendar.banner.changesTitle')}
        message={joinDetails(
          t('courseCalendar.changes', { count: changedLink.changeCount }),
          changedLink.name,
        )}
        action={{
          label: t('courseCalendar.review'),
          onPress: () => router.navigate(`/course-calendar/${changedLink.id}?scope=changes`),
        }}
      />
    );
  }
  if (!failedLink) return null;
  return (
    <Banner
      tone="warning"
      icon={Unlink}
      title={t('courseCalendar.banner.errorTitle')}
      message={failedLink.name}
      action={{
        label: t('courseCalendar.banner.fix'),
        onPress: () => router.navigate('/course-calendar'),
      }}
    />
  );
}

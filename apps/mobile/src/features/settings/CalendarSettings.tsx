import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { CalendarSyncRow } from '../calendarSync/CalendarSyncRow';

export function CalendarSettings(): ReactNode {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        title={t('settings.courseCalendars.title')}
        subtitle={t('settings.courseCalendars.subtitle')}
        leading={<IconTile icon={Link} />}
        hasChevron
        onPress={() => router.navigate('/course-calendar')}
      />
      <CalendarSyncRow />
    </ListGroup>
  );
}

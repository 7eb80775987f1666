import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { getLocalDateTime } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import type { CalendarEntry } from '../calendar/calendar.rules';
import { EntryRow } from '../calendar/EntryRow';
import { useCalendarEntries } from '../calendar/useCalendarEntries';

function isOnSchedule(entry: CalendarEntry, currentTime: string): boolean {
  if (entry.kind === 'meeting') return currentTime < entry.endTime;
  return entry.kind === 'block' && entry.block.status !== 'skipped';
}

/** Today's remaining class meetings and its study blocks. Renders nothing without any. */
export function TodayScheduleSection(): ReactNode {
  const { t } = useTranslation();
  const { now, timeZone } = useClock();
  const { date, time } = getLocalDateTime(now, timeZone);
  const { entriesByDate } = useCalendarEntries({ startDate: date, endDate: date, classId: null });
  const entries = (entriesByDate.get(date) ?? []).filter((entry) => isOnSchedule(entry, time));
  if (entries.length === 0) return null;

  const action = entries.some(({ kind }) => kind === 'block')
    ? { label: t('calendar.studyPlan'), onPress: () => router.navigate('/study-plan') }
    : { label: t('home.seeWeek'), onPress: () => router.navigate('/calendar?view=week') };
  return (
    <View>
      <SectionHeader title={t('home.todaySchedule')} action={action} />
      <ListGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
    </View>
  );
}

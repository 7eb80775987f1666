import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { GroupedList } from '../../components/GroupedList';
import { layout } from '../../components/layout';
import { Mascot } from '../../components/Mascot';
import { QueryFallback } from '../../components/QueryFallback';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { useClock } from '../../store/ClockContext';
import { SPACING } from '../../theme/tokens';
import { getAdjacentDate, getMonthRange, getWeekRange } from './calendar.rules';
import { formatDayHeading } from './dayLabels';
import { EntryRow } from './EntryRow';
import { MonthGrid } from './MonthGrid';
import { SwipePager } from './SwipePager';
import { useCalendarEntries } from './useCalendarEntries';
import type { CalendarViewProps } from './useCalendarSelection';
import { WeekGrid } from './WeekGrid';

function EmptyDay({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <Card style={styles.emptyCard}>
        <Mascot pose="sleeping" size={64} />
        <View style={layout.fill}>
          <Typography variant="bodyStrong">{t('calendar.emptyDay.title')}</Typography>
          <Typography variant="caption" color="textSecondary">
            {t('calendar.emptyDay.message')}
          </Typography>
        </View>
      </Card>
    </View>
  );
}

/** The month or week grid, above the entries of the selected day. */
export function GridView({ selection, onSelect }: CalendarViewProps): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const { view, date, classId } = selection;
  const Grid = view === 'week' ? WeekGrid : MonthGrid;
  const range = view === 'week' ? getWeekRange(date, clock.firstWeekday) : getMonthRange(date);
  const { entriesByDate, isLoading, query } = useCalendarEntries({ ...range, classId });
  if (query.error) return <QueryFallback query={query} />;

  const title = formatDayHeading(date, clock);
  const dayEntries = entriesByDate.get(date) ?? [];
  const laterDeadlines = [...entriesByDate.values()]
    .flat()
    .filter((entry) => entry.kind === 'item' && entry.date > date);
  const listHeader = (
    <>
      <SwipePager
        onPage={(direction) =>
          onSelect({ date: getAdjacentDate(view, date, direction, clock.today) })
        }
        style={styles.section}
      >
        <Grid
          range={range}
          entriesByDate={entriesByDate}
          selection={selection}
          onSelect={onSelect}
        />
      </SwipePager>
      {dayEntries.length === 0 && !isLoading && <EmptyDay title={title} />}
    </>
  );

  return (
    <GroupedList
      sections={[
        { key: date, title, rows: dayEntries },
        {
          key: 'later',
          title: t('calendar.dueLater'),
          rows: view === 'week' && !isLoading ? laterDeadlines : [],
        },
      ]}
      renderRow={(entry) => <EntryRow entry={entry} isDateShown={entry.date !== date} />}
      ListHeaderComponent={listHeader}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.sm },
  emptyCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
});

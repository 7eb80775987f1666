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
import { getAdjacentDate, getMonthRange } from './calendar.rules';
import { formatDayHeading } from './dayLabels';
import { EntryRow } from './EntryRow';
import { MonthGrid } from './MonthGrid';
import { SwipePager } from './SwipePager';
import { useCalendarEntries } from './useCalendarEntries';
import type { CalendarViewProps } from './useCalendarSelection';

function EmptyDay({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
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

export function MonthView({ selection, onSelect }: CalendarViewProps): ReactNode {
  const clock = useClock();
  const { date, classId } = selection;
  const { entriesByDate, isLoading, query } = useCalendarEntries({
    ...getMonthRange(date),
    classId,
  });
  if (query.error) return <QueryFallback query={query} />;
  const title = formatDayHeading(date, clock);

  const grid = (
    <SwipePager
      onPage={(direction) =>
        onSelect({ date: getAdjacentDate('month', date, direction, clock.today) })
      }
      style={styles.grid}
    >
      <MonthGrid selection={selection} onSelect={onSelect} entriesByDate={entriesByDate} />
    </SwipePager>
  );

  return (
    <GroupedList
      sections={[{ key: date, title, rows: entriesByDate.get(date) ?? [] }]}
      renderRow={(entry) => <EntryRow entry={entry} />}
      ListHeaderComponent={grid}
      ListEmptyComponent={isLoading ? null : <EmptyDay title={title} />}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingBottom: SPACING.sm },
  emptyCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { QueryFallback } from '../../components/QueryFallback';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';
import { formatDate } from '../../i18n/dateFormat';
import { useClock } from '../../store/ClockContext';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { getAdjacentDate, getWeekRange, listDates, type CalendarEntry } from './calendar.rules';
import { DayNumber } from './DayNumber';
import { describeDay } from './dayLabels';
import { SwipePager } from './SwipePager';
import { useCalendarEntries } from './useCalendarEntries';
import type { CalendarViewProps } from './useCalendarSelection';
import { HOUR_LABEL_WIDTH, WeekGrid } from './WeekGrid';
import { layOutDay } from './weekLayout.rules';
import { WeekTile } from './WeekTile';

export function WeekView({ selection, onSelect }: CalendarViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, firstWeekday } = useClock();
  const maxDueRowCount = useIsCompactScreen() ? 1 : 2;
  const range = getWeekRange(selection.date, firstWeekday);
  const { entriesByDate, query } = useCalendarEntries({ ...range, classId: selection.classId });
  if (!query.data || query.error) return <QueryFallback query={query} />;

  const days = listDates(range).map((date) => {
    const entries = entriesByDate.get(date) ?? [];
    return { date, entries, ...layOutDay(entries) };
  });
  const openDay = (date: string): void => onSelect({ view: 'agenda', date });

  /** The last row holds all the entries that remain. */
  function renderDueTiles(entries: CalendarEntry[]): ReactNode {
    return entries.slice(0, maxDueRowCount).map((entry, index) => (
      <View key={entry.id} style={styles.dueTile}>
        <WeekTile
          entries={index === maxDueRowCount - 1 ? entries.slice(index) : [entry]}
          height={TOUCH_TARGET_SIZE}
          onOpenDay={openDay}
        />
      </View>
    ));
  }

  return (
    <SwipePager
      onPage={(direction) =>
        onSelect({ date: getAdjacentDate('week', selection.date, direction, today) })
      }
      style={styles.panel}
    >
      <View style={styles.header}>
        <View style={styles.dayButtons}>
          {days.map(({ date, entries }) => (
            <Tappable
              key={date}
              label={describeDay(date, entries, date === selection.date)}
              onPress={() => onSelect({ date })}
              style={styles.dayButton}
            >
              <Typography variant="small" color={date === today ? 'primaryText' : 'textSecondary'}>
                {formatDate(date, 'EEE')}
              </Typography>
              <DayNumber
                date={date}
                isSelected={date === selection.date}
                isToday={date === today}
              />
            </Tappable>
          ))}
        </View>
        {days.some(({ endOfDayEntries }) => endOfDayEntries.length > 0) && (
          <View style={styles.dueRow}>
            <Typography variant="small" color="textSecondary" isCentered style={styles.dueLabel}>
              {t('calendar.due')}
            </Typography>
            {days.map(({ date, endOfDayEntries }) => (
              <View key={date} style={layout.fill}>
                {renderDueTiles(endOfDayEntries)}
              </View>
            ))}
          </View>
        )}
      </View>
      <WeekGrid days={days} onOpenDay={openDay} />
    </SwipePager>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Seven columns need the screen's full width.
  panel: {
    flex: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  dayButtons: { flexDirection: 'row', paddingLeft: HOUR_LABEL_WIDTH },
  dayButton: { flex: 1, alignItems: 'center', gap: 2 },
  dueRow: { flexDirection: 'row' },
  dueLabel: { width: HOUR_LABEL_WIDTH, paddingTop: 14 },
  dueTile: { height: TOUCH_TARGET_SIZE },
}));

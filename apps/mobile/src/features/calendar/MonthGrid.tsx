import { useCallback, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { formatWeekday } from '../../i18n/dateFormat';
import { listWeekdays } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { listDates, type CalendarEntry } from './calendar.rules';
import { DayNumber } from './DayNumber';
import { describeDay } from './dayLabels';
import type { CalendarGridProps } from './useCalendarSelection';

const MAX_DOT_COUNT = 4;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

type DayCellProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;
type Marking = NonNullable<DayCellProps['marking']>;

/** One dot for each class with something due. Meetings have none, since they would mark every weekday. */
function listDots(entries: CalendarEntry[]): Marking['dots'] {
  const dueClasses = new Set(
    entries.filter(({ kind }) => kind === 'item').map(({ classRecord }) => classRecord),
  );
  return [...dueClasses].slice(0, MAX_DOT_COUNT).map(({ id, color }) => ({ key: id, color }));
}

function DayCell({ date, marking, onPress }: DayCellProps): ReactNode {
  if (!date || !marking?.accessibilityLabel) return null;

  return (
    <Tappable label={marking.accessibilityLabel} onPress={() => onPress?.(date)} style={styles.day}>
      <DayNumber
        date={date.dateString}
        isSelected={Boolean(marking.selected)}
        isToday={Boolean(marking.today)}
      />
      <View style={styles.dots}>
        {marking.dots?.map(({ key, color }) => (
          <View key={key} style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </Tappable>
  );
}

function WeekdayHeader(): ReactNode {
  const { firstWeekday } = useClock();

  return (
    <View aria-hidden style={styles.weekdays}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <Typography
          key={weekday}
          variant="caption"
          color="textSecondary"
          isCentered
          style={layout.fill}
        >
          {formatWeekday(weekday, 'EEEEE')}
        </Typography>
      ))}
    </View>
  );
}

export function MonthGrid({
  range,
  entriesByDate,
  selection,
  onSelect,
}: CalendarGridProps): ReactNode {
  const { today, firstWeekday } = useClock();

  // A day cell renders again only if its marking or this callback changes.
  const selectDay = useCallback((day: DateData) => onSelect({ date: day.dateString }), [onSelect]);

  function getMarking(date: string): Marking {
    const entries = entriesByDate.get(date) ?? [];
    const isSelected = date === selection.date;
    return {
      selected: isSelected,
      today: date === today,
      dots: listDots(entries),
      accessibilityLabel: describeDay(date, entries, isSelected),
    };
  }

  return (
    <Card style={styles.card}>
      <Calendar
        key={range.startDate}
        current={range.startDate}
        firstDay={firstWeekday}
        markedDates={Object.fromEntries(listDates(range).map((date) => [date, getMarking(date)]))}
        onDayPress={selectDay}
        dayComponent={DayCell}
        customHeader={WeekdayHeader}
        theme={THEME}
        hideExtraDays
        disableMonthChange
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.xs },
  day: { alignSelf: 'stretch', alignItems: 'center', gap: 2, height: TOUCH_TARGET_SIZE },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
});

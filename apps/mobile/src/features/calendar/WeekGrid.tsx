import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { getTimeAtMinute, WEEK_DAYS } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { createThemedStyles } from '../../theme/theme';
import { SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { listDates } from './calendar.rules';
import { formatHourLabel } from './dayLabels';
import type { CalendarGridProps } from './useCalendarSelection';
import { POINTS_PER_MINUTE, WeekDayColumn } from './WeekDayColumn';
import { getGridRange, listGridLineMinutes } from './weekLayout.rules';

const HOUR_LABEL_WIDTH = 36;
/** The width at which each column is as wide as a touch target, with the card's padding and borders. */
const MIN_CARD_WIDTH = HOUR_LABEL_WIDTH + WEEK_DAYS * TOUCH_TARGET_SIZE + SPACING.xs + 2;

export function WeekGrid({
  range,
  entriesByDate,
  selection,
  onSelect,
}: CalendarGridProps): ReactNode {
  const styles = useStyles();
  const clock = useClock();
  const gridRange = getGridRange([...entriesByDate.values()].flat());
  const gridHeight = (gridRange.endMinute - gridRange.startMinute) * POINTS_PER_MINUTE;

  // On a narrow phone, the card extends into the screen's padding.
  const screenMargin = Math.max(SPACING.xs, (useWindowDimensions().width - MIN_CARD_WIDTH) / 2);
  const marginHorizontal = Math.min(0, screenMargin - SPACING.screen);

  return (
    <Card style={[styles.card, { marginHorizontal }]}>
      <View aria-hidden style={[styles.hours, { height: gridHeight }]}>
        {listGridLineMinutes(gridRange).map((minute) => (
          <View key={minute} style={styles.hour}>
            <Typography
              variant="small"
              color="textSecondary"
              allowFontScaling={false}
              style={styles.hourLabel}
            >
              {formatHourLabel(getTimeAtMinute(minute), clock)}
            </Typography>
            <View style={styles.hourLine} />
          </View>
        ))}
      </View>
      {listDates(range).map((date) => (
        <WeekDayColumn
          key={date}
          date={date}
          entries={entriesByDate.get(date) ?? []}
          gridRange={gridRange}
          isSelected={date === selection.date}
          onPress={() => onSelect({ date })}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingLeft: HOUR_LABEL_WIDTH,
    paddingRight: SPACING.xs,
  },
  // The bottom offset is the card's padding plus a column's.
  hours: { position: 'absolute', left: 0, right: SPACING.xs, bottom: 2 * SPACING.sm },
  hour: { flex: 1, flexDirection: 'row' },
  hourLabel: {
    width: HOUR_LABEL_WIDTH,
    marginTop: -TEXT_STYLES.small.lineHeight / 2,
    paddingRight: 2,
    fontSize: 10,
    textAlign: 'right',
  },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));

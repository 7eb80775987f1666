import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { formatDate } from '../../i18n/dateFormat';
import { getLocalDateTime, getMinuteOfDay } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { createThemedStyles, useColors } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { getClassLabel } from '../classes/classes.rules';
import type { CalendarEntry } from './calendar.rules';
import { describeDay } from './dayLabels';
import { DayNumber } from './DayNumber';
import { DueMarkers } from './DueMarkers';
import { abbreviateClassLabel, getEntryRange, type MinuteRange } from './weekLayout.rules';

export const POINTS_PER_MINUTE = 0.4;

const LABEL_HEIGHT = 14;
/** Alpha channels that turn a color into a tint. */
const BLOCK_ALPHA = '40';
const SELECTION_ALPHA = '1F';

interface WeekDayColumnProps {
  date: string;
  entries: CalendarEntry[];
  gridRange: MinuteRange;
  isSelected: boolean;
  onPress: () => void;
}

/** One touch target, with the day's deadlines above its meetings and study blocks. */
export function WeekDayColumn({
  date,
  entries,
  gridRange,
  isSelected,
  onPress,
}: WeekDayColumnProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { now, today, timeZone } = useClock();
  const getOffset = (minute: number): number =>
    (minute - gridRange.startMinute) * POINTS_PER_MINUTE;
  const gridHeight = getOffset(gridRange.endMinute);
  const nowOffset = getOffset(getMinuteOfDay(getLocalDateTime(now, timeZone).time));

  function renderBarContent(entry: CalendarEntry): ReactNode {
    if (entry.kind === 'block') {
      const Icon = entry.block.status === 'done' ? Check : Timer;
      return <Icon size={12} color={colors.text} />;
    }
    return (
      <Typography
        variant="small"
        color="onPrimary"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {abbreviateClassLabel(getClassLabel(entry.classRecord))}
      </Typography>
    );
  }

  function renderBar(entry: CalendarEntry): ReactNode {
    const range = getEntryRange(entry);
    if (!range) return null;
    const { color } = entry.classRecord;
    const top = getOffset(range.startMinute);
    const height = getOffset(range.endMinute) - top;
    const backgroundColor = entry.kind === 'meeting' ? color : color + BLOCK_ALPHA;
    return (
      <View
        key={entry.id}
        style={[layout.center, styles.bar, { top, height, backgroundColor, borderColor: color }]}
      >
        {height >= LABEL_HEIGHT && renderBarContent(entry)}
      </View>
    );
  }

  return (
    <Tappable
      label={describeDay(date, entries, isSelected)}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      <Typography variant="small" color={date === today ? 'primaryText' : 'textSecondary'}>
        {formatDate(date, 'EEE')}
      </Typography>
      <DayNumber date={date} isSelected={isSelected} isToday={date === today} />
      <DueMarkers entries={entries} />
      <View style={[styles.grid, { height: gridHeight }]}>
        {date === today && nowOffset >= 0 && nowOffset < gridHeight && (
          <View style={[styles.nowLine, { top: nowOffset }]} />
        )}
        {entries.map(renderBar)}
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  selectedColumn: { backgroundColor: colors.primary + SELECTION_ALPHA },
  grid: { alignSelf: 'stretch', marginTop: 6 },
  bar: { position: 'absolute', left: 2, right: 2, borderRadius: 6, borderWidth: 1 },
  label: { fontSize: 10, lineHeight: LABEL_HEIGHT },
  nowLine: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: colors.danger },
}));

import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { Typography } from '../../components/Typography';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import {
  DAY_MINUTES,
  getLocalDateTime,
  getMinuteOfDay,
  getTimeAtMinute,
  HOUR_MINUTES,
} from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { DayLayout, GridTile } from './weekLayout.rules';
import { WeekTile } from './WeekTile';

export const HOUR_LABEL_WIDTH = 38;
const POINTS_PER_MINUTE = 1;
const LATEST_INITIAL_MINUTE = 10 * HOUR_MINUTES;
const NOW_DOT_SIZE = 8;
const HOUR_START_MINUTES = Array.from({ length: 23 }, (_, index) => (index + 1) * HOUR_MINUTES);

interface WeekGridProps {
  days: (DayLayout & { date: string })[];
  onOpenDay: (date: string) => void;
}

function getTileHeight({ startMinute, endMinute }: GridTile): number {
  return (endMinute - startMinute) * POINTS_PER_MINUTE;
}

function getTileFrame(tile: GridTile): ViewStyle {
  const { startMinute, columnIndex, columnCount } = tile;
  return {
    top: startMinute * POINTS_PER_MINUTE,
    height: getTileHeight(tile),
    left: `${(columnIndex / columnCount) * 100}%`,
    width: `${100 / columnCount}%`,
  };
}

/** The hours of seven days, scrolled to the week's earliest entry. */
export function WeekGrid({ days, onOpenDay }: WeekGridProps): ReactNode {
  const styles = useStyles();
  const { now, today, timeZone, formatTime } = useClock();
  const refreshControl = useSyncRefreshControl();
  const scrollView = useRef<ScrollView>(null);
  const currentMinute = getMinuteOfDay(getLocalDateTime(now, timeZone).time);
  const initialMinute = Math.min(
    LATEST_INITIAL_MINUTE,
    ...days.flatMap(({ tiles }) => tiles.map(({ startMinute }) => startMinute)),
  );

  const scrollToInitialMinute = useCallback(() => {
    const y = Math.max(0, initialMinute * POINTS_PER_MINUTE - SPACING.screen);
    scrollView.current?.scrollTo({ y, animated: false });
  }, [initialMinute]);
  useEffect(scrollToInitialMinute, [scrollToInitialMinute]);

  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={scrollToInitialMinute}
      refreshControl={refreshControl}
      contentContainerStyle={styles.grid}
    >
      {HOUR_START_MINUTES.map((minute) => (
        <View key={minute} aria-hidden style={[styles.hour, { top: minute * POINTS_PER_MINUTE }]}>
          <Typography
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={1.1}
            style={styles.hourLabel}
          >
            {formatTime(getTimeAtMinute(minute)).replace(':00 ', ' ')}
          </Typography>
          <View style={styles.hourLine} />
        </View>
      ))}
      {days.map(({ date, tiles }, dayIndex) => (
        <View key={date} style={[styles.day, dayIndex === 0 && styles.firstDay]}>
          {tiles.map((tile) => (
            <View
              key={`${tile.startMinute} ${tile.columnIndex}`}
              style={[styles.tile, getTileFrame(tile)]}
            >
              <WeekTile
                entries={tile.entries}
                height={getTileHeight(tile)}
                isNarrow={tile.columnCount > 1}
                onOpenDay={onOpenDay}
              />
            </View>
          ))}
          {date === today && (
            <View style={[styles.now, { top: currentMinute * POINTS_PER_MINUTE }]}>
              <View style={styles.nowDot} />
              <View style={styles.nowLine} />
            </View>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', height: DAY_MINUTES * POINTS_PER_MINUTE },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: SPACING.screen,
    marginTop: -SPACING.screen / 2,
  },
  hourLabel: { width: HOUR_LABEL_WIDTH, paddingRight: 3, fontSize: 10, textAlign: 'right' },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  day: { flex: 1, borderLeftWidth: 1, borderColor: colors.surfaceMuted },
  firstDay: { marginLeft: HOUR_LABEL_WIDTH },
  // Hides the hour lines behind a translucent tile.
  tile: { position: 'absolute', borderRadius: RADIUS.sm, backgroundColor: colors.surface },
  now: {
    position: 'absolute',
    left: -NOW_DOT_SIZE / 2,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -NOW_DOT_SIZE / 2,
    pointerEvents: 'none',
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.danger },
}));

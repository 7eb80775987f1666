import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { TAB_LIST_PROPS } from '../../components/tabListProps';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { formatDate } from '../../i18n/dateFormat';
import { joinDetails } from '../../i18n/joinDetails';
import { sumBy } from '../../lib/collections';
import { addDays, getWeekday } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { listDates } from '../calendar/calendar.rules';
import { useGetPreferencesQuery } from '../settings/preferences';
import { formatShortDuration } from './formatPlan';
import { getBlockMinutes } from './studyPlan.rules';
import { useStudyPlan } from './StudyPlanProvider';

const DAY_WIDTH = 60;
const DAY_STRIDE = DAY_WIDTH + SPACING.sm;
const MIN_DAY_COUNT = 14;
/** The days have a fixed width. */
const MAX_FONT_SCALE = 1.2;

interface DayStripProps {
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DayStrip({ selectedDate, onSelect }: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today } = useClock();
  const { blocks, blocksByDate } = useStudyPlan();
  const { data: preferences } = useGetPreferencesQuery();
  const [initialDate] = useState(selectedDate);
  const endDates = [addDays(today, MIN_DAY_COUNT - 1), initialDate, blocks.at(-1)?.date ?? today];
  const dates = listDates({
    startDate: initialDate < today ? initialDate : today,
    endDate: endDates.sort().at(-1) ?? today,
  });

  function describeLoad(date: string): string {
    const dayBlocks = blocksByDate.get(date)?.filter(({ status }) => status !== 'skipped') ?? [];
    if (dayBlocks.length > 0) return formatShortDuration(sumBy(dayBlocks, getBlockMinutes));
    const isDayOff = preferences?.availableMinutes[getWeekday(date)] === 0;
    return t(isDayOff ? 'studyPlan.dayOff' : 'studyPlan.dayFree');
  }

  function renderDay(date: string): ReactElement {
    const isSelected = date === selectedDate;
    const load = describeLoad(date);
    const textProps = {
      color: isSelected ? 'onPrimary' : 'text',
      maxFontSizeMultiplier: MAX_FONT_SCALE,
    } as const;
    return (
      <Tappable
        role="tab"
        aria-selected={isSelected}
        label={joinDetails(formatDate(date, 'EEEE, MMMM d'), load)}
        onPress={() => onSelect(date)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <Typography variant="caption" {...textProps}>
          {formatDate(date, date.endsWith('-01') ? 'MMM' : 'EEE')}
        </Typography>
        <Typography variant="title" {...textProps}>
          {formatDate(date, 'd')}
        </Typography>
        <Typography variant="caption" {...textProps}>
          {load}
        </Typography>
      </Tappable>
    );
  }

  return (
    <FlatList
      {...TAB_LIST_PROPS}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={dates}
      keyExtractor={(date) => date}
      renderItem={({ item: date }) => renderDay(date)}
      getItemLayout={(_dates, index) => ({ index, length: DAY_STRIDE, offset: index * DAY_STRIDE })}
      initialScrollIndex={Math.max(0, dates.indexOf(initialDate) - 1)}
      windowSize={5}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingLeft: SPACING.screen, paddingRight: SPACING.md, paddingBottom: SPACING.md },
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    marginRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

import School from 'lucide-react-native/icons/school';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useIsCompactScreen } from '../../../components/useIsCompactScreen';
import { DAY_MINUTES, getTimeAtMinute, HOUR_MINUTES } from '../../../lib/time';
import { useClock } from '../../../store/ClockContext';
import { createThemedStyles, useColors } from '../../../theme/theme';
import { RADIUS, SPACING, TEXT_STYLES } from '../../../theme/tokens';
import { formatHourLabel } from '../../calendar/dayLabels';
import { getClassLabel } from '../../classes/classes.rules';
import { formatInterval } from '../formatPlan';
import { listClassMeetings } from '../planner/meetings';
import type { PlanBlock } from '../studyPlan.rules';
import { useStudyPlan } from '../StudyPlanProvider';
import { useBlockTopics } from '../useBlockTopics';
import { BlockTile } from './BlockTile';
import { getTileFrame, getWallClockMinute, POINTS_PER_MINUTE } from './geometry';
import { TimelineTile } from './TimelineTile';

const HOUR_HEIGHT = HOUR_MINUTES * POINTS_PER_MINUTE;
const LABEL_WIDTH = 52;
const HOUR_TIMES = Array.from({ length: DAY_MINUTES / HOUR_MINUTES }, (_, hour) =>
  getTimeAtMinute(hour * HOUR_MINUTES),
);

interface DayTimelineProps {
  date: string;
  blocks: PlanBlock[];
  onPressBlock: (block: PlanBlock) => void;
}

/** Opens scrolled to the first block that is still to do. */
export function DayTimeline({ date, blocks, onPressBlock }: DayTimelineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const clock = useClock();
  const { classes } = useStudyPlan();
  const listTopics = useBlockTopics();
  const scrollView = useRef<ScrollView>(null);
  const topInset = useIsCompactScreen() ? 0 : HOUR_HEIGHT;
  const { now, today, timeZone } = clock;

  function scrollToFirstBlock(): void {
    const block = blocks.find(({ status }) => status === 'planned') ?? blocks[0];
    if (!block) return;
    const hourIndex = Math.floor(getWallClockMinute(block.start, timeZone) / HOUR_MINUTES);
    scrollView.current?.scrollTo({ y: hourIndex * HOUR_HEIGHT - topInset, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      // The content has a fixed height, so this runs once.
      onContentSizeChange={scrollToFirstBlock}
      contentContainerStyle={styles.content}
    >
      <View>
        {HOUR_TIMES.map((time) => (
          <View key={time} aria-hidden style={styles.hour}>
            <Typography
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}
              style={styles.hourLabel}
            >
              {formatHourLabel(time, clock)}
            </Typography>
            <View style={styles.hourLine} />
          </View>
        ))}
        <View style={styles.tiles}>
          {date === today && (
            <View
              style={[
                styles.nowLine,
                { top: getWallClockMinute(now, timeZone) * POINTS_PER_MINUTE },
              ]}
            />
          )}
          {listClassMeetings(classes, date, timeZone).map((meeting, index) => {
            const frame = getTileFrame(meeting, timeZone);
            return (
              <View key={index} accessible style={frame}>
                <TimelineTile
                  title={t('studyPlan.lecture', { name: getClassLabel(meeting.classRecord) })}
                  details={[formatInterval(meeting, clock)]}
                  icon={School}
                  fillColor={colors.surfaceMuted}
                  textColor="textSecondary"
                  height={frame.height}
                />
              </View>
            );
          })}
          {blocks.map((block) => (
            <BlockTile
              // A new start resets the tile's drag offset.
              key={`${block.id} ${block.start}`}
              block={block}
              topicNames={listTopics(block).map(({ name }) => name)}
              onPress={() => onPressBlock(block)}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.lg },
  hour: { flexDirection: 'row', height: HOUR_HEIGHT },
  hourLabel: { width: LABEL_WIDTH, marginTop: -TEXT_STYLES.caption.lineHeight / 2 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  tiles: { position: 'absolute', top: 0, right: 0, bottom: 0, left: LABEL_WIDTH },
  nowLine: {
    position: 'absolute',
    right: 0,
    left: -SPACING.sm,
    height: 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
}));

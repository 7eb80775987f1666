import { scaleBand, scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { formatDate, formatDuration } from '../../i18n/dateFormat';
import { useColors } from '../../theme/theme';
import { RADIUS, TEXT_STYLES } from '../../theme/tokens';
import type { WeekMinutes } from './studyTime.rules';

const LABEL_HEIGHT = 22;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 88;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;
/** Keeps a few minutes from filling the chart. */
const MIN_AXIS_MINUTES = 30;

/** Names the month on the first week and wherever it changes. */
function formatWeekLabel(
  { startDate }: WeekMinutes,
  previousWeek: WeekMinutes | undefined,
): string {
  const isSameMonth = previousWeek?.startDate.slice(0, 7) === startDate.slice(0, 7);
  return formatDate(startDate, isSameMonth ? 'd' : 'MMM d');
}

function WeekBars({ weeks }: { weeks: WeekMinutes[] }): ReactNode {
  const colors = useColors();
  // Horizontal positions are percentages, so the chart needs no layout pass.
  const scaleX = scaleBand(
    weeks.map(({ startDate }) => startDate),
    [0, 100],
  )
    .paddingInner(0.22)
    .paddingOuter(0.06);
  const maxMinutes = Math.max(MIN_AXIS_MINUTES, ...weeks.map(({ minutes }) => minutes));
  const scaleHeight = scaleLinear([0, maxMinutes], [0, MAX_BAR_HEIGHT]);
  const { fontFamily, fontSize } = TEXT_STYLES.caption;
  return (
    <Svg width="100%" height={BASELINE_Y + LABEL_HEIGHT}>
      {weeks.map((week, index) => {
        const x = scaleX(week.startDate) ?? 0;
        const height = Math.max(MIN_BAR_HEIGHT, scaleHeight(week.minutes));
        const barColor = index === weeks.length - 1 ? colors.primary : colors.primarySoft;
        const labelProps = {
          x: `${x + scaleX.bandwidth() / 2}%`,
          textAnchor: 'middle' as const,
          fill: colors.textSecondary,
          fontFamily,
          fontSize,
        };
        return (
          <G key={week.startDate}>
            <Text {...labelProps} y={BASELINE_Y - height - 7}>
              {String(week.minutes)}
            </Text>
            <Rect
              x={`${x}%`}
              y={BASELINE_Y - height}
              width={`${scaleX.bandwidth()}%`}
              height={height}
              rx={Math.min(RADIUS.sm, height / 2)}
              fill={week.minutes > 0 ? barColor : colors.surfaceMuted}
            />
            <Text {...labelProps} y={BASELINE_Y + 18}>
              {formatWeekLabel(week, weeks[index - 1])}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
}

/** The current week is last in `weeks`. */
export function WeekMinutesCard({ weeks }: { weeks: WeekMinutes[] }): ReactNode {
  const { t } = useTranslation();
  const descriptions = weeks.map(({ startDate, minutes }) =>
    t('progress.minutes.week', {
      date: formatDate(startDate, 'MMMM d'),
      duration: formatDuration(minutes),
    }),
  );
  return (
    <Card>
      <View>
        <Typography variant="caption" color="textSecondary">
          {t('progress.minutes.title')}
        </Typography>
        <Typography variant="title">
          {t('progress.minutes.thisWeek', { duration: formatDuration(weeks.at(-1)?.minutes ?? 0) })}
        </Typography>
        {weeks.some(({ minutes }) => minutes > 0) ? (
          <View accessible role="img" aria-label={descriptions.join('. ')}>
            <WeekBars weeks={weeks} />
          </View>
        ) : (
          <Typography variant="caption" color="textSecondary">
            {t('progress.minutes.empty')}
          </Typography>
        )}
      </View>
    </Card>
  );
}

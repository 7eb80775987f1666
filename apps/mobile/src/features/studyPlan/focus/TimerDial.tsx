import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layout } from '../../../components/layout';
import { Mascot } from '../../../components/Mascot';
import { Typography } from '../../../components/Typography';
import { useIsCompactScreen } from '../../../components/useIsCompactScreen';
import { useColors } from '../../../theme/theme';
import { formatTimestamp } from '../../materials/formatLocation';
import { getElapsedMs, getTimerStatus, type FocusTimer } from './focusTimer.rules';

const STROKE_WIDTH = 14;
const POSES = { running: 'reading', paused: 'sleeping', ended: 'celebrating' } as const;

export function TimerDial({ timer, nowMs }: { timer: FocusTimer; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const size = useIsCompactScreen() ? 220 : 280;
  const status = getTimerStatus(timer, nowMs);
  const elapsedMs = getElapsedMs(timer, nowMs);
  const time = formatTimestamp(Math.ceil((timer.durationMs - elapsedMs) / 1000));
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="timer"
      aria-label={t('studyPlan.focus.remaining', { time })}
      style={[layout.center, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.surfaceMuted} />
        <Circle
          {...circle}
          stroke={status === 'paused' ? colors.controlOutline : timer.block.classRecord.color}
          strokeLinecap="round"
          strokeDasharray={[(elapsedMs / timer.durationMs) * circumference, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Mascot pose={POSES[status]} size={size * 0.34} />
      <Typography
        variant="display"
        allowFontScaling={false}
        style={{ fontSize: size * 0.19, lineHeight: size * 0.22, fontVariant: ['tabular-nums'] }}
      >
        {time}
      </Typography>
      <Typography variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t(`studyPlan.focus.statuses.${status}`)}
      </Typography>
    </View>
  );
}

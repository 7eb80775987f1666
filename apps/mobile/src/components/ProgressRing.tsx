import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatPercentage } from '../i18n/formatPercentage';
import { useColors } from '../theme/theme';
import { layout } from './layout';
import { Typography } from './Typography';

const STROKE_RATIO = 0.11;
const FONT_RATIO = 0.26;

interface ProgressRingProps {
  label: string;
  /** From 0 to 1. Null shows an empty ring with a dash. */
  value: number | null;
  color: string;
  size?: number;
}

/** A ring around its percentage. */
export function ProgressRing({ label, value, color, size = 56 }: ProgressRingProps): ReactNode {
  const colors = useColors();
  const center = size / 2;
  const strokeWidth = size * STROKE_RATIO;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const fraction = Math.min(1, value ?? 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[layout.center, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.surfaceMuted} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Typography
        variant="title"
        color={value === null ? 'textSecondary' : 'text'}
        allowFontScaling={false}
        style={{ fontSize: size * FONT_RATIO, lineHeight: center }}
      >
        {value === null ? '–' : formatPercentage(value)}
      </Typography>
    </View>
  );
}

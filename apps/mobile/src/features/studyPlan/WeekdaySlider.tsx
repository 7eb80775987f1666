import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import { formatDuration, formatWeekday } from '../../i18n/dateFormat';
import { HOUR_MINUTES } from '../../lib/time';
import { useColors } from '../../theme/theme';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { formatShortDuration } from './formatPlan';

const MAX_DAILY_MINUTES = 10 * HOUR_MINUTES;
const SLIDER_STEP_MINUTES = 30;

interface WeekdaySliderProps {
  weekday: number;
  minutes: number;
  onChange: (minutes: number) => void;
}

export function WeekdaySlider({ weekday, minutes, onChange }: WeekdaySliderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={layout.row}>
      <Typography variant="label" style={styles.weekday}>
        {formatWeekday(weekday)}
      </Typography>
      <Slider
        accessibilityLabel={formatWeekday(weekday, 'EEEE')}
        aria-valuemin={0}
        aria-valuemax={MAX_DAILY_MINUTES}
        aria-valuenow={minutes}
        aria-valuetext={formatDuration(minutes)}
        value={minutes}
        maximumValue={MAX_DAILY_MINUTES}
        step={SLIDER_STEP_MINUTES}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primaryText}
        style={styles.slider}
      />
      <Typography
        variant="label"
        color={minutes === 0 ? 'textSecondary' : 'primaryText'}
        style={styles.value}
      >
        {minutes === 0 ? t('studyPlan.dayOff') : formatShortDuration(minutes)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  weekday: { minWidth: 34 },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  value: { minWidth: 48, textAlign: 'right' },
});

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { useColors } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

const LETTERS = 'ABCDEFGH';
const APPEARANCES = {
  idle: { fill: 'surface', border: 'border', text: 'text', marker: 'surfaceMuted', icon: null },
  selected: {
    fill: 'primarySoft',
    border: 'primary',
    text: 'primaryText',
    marker: 'primaryText',
    icon: null,
  },
  correct: {
    fill: 'successSoft',
    border: 'success',
    text: 'successText',
    marker: 'successText',
    icon: Check,
  },
  incorrect: {
    fill: 'dangerSoft',
    border: 'danger',
    text: 'dangerText',
    marker: 'dangerText',
    icon: X,
  },
} as const;

export type ChoiceState = keyof typeof APPEARANCES;

interface ChoiceRowProps extends Pick<ViewProps, 'onLayout'> {
  index: number;
  text: string;
  state: ChoiceState;
  isChosen: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  index,
  text,
  state,
  isChosen,
  isDisabled,
  onPress,
  onLayout,
}: ChoiceRowProps): ReactNode {
  const colors = useColors();
  const { icon: Icon, ...appearance } = APPEARANCES[state];
  const letter = LETTERS.charAt(index);
  return (
    <Tappable
      role="radio"
      label={`${letter}. ${text}`}
      aria-checked={isChosen}
      disabled={isDisabled}
      onPress={onPress}
      onLayout={onLayout}
      style={[
        styles.row,
        state !== 'idle' && styles.emphasizedRow,
        { backgroundColor: colors[appearance.fill], borderColor: colors[appearance.border] },
      ]}
    >
      <View style={[layout.center, styles.marker, { backgroundColor: colors[appearance.marker] }]}>
        {Icon ? (
          <Icon size={18} strokeWidth={2.5} color={colors.surface} />
        ) : (
          <Typography
            variant="bodyStrong"
            color={state === 'idle' ? 'textSecondary' : 'surface'}
            maxFontSizeMultiplier={1.2}
          >
            {letter}
          </Typography>
        )}
      </View>
      <Typography variant="bodyStrong" color={appearance.text} style={layout.fill}>
        {text}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 13,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  emphasizedRow: { padding: 12, borderWidth: 2 },
  marker: { width: 32, height: 32, borderRadius: RADIUS.full },
});

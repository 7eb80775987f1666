import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../theme/theme';
import { SPACING, type ColorName } from '../theme/tokens';
import { layout } from './layout';
import { RaisedPressable } from './RaisedPressable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', edge: 'primaryEdge', text: 'onPrimary' },
  secondary: { fill: 'surface', border: 'border', edge: 'border', text: 'text' },
  danger: { fill: 'dangerSoft', border: 'dangerSoft', edge: 'danger', text: 'dangerText' },
  /** For use on a ColorCard. */
  inverse: { fill: 'onPrimary', border: 'onPrimary', edge: 'primaryEdge', text: 'primary' },
  disabled: {
    fill: 'surfaceMuted',
    border: 'surfaceMuted',
    edge: 'surfaceMuted',
    text: 'textSecondary',
  },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon: Icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, border, edge, text } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <RaisedPressable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      edgeColor={colors[edge]}
      style={style}
      surfaceStyle={[
        styles.surface,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        Icon && <Icon size={20} color={colors[text]} />
      )}
      <Typography variant="button" color={text} isCentered style={layout.shrink}>
        {label}
      </Typography>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
  },
});

import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTabIndex } from './Inert';

export interface TappableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A pressable with a role, a label and pressed feedback. */
export function Tappable({ label, style, ...pressableProps }: TappableProps): ReactNode {
  const tabIndex = useTabIndex();
  return (
    <Pressable
      role="button"
      aria-label={label}
      tabIndex={tabIndex}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });

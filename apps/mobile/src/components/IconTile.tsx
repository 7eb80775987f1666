import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { TONES, type Tone } from '../theme/tokens';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** A class's color, which replaces `tone`. */
  color?: string;
}

export const IconTile = memo(function IconTile({
  icon: Icon,
  tone = 'primary',
  color,
}: IconTileProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: color ?? colors[TONES[tone].fill] }]}>
      <Icon size={20} color={color ? colors.onPrimary : colors[TONES[tone].text]} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: 13, alignItems: 'center', justifyContent: 'center' },
});

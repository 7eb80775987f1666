import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { ColorCard } from './ColorCard';
import { Mascot, type MascotPose } from './Mascot';
import { Typography } from './Typography';
import { useIsCompactScreen } from './useIsCompactScreen';

interface HeroCardProps {
  overline: string;
  title: string;
  pose?: MascotPose;
  action: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

/** The violet card at the top of Home, which names the one thing to do next. */
export function HeroCard({ overline, title, pose = 'reading', action }: HeroCardProps): ReactNode {
  const colors = useColors();
  const mascotSize = useIsCompactScreen() ? 88 : 120;

  return (
    <ColorCard color={colors.primary} style={styles.card}>
      <View style={styles.content}>
        <Typography variant="caption" color="onPrimary" numberOfLines={2}>
          {overline}
        </Typography>
        <Typography variant="title" color="onPrimary" numberOfLines={2}>
          {title}
        </Typography>
        <Button {...action} variant="inverse" style={styles.action} />
      </View>
      <View style={styles.mascot}>
        <Mascot pose={pose} size={mascotSize} />
      </View>
    </ColorCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingRight: SPACING.sm },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.sm },
  // The mascot stands on the card's bottom edge.
  mascot: { alignSelf: 'flex-end', marginBottom: -SPACING.screen },
});

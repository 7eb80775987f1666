import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance, useColors } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { ColorCard } from './ColorCard';
import { layout } from './layout';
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
  const { isLargeText } = useAppearance();
  const mascotSize = useIsCompactScreen() ? 88 : 120;

  return (
    <ColorCard color={colors.primary} style={styles.card}>
      <Typography variant="caption" color="onPrimary" numberOfLines={2}>
        {overline}
      </Typography>
      <View style={styles.columns}>
        <View style={layout.fill}>
          <Typography variant="title" color="onPrimary" numberOfLines={2}>
            {title}
          </Typography>
          <Button {...action} variant="inverse" style={styles.action} />
        </View>
        {!isLargeText && (
          <View style={styles.mascot}>
            <Mascot pose={pose} size={mascotSize} />
          </View>
        )}
      </View>
    </ColorCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  columns: { flexDirection: 'row' },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.sm },
  // The mascot stands on the card's bottom edge.
  mascot: {
    alignSelf: 'flex-end',
    marginTop: -SPACING.sm,
    marginRight: -10,
    marginBottom: -SPACING.screen,
  },
});

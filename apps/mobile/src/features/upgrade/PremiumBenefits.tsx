import BellRing from 'lucide-react-native/icons/bell-ring';
import Cat from 'lucide-react-native/icons/cat';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';
import { useAccount } from '../../store/account';
import type { UpgradeReason } from '../../store/upgradeSlice';
import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

const BENEFITS = [
  { name: 'classes', icon: LibraryBig },
  { name: 'tutor', icon: Cat },
  { name: 'studyPlan', icon: Sparkles },
  { name: 'studyTools', icon: Timer },
  { name: 'reminders', icon: BellRing },
  { name: 'priority', icon: Zap },
] as const;

/** The benefit that `reason` names comes first, where a small screen shows it without scrolling. */
export function PremiumBenefits({ reason }: { reason: UpgradeReason }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const classCount = useAccount().limitsByTier.premium.maxActiveClasses;
  const isCompact = useIsCompactScreen();
  const firstName = reason === 'calendarSync' ? 'reminders' : reason;
  const benefits = [...BENEFITS].sort(
    (left, right) => Number(right.name === firstName) - Number(left.name === firstName),
  );
  return (
    <Card style={isCompact && styles.compactCard}>
      {benefits.map(({ name, icon: Icon }) => (
        <View key={name} style={styles.row}>
          <Icon size={isCompact ? 16 : 20} color={colors.primaryText} />
          <Typography variant={isCompact ? 'captionStrong' : 'bodyStrong'} style={layout.fill}>
            {t(`upgrade.benefits.${name}`, { classCount })}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { gap: 6, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

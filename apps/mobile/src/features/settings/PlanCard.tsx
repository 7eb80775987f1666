import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ColorCard } from '../../components/ColorCard';
import { layout } from '../../components/layout';
import { Mascot } from '../../components/Mascot';
import { Typography } from '../../components/Typography';
import { formatDate } from '../../i18n/dateFormat';
import { getLocalDate } from '../../lib/time';
import { useAccount } from '../../store/account';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';
import { useColors } from '../../theme/theme';

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { email, tier, tierExpiresAt, timeZone, limits } = useAccount();
  const openUpgradeSheet = useOpenUpgradeSheet();

  function describePlan(): string {
    const classCount = limits.maxActiveClasses;
    if (tier === 'free')
      return t('settings.plan.freeLimits', {
        classCount,
        messageCount: limits.tutorMessagesPerDay,
      });
    if (tierExpiresAt === null) return t('upgrade.benefits.classes', { classCount });
    const date = formatDate(getLocalDate(tierExpiresAt, timeZone), 'MMM d, yyyy');
    return t('settings.plan.activeUntil', { date });
  }

  return (
    <ColorCard color={colors.primary} style={layout.stack}>
      <View style={layout.rowBetween}>
        <View style={layout.fill}>
          <Typography variant="caption" color="onPrimary" numberOfLines={1}>
            {email}
          </Typography>
          <Typography variant="title" color="onPrimary">
            {t(`settings.plan.tiers.${tier}`)}
          </Typography>
          <Typography variant="caption" color="onPrimary">
            {describePlan()}
          </Typography>
        </View>
        <Mascot pose="avatar" size={64} />
      </View>
      {tier === 'free' && (
        <Button
          variant="inverse"
          icon={Sparkles}
          label={t('settings.plan.upgrade')}
          onPress={() => openUpgradeSheet('general')}
        />
      )}
    </ColorCard>
  );
}

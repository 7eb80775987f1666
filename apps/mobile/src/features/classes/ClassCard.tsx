import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorCard } from '../../components/ColorCard';
import { layout } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import type { ClassSummary } from './classes.endpoints';
import { describeOpenItems } from './classes.rules';

interface ClassCardProps {
  summary: ClassSummary;
  overline: string;
  icon?: LucideIcon;
}

export function ClassCard({ summary, overline, icon: Icon }: ClassCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { name, color, itemCount, doneCount } = summary;
  const doneShare = itemCount === 0 ? 0 : doneCount / itemCount;
  const progressText =
    itemCount === 0
      ? t('classes.noItems')
      : t('classes.progress', { percentage: Math.round(doneShare * 100) });
  return (
    <ColorCard color={color}>
      <View>
        {overline !== '' && (
          <Typography variant="caption" color="onPrimary">
            {overline}
          </Typography>
        )}
        <View style={layout.row}>
          <Typography variant="title" color="onPrimary" numberOfLines={3} style={layout.fill}>
            {name}
          </Typography>
          {Icon && <Icon size={20} color={colors.onPrimary} />}
        </View>
      </View>
      {itemCount > 0 && <ProgressBar label={progressText} value={doneShare} tone="onColor" />}
      <View style={styles.counts}>
        <Typography variant="caption" color="onPrimary" style={layout.shrink}>
          {progressText}
        </Typography>
        {itemCount > 0 && (
          <Typography variant="caption" color="onPrimary">
            {describeOpenItems(summary)}
          </Typography>
        )}
      </View>
    </ColorCard>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

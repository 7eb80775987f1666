import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing';
import { TAB_LIST_PROPS } from '../../components/tabListProps';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { formatPercentage } from '../../i18n/formatPercentage';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { getClassLabel } from '../classes/classes.rules';
import type { ClassMastery } from './progress.endpoints';

interface ClassMasteryTabsProps {
  classRecords: ClassMastery[];
  selectedId: string;
  onSelect: (classId: string) => void;
}

export function ClassMasteryTabs({
  classRecords,
  selectedId,
  onSelect,
}: ClassMasteryTabsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderTab(classRecord: ClassMastery): ReactNode {
    const { id, color, mastery } = classRecord;
    const name = getClassLabel(classRecord);
    return (
      <Tappable
        key={id}
        role="tab"
        label={`${name}, ${mastery === null ? t('progress.notStarted') : formatPercentage(mastery)}`}
        aria-selected={id === selectedId}
        onPress={() => onSelect(id)}
        style={[styles.tab, id === selectedId && [styles.selectedTab, { borderColor: color }]]}
      >
        <View aria-hidden>
          <ProgressRing label={name} value={mastery} color={color} />
        </View>
        <Typography
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {name}
        </Typography>
      </Tappable>
    );
  }

  return (
    <ScrollView
      horizontal
      {...TAB_LIST_PROPS}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollArea}
      contentContainerStyle={styles.tabs}
    >
      {classRecords.map(renderTab)}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollArea: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  tabs: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  tab: {
    flexGrow: 1,
    width: 80,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTab: {
    borderWidth: 2,
    paddingHorizontal: SPACING.xs - 1,
    paddingVertical: SPACING.md - 1,
  },
}));

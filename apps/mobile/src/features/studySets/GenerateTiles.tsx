import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StudySetType } from '../../api/generatedApi';
import { IconTile } from '../../components/IconTile';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../store/account';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';
import { createThemedStyles, useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { STUDY_SET_ICONS } from './studySetTypes';

const STUDY_SET_TYPES = Object.keys(STUDY_SET_ICONS) as StudySetType[];

interface GenerateTilesProps {
  isDisabled: boolean;
  onSelect: (type: StudySetType) => void;
}

export function GenerateTiles({ isDisabled, onSelect }: GenerateTilesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { limits } = useAccount();
  const openUpgradeSheet = useOpenUpgradeSheet();

  function renderTile(type: StudySetType): ReactNode {
    const { icon, tone } = STUDY_SET_ICONS[type];
    const name = t(`studySets.types.${type}`);
    const isLocked = !limits.studySetTypes.includes(type);
    return (
      <Tappable
        key={type}
        label={isLocked ? t('studySets.locked', { name }) : name}
        disabled={isDisabled}
        onPress={() => (isLocked ? openUpgradeSheet('studyTools') : onSelect(type))}
        style={[styles.tile, isDisabled && styles.disabledTile]}
      >
        <View style={styles.icons}>
          <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
          {isLocked && <Lock size={16} color={colors.textSecondary} />}
        </View>
        <Typography
          variant="captionStrong"
          color={isDisabled ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {name}
        </Typography>
      </Tappable>
    );
  }

  return <View style={styles.grid}>{STUDY_SET_TYPES.map(renderTile)}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: SPACING.sm,
    padding: 11,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabledTile: { backgroundColor: colors.background },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
  name: { marginRight: -SPACING.sm },
}));

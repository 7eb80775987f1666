import FileUp from 'lucide-react-native/icons/file-up';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useClassChoice } from './useClassChoice';

const TILES = {
  upload: { icon: FileUp, tone: 'primary', labelKey: 'materials.add' },
  record: { icon: Mic, tone: 'danger', labelKey: 'recording.title' },
} as const;

function QuickAddTile({ screenName }: { screenName: keyof typeof TILES }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openScreen, classSheet } = useClassChoice(screenName);
  const { labelKey, ...iconProps } = TILES[screenName];
  return (
    <View style={layout.fill}>
      <Tappable label={t(labelKey)} onPress={openScreen} style={[layout.row, styles.tile]}>
        <IconTile {...iconProps} />
        <Typography variant="label" maxFontSizeMultiplier={1.2} style={layout.fill}>
          {t(labelKey)}
        </Typography>
      </Tappable>
      {classSheet}
    </View>
  );
}

/** Home's shortcuts to the Upload screen and the recorder. */
export function QuickAddRow(): ReactNode {
  return (
    <View style={layout.columns}>
      <QuickAddTile screenName="upload" />
      <QuickAddTile screenName="record" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

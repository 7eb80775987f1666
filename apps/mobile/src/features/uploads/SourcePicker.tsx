import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';
import { useAccount } from '../../store/account';
import { createThemedStyles, useColors } from '../../theme/theme';
import { RADIUS, SPACING, type Tone } from '../../theme/tokens';

export type MaterialSource = 'files' | 'camera' | 'library' | 'note' | 'recorder';

const SECONDARY_SOURCES: { source: MaterialSource; icon: LucideIcon; tone: Tone }[] = [
  { source: 'camera', icon: Camera, tone: 'warning' },
  { source: 'library', icon: Images, tone: 'primary' },
  { source: 'note', icon: ClipboardPaste, tone: 'success' },
  { source: 'recorder', icon: Mic, tone: 'danger' },
];

interface SourcePickerProps {
  canRecord: boolean;
  /** Enlarges "Choose files" while it is the screen's main action. */
  isProminent: boolean;
  onSelect: (source: MaterialSource) => void;
}

export function SourcePicker({ canRecord, isProminent, onSelect }: SourcePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const maxMegabytes = useAccount().limits.maxFileBytes / 1024 ** 2;
  const isLarge = !useIsCompactScreen() && isProminent;
  const sources = SECONDARY_SOURCES.filter(({ source }) => canRecord || source !== 'recorder');
  return (
    <View style={layout.stack}>
      <Tappable
        label={t('uploads.sources.files')}
        onPress={() => onSelect('files')}
        style={[styles.filesTile, isLarge && styles.largeFilesTile]}
      >
        <View style={[styles.filesIcon, isLarge && styles.largeFilesIcon]}>
          <FileUp size={isLarge ? 30 : 20} color={colors.onPrimary} />
        </View>
        <View style={[layout.shrink, layout.tightStack]}>
          <Typography
            variant={isLarge ? 'title' : 'button'}
            color="primaryText"
            isCentered={isLarge}
          >
            {t('uploads.sources.files')}
          </Typography>
          <Typography variant="caption" color="textSecondary" isCentered={isLarge}>
            {t('uploads.formats', { maxMegabytes })}
          </Typography>
        </View>
      </Tappable>
      <View style={styles.grid}>
        {sources.map(({ source, icon, tone }) => (
          <Tappable
            key={source}
            label={t(`uploads.sources.${source}`)}
            onPress={() => onSelect(source)}
            style={[styles.tile, canRecord && styles.halfTile]}
          >
            <IconTile icon={icon} tone={tone} />
            <Typography variant="label" isCentered>
              {t(`uploads.sources.${source}`)}
            </Typography>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  filesTile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
    backgroundColor: colors.primarySoft,
  },
  largeFilesTile: { flexDirection: 'column', padding: SPACING.xxl, paddingVertical: 44 },
  filesIcon: { padding: 10, borderRadius: 13, backgroundColor: colors.primary },
  largeFilesIcon: { padding: 18, borderRadius: 22 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexBasis: '25%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  halfTile: { flexBasis: '40%' },
}));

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

const SOURCE_ICONS: Record<MaterialSource, { icon: LucideIcon; tone: Tone }> = {
  files: { icon: FileUp, tone: 'primary' },
  camera: { icon: Camera, tone: 'warning' },
  library: { icon: Images, tone: 'primary' },
  note: { icon: ClipboardPaste, tone: 'success' },
  recorder: { icon: Mic, tone: 'danger' },
};

interface SourcePickerProps {
  onSelect: (source: MaterialSource) => void;
}

const COMPACT_SOURCES = ['files', 'camera', 'library', 'note'] as const;

function SourceTile({
  source,
  label,
  onSelect,
}: SourcePickerProps & { source: MaterialSource; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable label={label} onPress={() => onSelect(source)} style={styles.tile}>
      <IconTile {...SOURCE_ICONS[source]} />
      <Typography variant="label" isCentered numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Typography>
    </Tappable>
  );
}

function SourceRow({
  sources,
  onSelect,
}: SourcePickerProps & { sources: MaterialSource[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {sources.map((source) => (
        <SourceTile
          key={source}
          source={source}
          label={t(`uploads.sources.${source}`)}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

export function CompactSourcePicker({ onSelect }: SourcePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {COMPACT_SOURCES.map((source) => (
        <SourceTile
          key={source}
          source={source}
          label={t(`uploads.shortSources.${source}`)}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

export function SourcePicker({
  canRecord,
  onSelect,
}: SourcePickerProps & { canRecord: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const maxMegabytes = useAccount().limits.maxFileBytes / 1024 ** 2;
  const isLarge = !useIsCompactScreen();
  return (
    <View style={styles.picker}>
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
      {canRecord ? (
        <>
          <SourceRow sources={['camera', 'library']} onSelect={onSelect} />
          <SourceRow sources={['note', 'recorder']} onSelect={onSelect} />
        </>
      ) : (
        <SourceRow sources={['camera', 'library', 'note']} onSelect={onSelect} />
      )}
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
  picker: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 14,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

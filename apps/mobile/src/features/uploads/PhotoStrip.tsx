import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Tappable } from '../../components/Tappable';
import type { PickedFile } from '../../services/media/pickers';
import { createThemedStyles, useColors } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

/** In list widths. The default of 21 would decode about 100 photos. */
const WINDOW_SIZE = 5;

interface PhotoStripProps {
  photos: PickedFile[];
  onChange: (photos: PickedFile[]) => void;
}

export function PhotoStrip({ photos, onChange }: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <FlatList
      horizontal
      data={photos}
      keyExtractor={({ uri }) => uri}
      style={styles.strip}
      contentContainerStyle={styles.content}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: { uri }, index }) => (
        <View style={styles.cell}>
          <Image aria-hidden source={{ uri }} resizeMethod="resize" style={styles.photo} />
          <Badge label={String(index + 1)} color={colors.primary} style={styles.number} />
          <Tappable
            label={t('uploads.photos.remove', { number: index + 1 })}
            onPress={() => onChange(photos.filter((photo) => photo.uri !== uri))}
            style={styles.removeTarget}
          >
            <View style={styles.removeIcon}>
              <X size={14} strokeWidth={3} color={colors.background} />
            </View>
          </Tappable>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Extends to the card's edges, where a cut-off photo shows that more follow.
  strip: { marginHorizontal: -SPACING.lg },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  cell: { marginRight: SPACING.sm },
  photo: {
    width: 64,
    height: 84,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  number: { position: 'absolute', bottom: 4, left: 4, minHeight: 22, paddingHorizontal: 7 },
  removeTarget: {
    position: 'absolute',
    right: 0,
    alignItems: 'flex-end',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: SPACING.xs,
  },
  removeIcon: { padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.text },
}));

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Mascot, type MascotPose } from './Mascot';
import { SheetBody } from './SheetBody';
import { Typography } from './Typography';
import { useDragToClose } from './useDragToClose';
import { useIsCompactScreen } from './useIsCompactScreen';

const CORNER_RADIUS = 28;

export interface SheetPanelProps {
  title: string;
  /** Shows the mascot on the top edge, and centers the title in place of the close button. */
  mascot?: MascotPose;
  onClose: () => void;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** The children are a list that scrolls by itself, so they get no scroll view or padding. */
  hasList?: boolean;
  children?: ReactNode;
}

/** The visible part of a Sheet. Dragging its header down closes it. */
export function SheetPanel({
  title,
  mascot,
  onClose,
  footer,
  hasList,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useDragToClose(onClose);
  const mascotSize = useIsCompactScreen() ? 80 : 124;
  const mascotOverhang = mascot ? mascotSize * 0.7 : 0;
  const safeAreaStyle = {
    marginTop: insets.top + SPACING.md + mascotOverhang,
    paddingBottom: insets.bottom + SPACING.md,
  };
  return (
    <Animated.View style={[styles.panel, safeAreaStyle, dragStyle]}>
      <GestureDetector gesture={gesture}>
        {mascot ? (
          <View style={[styles.mascotHeader, { marginTop: -mascotOverhang }]}>
            <Mascot pose={mascot} size={mascotSize} />
            <Typography variant="title" role="heading" isCentered style={styles.mascotTitle}>
              {title}
            </Typography>
          </View>
        ) : (
          <View style={styles.header}>
            <View style={styles.dragHandle} />
            <View style={layout.row}>
              <Typography variant="title" role="heading" numberOfLines={3} style={layout.fill}>
                {title}
              </Typography>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
          </View>
        )}
      </GestureDetector>
      {hasList ? children : <SheetBody>{children}</SheetBody>}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.controlOutline,
    opacity: 0.5,
  },
  mascotHeader: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.xs,
  },
  mascotTitle: { fontSize: 26, lineHeight: 32 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
}));

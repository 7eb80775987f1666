import { Mutex } from 'async-mutex';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Mascot, type MascotPose } from './Mascot';
import { SheetBody } from './SheetBody';
import { ToastOutlet } from './ToastProvider';
import { Typography } from './Typography';
import { useIsCompactScreen } from './useIsCompactScreen';
import { useIsScreenFocused } from './useIsScreenFocused';
import { ModalLockContext, useModalLock } from './useModalLock';

const ANIMATION_MS = 200;
const CORNER_RADIUS = 28;

interface SheetProps {
  isVisible: boolean;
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

function SheetPanel({ title, mascot, onClose, footer, hasList, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const mascotSize = useIsCompactScreen() ? 80 : 124;
  const mascotOverhang = mascot ? mascotSize * 0.7 : 0;
  return (
    <View
      style={[
        styles.panel,
        {
          marginTop: insets.top + SPACING.md + mascotOverhang,
          paddingBottom: insets.bottom + SPACING.md,
        },
      ]}
    >
      {mascot ? (
        <View style={[styles.mascotHeader, { marginTop: -mascotOverhang }]}>
          <Mascot pose={mascot} size={mascotSize} />
          <Typography variant="title" role="heading" isCentered style={styles.mascotTitle}>
            {title}
          </Typography>
        </View>
      ) : (
        <View style={[layout.row, styles.header]}>
          <Typography variant="title" role="heading" numberOfLines={3} style={layout.fill}>
            {title}
          </Typography>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
      )}
      {hasList ? children : <SheetBody>{children}</SheetBody>}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** Ignores new props while the sheet closes, so that a caller can clear its data at once. */
const StableSheetPanel = memo(SheetPanel, (_previous, next) => !next.isVisible);

/** A bottom sheet. Its children mount each time it opens. Render a sheet that opens on top of it as its child. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, onClose } = props;
  // A tapped reminder or link can open a screen at any time, and a modal would stay above it.
  const isVisible = useIsScreenFocused() && props.isVisible;
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const animationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  const { isHeld, releaseLock } = useModalLock(isVisible);
  const [nestedLock] = useState(() => new Mutex());
  if (!isHeld) return null;

  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalHide={releaseLock}
      customBackdrop={<View style={styles.backdrop} />}
      backdropOpacity={0.55}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={animationMs}
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={layout.fill}
        onAccessibilityEscape={onClose}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
        <ModalLockContext value={nestedLock}>
          <StableSheetPanel {...props} />
        </ModalLockContext>
      </KeyboardAvoidingView>
      {isVisible && <ToastOutlet edge="top" />}
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: '#0D0A14' },
  dismissArea: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  mascotHeader: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.xs,
  },
  mascotTitle: { fontSize: 26, lineHeight: 32 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
}));

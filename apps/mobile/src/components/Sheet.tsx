import { Mutex } from 'async-mutex';
import { memo, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './layout';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ToastOutlet } from './ToastProvider';
import { useIsScreenFocused } from './useIsScreenFocused';
import { ModalLockContext, useModalLock } from './useModalLock';

const ANIMATION_MS = 200;
/** How long Android takes to give a new modal's window the focus. */
const WINDOW_FOCUS_MS = 200;

interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** Ignores new props while the sheet closes, so that a caller can clear its data at once. */
const StableSheetPanel = memo<SheetProps>(SheetPanel, (_previous, next) => !next.isVisible);

/** Android applies `autoFocus` before the modal's window has the focus, and so shows no keyboard. */
function repeatAutoFocus(): void {
  setTimeout(() => {
    const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
    if (!input || KeyboardController.isVisible()) return;
    input.blur();
    input.focus();
  }, WINDOW_FOCUS_MS);
}

/** A bottom sheet. Its children mount each time it opens. Render a sheet that opens on top of it as its child. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, onClose } = props;
  // A tapped reminder or link can open a screen at any time, and a modal would stay above it.
  const isVisible = useIsScreenFocused() && props.isVisible;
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
      onShow={Platform.OS === 'android' ? repeatAutoFocus : undefined}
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
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={layout.fill}
          onAccessibilityEscape={onClose}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={styles.dismissArea}
          />
          <ModalLockContext value={nestedLock}>
            <StableSheetPanel {...props} />
          </ModalLockContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      {isVisible && <ToastOutlet edge="top" />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: '#0D0A14' },
  dismissArea: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});

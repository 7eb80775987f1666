import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { SPACING } from '../theme/tokens';
import { layout } from './layout';
import { ScrollFrame } from './ScrollFrame';

/** Leaves room for the label above an input. */
const INPUT_TOP_OFFSET = 48;

/** The keyboard shrinks a sheet, so its body then scrolls to the focused input. */
export function SheetBody({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    // On Android, React Native's own keyboard events observe only the main window.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
      if (!input || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - INPUT_TOP_OFFSET) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollFrame style={layout.shrink}>
      {(scrollProps) => (
        <ScrollView
          {...scrollProps}
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scrollView}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </ScrollView>
      )}
    </ScrollFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
});

import { useScrollToTop } from 'expo-router';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ScrollViewProps, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { DIVIDER_HEIGHT, ScrollFrame } from './ScrollFrame';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
}

/** The frame of a screen whose body scrolls by itself, such as a list. */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {children}
    </View>
  );
}

/** Holds a screen's primary action above the home indicator and the keyboard. */
export function ScreenFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={onLayout}
        style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

interface ScrollScreenProps extends ScreenProps, Pick<ScrollViewProps, 'refreshControl'> {
  footer?: ReactNode;
}

/** A screen with a scrolling body, which keeps the focused field above the keyboard and the footer. */
export function ScrollScreen({
  header,
  footer,
  refreshControl,
  children,
}: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen header={header}>
      <ScrollFrame>
        {(scrollProps) => (
          <KeyboardAwareScrollView
            {...scrollProps}
            ref={scrollViewRef}
            bottomOffset={footerHeight + SPACING.xl}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
      </ScrollFrame>
      {Boolean(footer) && (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.screen },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    marginTop: DIVIDER_HEIGHT,
    paddingTop: 10,
    backgroundColor: colors.background,
  },
}));

import { createContext, use, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const InertContext = createContext(false);

/** Returns a control's `tabIndex`, which removes it from the focus order inside an inert view. */
export function useTabIndex(): -1 | undefined {
  return use(InertContext) ? -1 : undefined;
}

interface InertProps extends Pick<ViewProps, 'style' | 'children'> {
  isInert: boolean;
}

/** While `isInert`, its children keep their layout, but no touch, screen reader or keyboard reaches them. */
export function Inert({ isInert, style, children }: InertProps): ReactNode {
  // The focus order follows in a background render, because that updates every control inside.
  const isUnfocusable = useDeferredValue(use(InertContext) || isInert);
  return (
    <View aria-hidden={isInert} collapsable={false} style={[style, isInert && styles.inert]}>
      <InertContext value={isUnfocusable}>{children}</InertContext>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });

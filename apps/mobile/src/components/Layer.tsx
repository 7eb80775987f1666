import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Inert } from './Inert';

interface LayerProps extends Pick<ViewProps, 'style' | 'children'> {
  isVisible: boolean;
}

/** One of several overlapping views. It is laid out while hidden, so showing it only changes its opacity. */
export function Layer({ isVisible, style, children }: LayerProps): ReactNode {
  return (
    <Inert isInert={!isVisible} style={[style, !isVisible && styles.hidden]}>
      {children}
    </Inert>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });

import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowBetween: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  /** Side-by-side fields or buttons, each with `fill`. */
  columns: { flexDirection: 'row', gap: SPACING.md },
  /** For chips, whose touch targets provide the vertical spacing. */
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.xs },
  screenPadding: { paddingHorizontal: SPACING.screen },
  /** The contentContainerStyle of a screen's list. The bottom padding clears Android's 48 dp navigation bar. */
  listContent: { paddingHorizontal: SPACING.screen, paddingBottom: 56 },
});

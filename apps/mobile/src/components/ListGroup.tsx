import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface ListGroupCellProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a card. A virtualized list renders these directly. */
export function ListGroupCell({ isFirst, isLast, children }: ListGroupCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupCell>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));

import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { layout } from './layout';
import { ListGroupCell } from './ListGroup';
import { ScrollFrame } from './ScrollFrame';

/** Fills the tallest sheet, which would otherwise grow after it has opened. */
const INITIAL_ROW_COUNT = 16;

interface SheetListProps<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
  header?: ReactElement;
}

/** The child of a Sheet with `hasList`. Unlike FlashList, FlatList can be as short as its content. */
export function SheetList<Row extends { id: string }>({
  rows,
  renderRow,
  header,
}: SheetListProps<Row>): ReactNode {
  return (
    <ScrollFrame style={layout.shrink}>
      {(scrollProps) => (
        <FlatList
          {...scrollProps}
          data={rows}
          renderItem={({ item, index }) => (
            <ListGroupCell isFirst={index === 0} isLast={index === rows.length - 1}>
              {renderRow(item)}
            </ListGroupCell>
          )}
          ListHeaderComponent={header}
          initialNumToRender={INITIAL_ROW_COUNT}
          alwaysBounceVertical={false}
          style={styles.list}
          contentContainerStyle={styles.content}
        />
      )}
    </ScrollFrame>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
});

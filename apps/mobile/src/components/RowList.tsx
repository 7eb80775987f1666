import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { layout } from './layout';
import { ListGroupCell } from './ListGroup';
import { useSyncRefreshControl } from './useSyncRefreshControl';

interface RowListProps<Row> extends Pick<
  FlashListProps<Row>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
}

/** A screen's virtualized ListGroup, which syncs when it is pulled down. */
export function RowList<Row extends { id: string }>({
  rows,
  renderRow,
  ...listProps
}: RowListProps<Row>): ReactNode {
  const refreshControl = useSyncRefreshControl();
  return (
    <FlashList
      {...listProps}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(item)}
        </ListGroupCell>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={layout.listContent}
    />
  );
}

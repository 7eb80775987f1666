import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';
import { ListGroupCell } from './ListGroup';
import { useSyncRefreshControl } from './useSyncRefreshControl';

const FIXED_SCROLL_POSITION = { disabled: true };

interface GroupedListProps<Row> {
  rows: Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  header?: ReactElement;
}

/** A virtualized ListGroup that fills a screen without a footer, and syncs when it is pulled down. */
export function GroupedList<Row>({
  rows,
  getKey,
  renderRow,
  header,
}: GroupedListProps<Row>): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useSyncRefreshControl();
  return (
    <FlashList
      data={rows}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(item)}
        </ListGroupCell>
      )}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SPACING.screen,
        paddingBottom: insets.bottom + SPACING.xl,
      }}
    />
  );
}

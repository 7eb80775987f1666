import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { layout } from './layout';
import { ListGroupCell } from './ListGroup';
import { ScrollFrame } from './ScrollFrame';
import { SectionHeader } from './SectionHeader';
import type { Action } from './TextButton';
import { useSyncRefreshControl } from './useSyncRefreshControl';

/** By default the list scrolls to follow its first visible row, also when that row moves to another section. */
const FIXED_SCROLL_OFFSET = { disabled: true };

interface ListSection<Row> {
  key: string;
  title?: string;
  /** Shown beside the title. */
  action?: Action;
  rows: Row[];
}

type Cell<Row> = { key: string; sectionKey: string } & (
  | { type: 'header'; title: string; action?: Action }
  | { type: 'row'; row: Row; isFirst: boolean; isLast: boolean }
);

export interface GroupedListProps<Row> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached'
> {
  /** A section without rows is not shown. */
  sections: ListSection<Row>[];
  renderRow: (row: Row) => ReactNode;
  onTopSectionChange?: (sectionKey: string) => void;
}

function listCells<Row extends { id: string }>({
  key,
  title,
  action,
  rows,
}: ListSection<Row>): Cell<Row>[] {
  const rowCells = rows.map((row, index) => ({
    type: 'row' as const,
    key: row.id,
    sectionKey: key,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  if (title === undefined || rows.length === 0) return rowCells;
  return [{ type: 'header', key, sectionKey: key, title, action }, ...rowCells];
}

/** A screen's virtualized list with one card a section, which syncs when it is pulled down. */
export function GroupedList<Row extends { id: string }>({
  sections,
  renderRow,
  onTopSectionChange,
  ...listProps
}: GroupedListProps<Row>): ReactNode {
  const refreshControl = useSyncRefreshControl();
  const cells = useMemo(() => sections.flatMap(listCells), [sections]);
  const listRef = useRef<FlashListRef<Cell<Row>>>(null);
  useScrollToTop(listRef);

  function renderCell({ item: cell }: { item: Cell<Row> }): ReactElement {
    if (cell.type === 'header') return <SectionHeader title={cell.title} action={cell.action} />;
    return (
      <View style={cell.isLast && styles.lastRow}>
        <ListGroupCell isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderRow(cell.row)}
        </ListGroupCell>
      </View>
    );
  }

  return (
    <ScrollFrame>
      {(scrollProps) => (
        <FlashList
          {...scrollProps}
          ref={listRef}
          {...listProps}
          data={cells}
          renderItem={renderCell}
          keyExtractor={(cell) => cell.key}
          getItemType={(cell) => cell.type}
          onViewableItemsChanged={({ viewableItems: [topCell] }) =>
            topCell && onTopSectionChange?.(topCell.item.sectionKey)
          }
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={layout.listContent}
        />
      )}
    </ScrollFrame>
  );
}

const styles = StyleSheet.create({ lastRow: { paddingBottom: SPACING.sm } });

import { useMemo, type ReactNode } from 'react';
import { GroupedList, type GroupedListProps } from './GroupedList';

interface RowListProps<Row> extends Omit<GroupedListProps<Row>, 'sections' | 'onTopSectionChange'> {
  rows: Row[];
}

/** A GroupedList with one untitled section. */
export function RowList<Row extends { id: string }>({
  rows,
  ...listProps
}: RowListProps<Row>): ReactNode {
  const sections = useMemo(() => [{ key: 'rows', rows }], [rows]);
  return <GroupedList {...listProps} sections={sections} />;
}

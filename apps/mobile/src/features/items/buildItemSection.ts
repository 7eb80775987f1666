import type { GroupedListProps } from '../../components/GroupedList';
import type { Item } from '../../db/records';
import { i18n } from '../../i18n/i18n';
import type { ItemGroup } from './itemGroups.rules';

/** A section of several overdue items offers `markAllDone`, which is null for a read-only class. */
export function buildItemSection(
  { name, items }: ItemGroup,
  markAllDone: ((items: Item[]) => unknown) | null,
): GroupedListProps<Item>['sections'][number] {
  const hasAction = markAllDone !== null && name === 'overdue' && items.length > 1;
  return {
    key: name,
    title: i18n.t(`items.groups.${name}`),
    rows: items,
    action: hasAction
      ? { label: i18n.t('items.markAllDone'), onPress: () => markAllDone(items) }
      : undefined,
  };
}

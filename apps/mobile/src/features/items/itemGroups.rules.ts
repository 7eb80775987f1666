import type { Item } from '../../db/records';
import { groupBy } from '../../lib/collections';

const GROUP_NAMES = ['overdue', 'upcoming', 'undated', 'done'] as const;
type GroupName = (typeof GROUP_NAMES)[number];

export interface ItemGroup {
  name: GroupName;
  items: Item[];
}

function getGroupName({ status, dueAt }: Item, now: string): GroupName {
  if (status === 'done') return 'done';
  if (dueAt === null) return 'undated';
  return dueAt < now ? 'overdue' : 'upcoming';
}

/** `items` are sorted by due time. Open groups keep that order, and the done group starts with the latest. */
export function groupItems(items: Item[], now: string): ItemGroup[] {
  const groups = groupBy(items, (item) => getGroupName(item, now));
  groups.get('done')?.reverse();
  return GROUP_NAMES.map((name) => ({ name, items: groups.get(name) ?? [] }));
}

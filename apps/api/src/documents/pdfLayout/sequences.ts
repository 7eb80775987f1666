export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Splits `items` into consecutive groups, before each item for which `startsGroup` is true. */
export function splitSequence<Item>(
  items: Item[],
  startsGroup: (item: Item, previous: Item, group: NonEmptyArray<Item>) => boolean,
): NonEmptyArray<Item>[] {
  const groups: NonEmptyArray<Item>[] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && !startsGroup(item, group.at(-1) ?? group[0], group)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** Returns the value with the highest total weight, or 0 if there is none. */
export function getWeightedMode(samples: [value: number, weight: number][]): number {
  const totals = new Map<number, number>();
  for (const [value, weight] of samples) totals.set(value, (totals.get(value) ?? 0) + weight);
  return [...totals].sort((first, second) => second[1] - first[1])[0]?.[0] ?? 0;
}

import { setImmediate } from 'node:timers/promises';

/** A push waits for one slice at each of its dozen queries. */
const TIME_SLICE_MS = 1;

export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item for each key. */
export function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...groupBy(items, getKey).values()].flatMap((group) => group.slice(0, 1));
}

/** Highest score first. Items with equal scores keep their order. */
export function rankBy<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: getScore(item) }))
    .toSorted((left, right) => right.score - left.score)
    .map(({ item }) => item);
}

/** Returns `selectedItems` in the order that they have in `items`. */
export function restoreOrder<Item>(selectedItems: Item[], items: Item[]): Item[] {
  const selection = new Set(selectedItems);
  return items.filter((item) => selection.has(item));
}

export function countOccurrences<Item>(items: Iterable<Item>): Map<Item, number> {
  const counts = new Map<Item, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return counts;
}

/** Like `flatMap`, but yields to the event loop, so that a long input does not delay requests. */
export async function flatMapYielding<Item, Result>(
  items: Item[],
  transform: (item: Item, index: number) => Result[],
): Promise<Result[]> {
  const results: Result[][] = [];
  let sliceStartTime = performance.now();
  for (const [index, item] of items.entries()) {
    results.push(transform(item, index));
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) continue;
    await setImmediate();
    sliceStartTime = performance.now();
  }
  await setImmediate();
  return results.flat();
}

/** From 0 to 1, and 0 for no items. */
export function getShare<Item>(items: Item[], isMatch: (item: Item) => boolean): number {
  return items.filter(isMatch).length / (items.length || 1);
}

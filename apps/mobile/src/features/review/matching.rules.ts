import type { Item } from '../../db/records';
import { countDaysBetween, getLocalDate } from '../../lib/time';
import type { Deadline } from './deadline';
import { areTitlesSimilar, getNumberedLabel, normalizeTitle } from './titles.rules';

/** Strongest first. */
const MATCH_KINDS = [
  'sameEvent',
  'sameTitleAndDate',
  'sameTitle',
  'similarTitleSameDate',
  'similarNumberedTitle',
] as const;
/** Sorts an undated pair after every dated one. */
const UNKNOWN_DISTANCE_DAYS = 100_000;

interface MatchKey {
  classId: string;
  calendarUid: string | null;
  titles: string[];
  numberedLabel: string | null;
  date: string | null;
}

function findMatchKind(deadline: MatchKey, item: MatchKey): (typeof MATCH_KINDS)[number] | null {
  if (deadline.classId !== item.classId) return null;
  if (deadline.calendarUid !== null && deadline.calendarUid === item.calendarUid)
    return 'sameEvent';

  const [title = ''] = deadline.titles;
  const isSameDate = deadline.date === item.date;
  if (item.titles.includes(title)) return isSameDate ? 'sameTitleAndDate' : 'sameTitle';

  // One title must be the label alone: "Week 3: Quiz" and "Week 3: Essay" are different items.
  const hasLabelAsTitle =
    item.numberedLabel === title ||
    item.titles.some((itemTitle) => itemTitle === deadline.numberedLabel);
  if (isSameDate && hasLabelAsTitle) return 'similarTitleSameDate';

  const similarTitle = item.titles.find((itemTitle) => areTitlesSimilar(title, itemTitle));
  if (similarTitle === undefined) return null;
  if (isSameDate) return 'similarTitleSameDate';
  return /\d/.test(title) && /\d/.test(similarTitle) ? 'similarNumberedTitle' : null;
}

/** Pairs each deadline with at most one item, strongest matches and nearest dates first. */
export function matchDeadlines(
  deadlines: Deadline[],
  items: Item[],
  timeZone: string,
): Map<Deadline, Item> {
  const keyedItems = items.map((item) => {
    const key = {
      ...item,
      titles: [item.title, item.sourceTitle ?? item.title].map(normalizeTitle),
      numberedLabel: getNumberedLabel(item.sourceTitle ?? item.title),
      date: item.dueAt && getLocalDate(item.dueAt, timeZone),
    };
    return { item, key };
  });
  const candidates = deadlines.flatMap((deadline) => {
    const deadlineKey = {
      ...deadline,
      titles: [normalizeTitle(deadline.title)],
      numberedLabel: getNumberedLabel(deadline.title),
      date: deadline.dueDate,
    };
    return keyedItems.flatMap(({ item, key }) => {
      const kind = findMatchKind(deadlineKey, key);
      if (!kind) return [];
      const distanceDays =
        key.date && deadline.dueDate
          ? Math.abs(countDaysBetween(key.date, deadline.dueDate))
          : UNKNOWN_DISTANCE_DAYS;
      return [{ deadline, item, rank: MATCH_KINDS.indexOf(kind), distanceDays }];
    });
  });
  candidates.sort(
    (left, right) => left.rank - right.rank || left.distanceDays - right.distanceDays,
  );

  const itemsByDeadline = new Map<Deadline, Item>();
  const matchedItems = new Set<Item>();
  for (const { deadline, item } of candidates) {
    if (itemsByDeadline.has(deadline) || matchedItems.has(item)) continue;
    itemsByDeadline.set(deadline, item);
    matchedItems.add(item);
  }
  return itemsByDeadline;
}

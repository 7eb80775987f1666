import type { ItemType, Meeting } from '../../api/generatedApi';
import { getWeekday } from '../../lib/time';
import type { RecordInput } from '../../sync/recordWriter';

export const END_OF_DAY = '23:59';
export const DEFAULT_EST_HOURS: Record<ItemType, number> = {
  exam: 6,
  assignment: 3,
  quiz: 1.5,
  reading: 1,
  other: 1,
};

type NewItem = RecordInput<'items'>;

/** An exam or quiz on a day when its class meets takes the start time of the first meeting. */
export function getDefaultDueTime(type: ItemType, dueDate: string, meetings: Meeting[]): string {
  if (type !== 'exam' && type !== 'quiz') return END_OF_DAY;
  const startTimes = meetings
    .filter(({ weekday }) => weekday === getWeekday(dueDate))
    .map(({ start }) => start);
  return startTimes.sort()[0] ?? END_OF_DAY;
}

export function createItem(
  fields: Pick<NewItem, 'id' | 'classId' | 'title' | 'type' | 'dueAt'> & Partial<NewItem>,
): NewItem {
  return {
    weightPct: null,
    estHours: DEFAULT_EST_HOURS[fields.type],
    status: 'todo',
    reminderOffsetsMin: null,
    source: 'manual',
    sourceTitle: null,
    calendarUid: null,
    scoreEarned: null,
    scorePossible: null,
    materialIds: null,
    ...fields,
  };
}

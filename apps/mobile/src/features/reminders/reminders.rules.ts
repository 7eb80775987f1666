import type { ItemType, Limits } from '../../api/generatedApi';
import type { ClassRecord, Item, Preferences } from '../../db/records';
import { createDateFormat } from '../../i18n/dateFormat';
import { getLocalDate, getLocalDateTime, MINUTE_MS } from '../../lib/time';
import type { Reminder, ScheduledReminder } from '../../services/notifications';
import { getClassLabel } from '../classes/classes.rules';
import { formatReminderBody } from './formatReminderBody';

/** iOS keeps 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

type ReminderPreferences = Pick<Preferences, 'reminderOffsetsMin' | 'examReminderOffsetsMin'>;

export interface ReminderItem extends Pick<
  Item,
  'id' | 'title' | 'type' | 'dueAt' | 'reminderOffsetsMin'
> {
  classRecord: Pick<ClassRecord, 'name' | 'code'>;
}

interface ReminderSettings {
  now: string;
  timeZone: string;
  uses24HourClock: boolean;
  limits: Limits;
  preferences: ReminderPreferences;
}

export function getDefaultOffsets(
  type: ItemType,
  limits: Limits,
  preferences: ReminderPreferences,
): number[] {
  const field = type === 'exam' ? 'examReminderOffsetsMin' : 'reminderOffsetsMin';
  return (limits.hasCustomReminders ? preferences[field] : null) ?? limits[field];
}

/** After a lapse, custom offsets stay stored and are ignored. */
function getOffsets(item: ReminderItem, { limits, preferences }: ReminderSettings): number[] {
  const customOffsets = limits.hasCustomReminders ? item.reminderOffsetsMin : null;
  return customOffsets ?? getDefaultOffsets(item.type, limits, preferences);
}

/** Returns the soonest reminders of `openItems` that are still in the future. */
export function listExpectedReminders(
  openItems: ReminderItem[],
  settings: ReminderSettings,
): Reminder[] {
  const { now, timeZone, uses24HourClock } = settings;
  const { formatTime } = createDateFormat(getLocalDate(now, timeZone), timeZone, uses24HourClock);
  const nowMs = Date.parse(now);
  return openItems
    .flatMap((item) => {
      const { dueAt } = item;
      if (dueAt === null) return [];
      return getOffsets(item, settings).map((offsetMin) => ({
        item,
        dueAt,
        fireTimeMs: Date.parse(dueAt) - offsetMin * MINUTE_MS,
      }));
    })
    .filter(({ fireTimeMs }) => fireTimeMs > nowMs)
    .sort((first, second) => first.fireTimeMs - second.fireTimeMs)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ item, dueAt, fireTimeMs }) => ({
      // The id holds the time, because iOS does not report a scheduled notification's date.
      id: `${item.id}.${fireTimeMs}`,
      itemId: item.id,
      fireAt: new Date(fireTimeMs).toISOString(),
      title: item.title,
      body: formatReminderBody(
        getClassLabel(item.classRecord),
        item.type,
        getLocalDateTime(dueAt, timeZone),
        formatTime,
      ),
    }));
}

export function diffReminders(
  expected: Reminder[],
  scheduled: ScheduledReminder[],
): { obsoleteIds: string[]; changedReminders: Reminder[] } {
  const expectedIds = new Set(expected.map(({ id }) => id));
  const scheduledById = new Map(scheduled.map((reminder) => [reminder.id, reminder]));
  return {
    obsoleteIds: [...scheduledById.keys()].filter((id) => !expectedIds.has(id)),
    changedReminders: expected.filter(({ id, title, body }) => {
      const current = scheduledById.get(id);
      return current?.title !== title || current.body !== body;
    }),
  };
}

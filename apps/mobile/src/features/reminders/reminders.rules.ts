import type { ItemType, Limits } from '../../api/generatedApi';
import type { ClassRecord, Item, Preferences } from '../../db/records';
import { createDateFormat, formatDate } from '../../i18n/dateFormat';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { getLocalDateTime, MINUTE_MS } from '../../lib/time';
import type { Reminder, ScheduledReminder } from '../../services/notifications';
import { getClassLabel } from '../classes/classes.rules';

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

/** Names the date, because "tomorrow" is wrong for a student who reads an 11:59 PM reminder in the morning. */
function formatBody(item: ReminderItem, dueAt: string, settings: ReminderSettings): string {
  const { date, time } = getLocalDateTime(dueAt, settings.timeZone);
  const { formatTime } = createDateFormat(date, settings.timeZone, settings.uses24HourClock);
  const wording = item.type === 'exam' ? 'exam' : 'due';
  return joinDetails(
    getClassLabel(item.classRecord),
    i18n.t(`reminders.notification.${wording}`, {
      day: formatDate(date, 'EEE, MMM d'),
      time: formatTime(time),
    }),
  );
}

/** Returns the soonest reminders of `openItems` that are still in the future. */
export function listExpectedReminders(
  openItems: ReminderItem[],
  settings: ReminderSettings,
): Reminder[] {
  const nowMs = Date.parse(settings.now);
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
      body: formatBody(item, dueAt, settings),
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

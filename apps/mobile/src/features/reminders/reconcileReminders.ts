import { Mutex } from 'async-mutex';
import { and, eq, gt } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { classes, items } from '../../db/schema/planner';
import { i18n } from '../../i18n/i18n';
import type { Reminder, TimedNotification } from '../../services/notifications';
import { getAccount } from '../../store/account';
import type { Session } from '../../store/session';
import { IS_OPEN } from '../items/items.endpoints';
import { readPreferences } from '../settings/preferences';
import { getEndTimeMs } from '../studyPlan/focus/focusTimer.rules';
import { readFocusTimer } from '../studyPlan/studyPlan.endpoints';
import { diffReminders, listExpectedReminders, type ReminderItem } from './reminders.rules';

/** iOS rejects a time that passes while the reminder is being scheduled. */
const MIN_LEAD_TIME_MS = 2000;

/** Makes a sign-out wait for a running reconciliation, which could otherwise schedule after it. */
const schedulerMutex = new Mutex();

/** After a force stop, Android lists reminders whose alarms it has dropped, so a session's first run schedules all. */
const reconciledSessions = new WeakSet<Session>();

async function hasPermission({ services }: Session): Promise<boolean> {
  return (await services.notifications.getPermission()) === 'granted';
}

function canSchedule({ services }: Session, fireTimeMs: number): boolean {
  return fireTimeMs - services.getCurrentTime().getTime() >= MIN_LEAD_TIME_MS;
}

function listUpcomingItems(executor: QueryExecutor, now: string): Promise<ReminderItem[]> {
  return executor
    .select({
      id: items.id,
      title: items.title,
      type: items.type,
      dueAt: items.dueAt,
      reminderOffsetsMin: items.reminderOffsetsMin,
      classRecord: { name: classes.name, code: classes.code },
    })
    .from(items)
    .innerJoin(classes, eq(classes.id, items.classId))
    .where(and(IS_OPEN, gt(items.dueAt, now)));
}

async function loadExpectedReminders(session: Session): Promise<Reminder[]> {
  const { database, services } = session;
  if (!(await hasPermission(session))) return [];
  const { limits, timeZone } = getAccount(session);
  const { uses24HourClock } = services.getDeviceLocale();
  const now = services.getCurrentTime().toISOString();
  const preferences = await database.read(readPreferences);
  const openItems = await database.read((executor) => listUpcomingItems(executor, now));
  return listExpectedReminders(openItems, { now, timeZone, uses24HourClock, limits, preferences });
}

/** Makes the system's scheduled reminders equal to the expected ones. The system's list is the only record of them. */
export function reconcileReminders(session: Session): Promise<void> {
  const { notifications } = session.services;
  return schedulerMutex.runExclusive(async () => {
    if (session.hasEnded) return;
    const expected = await loadExpectedReminders(session);
    const scheduled = await notifications.listScheduledReminders();
    const { obsoleteIds, changedReminders } = diffReminders(expected, scheduled);
    for (const id of obsoleteIds) await notifications.cancelReminder(id);
    for (const reminder of reconciledSessions.has(session) ? changedReminders : expected) {
      if (canSchedule(session, Date.parse(reminder.fireAt)))
        await notifications.scheduleReminder(reminder);
    }
    reconciledSessions.add(session);
  });
}

async function loadFocusNotification(session: Session): Promise<TimedNotification | null> {
  if (!getAccount(session).limits.hasStudyPlan) return null;
  const timer = await session.database.read(readFocusTimer);
  if (!timer || !(await hasPermission(session))) return null;
  const endTimeMs = getEndTimeMs(timer);
  if (endTimeMs === null || !canSchedule(session, endTimeMs)) return null;
  return {
    fireAt: new Date(endTimeMs).toISOString(),
    title: i18n.t('studyPlan.focus.notification.title'),
    body: i18n.t('studyPlan.focus.notification.body', { title: timer.block.title }),
  };
}

/** Schedules the notification for the end of a running focus timer, and otherwise cancels it. */
export function reconcileFocusNotification(session: Session): Promise<void> {
  return schedulerMutex.runExclusive(async () => {
    if (session.hasEnded) return;
    await session.services.notifications.setFocusNotification(await loadFocusNotification(session));
  });
}

export function cancelAllReminders({ services }: Session): Promise<void> {
  return schedulerMutex.runExclusive(() => services.notifications.clearNotifications());
}

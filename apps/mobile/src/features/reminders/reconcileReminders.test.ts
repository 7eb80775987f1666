import { startDevice } from '../../../test/device';
import { buildItem, buildSemester } from '../../../test/records';
import { classes } from '../../db/schema/planner';
import { reconcileReminders } from './reconcileReminders';

/** Starts a device with one item and with notifications allowed. */
async function startReminders() {
  const semester = buildSemester();
  const item = buildItem({ classId: semester.classes[0].id });
  const device = await startDevice({ records: { ...semester, items: [item] } });
  const { notifications } = device.services;
  notifications.state.update({ permission: 'granted' });

  async function listAfterReconciling() {
    await reconcileReminders(device.session);
    return notifications.state.get().scheduled;
  }
  return { ...device, item, notifications, listAfterReconciling };
}

test.each([
  [{ dueAt: '2027-02-20T15:00:00.000Z' }, [{ fireAt: '2027-02-19T15:00:00.000Z' }]],
  [{ title: 'Final essay' }, [{ title: 'Final essay' }]],
  [{ status: 'done' }, []],
  [{ dueAt: null }, []],
])('follows the edit %j', async (changes, expectedReminders) => {
  const { session, item, listAfterReconciling } = await startReminders();
  await reconcileReminders(session);

  await session.writeRecords((writer) => writer.updateRecord('items', item.id, changes));

  expect(await listAfterReconciling()).toMatchObject(expectedReminders);
});

test("cancels a deleted item's reminder", async () => {
  const { session, item, listAfterReconciling } = await startReminders();
  await reconcileReminders(session);

  await session.writeRecords((writer) => writer.deleteRecords('items', [item.id]));

  expect(await listAfterReconciling()).toEqual([]);
});

test("cancels an inactive class's reminders", async () => {
  const { session, listAfterReconciling } = await startReminders();
  await reconcileReminders(session);

  await session.database.write((executor) => executor.update(classes).set({ isActive: false }));

  expect(await listAfterReconciling()).toEqual([]);
});

test('schedules nothing without the permission', async () => {
  const { notifications, listAfterReconciling } = await startReminders();

  notifications.state.update({ permission: 'blocked' });

  expect(await listAfterReconciling()).toEqual([]);
});

test('does not schedule an unchanged reminder again', async () => {
  const { session, notifications } = await startReminders();
  const scheduleReminder = jest.spyOn(notifications, 'scheduleReminder');

  await reconcileReminders(session);
  await reconcileReminders(session);

  expect(scheduleReminder).toHaveBeenCalledTimes(1);
});

test('a new session schedules the reminders that the system already lists', async () => {
  const { session, notifications } = await startReminders();
  const scheduleReminder = jest.spyOn(notifications, 'scheduleReminder');

  await reconcileReminders(session);
  await reconcileReminders({ ...session });

  expect(scheduleReminder).toHaveBeenCalledTimes(2);
});

test('no reminder is left or scheduled after signing out', async () => {
  const { session, sessionManager, listAfterReconciling } = await startReminders();
  await reconcileReminders(session);

  await sessionManager.signOut();

  expect(await listAfterReconciling()).toEqual([]);
});

test('signing out cancels a reminder that is being scheduled', async () => {
  const { session, sessionManager, notifications } = await startReminders();
  const { scheduleReminder } = notifications;
  let signOut: Promise<void>;
  notifications.scheduleReminder = async (reminder) => {
    signOut = sessionManager.signOut();
    await new Promise((resolve) => setTimeout(resolve));
    await scheduleReminder(reminder);
  };

  await reconcileReminders(session);

  await expect(signOut).resolves.toBeUndefined();
  expect(notifications.state.get().scheduled).toEqual([]);
});

import { buildAccount } from '../../../test/accounts';
import { startDevice } from '../../../test/device';
import { buildItem, buildSemester } from '../../../test/records';
import { disableCalendarSync, enableCalendarSync, exportCalendars } from './calendarExport';
import { calendarSyncStatusValue } from './calendarSync.endpoints';

const semester = buildSemester();
const essay = buildItem({ classId: semester.classes[0].id });
const personalCalendar = { id: 'personal', title: 'Spring 2027' };
const personalEvent = {
  id: 'party',
  calendarId: 'personal',
  title: 'Party',
  notes: '',
  start: essay.dueAt,
  end: essay.dueAt,
};

async function startSyncedDevice(calendarState = {}) {
  const device = await startDevice({
    account: buildAccount('premium', { tierExpiresAt: '2027-03-01T00:00:00.000Z' }),
    records: { ...semester, items: [essay] },
  });
  const { state } = device.services.deviceCalendar;
  state.update(calendarState);
  await enableCalendarSync(device.session);
  const readStatus = () => device.session.database.read(calendarSyncStatusValue.read);
  return { ...device, state, readStatus };
}

test('follows an edit from another device', async () => {
  const { session, server, state } = await startSyncedDevice();
  const [{ id }] = state.get().events;
  const dueAt = '2027-02-20T15:00:00.000Z';
  await server.pushChanges({ items: [{ ...essay, dueAt, updatedAt: '2027-02-09T16:00:00.000Z' }] });
  await session.syncNow();

  await exportCalendars(session);

  expect(state.get().events).toMatchObject([{ id, start: dueAt }]);
});

test('writes nothing while the calendar is current', async () => {
  const { session, state } = await startSyncedDevice();
  const previousState = state.get();

  await exportCalendars(session);

  expect(state.get()).toBe(previousState);
});

test.each([
  ['an event', { events: [] }],
  ['a calendar', { events: [], calendars: [] }],
])('recreates %s that was deleted by hand', async (_title, changes) => {
  const { session, state } = await startSyncedDevice();
  state.update(changes);

  await exportCalendars(session);

  expect(state.get()).toMatchObject({
    calendars: [{ title: 'Spring 2027' }],
    events: [{ title: 'Essay · BIOL 110' }],
  });
});

test('removes a duplicate event', async () => {
  const { session, state } = await startSyncedDevice();
  const [event] = state.get().events;
  state.update({ events: [event, { ...event, id: 'duplicate' }] });

  await exportCalendars(session);

  expect(state.get().events).toEqual([event]);
});

test('reuses its calendar and events after a reinstall', async () => {
  const { calendars, events } = (await startSyncedDevice()).state.get();

  const { state } = await startSyncedDevice({ calendars, events });

  expect(state.get()).toMatchObject({ calendars, events });
});

test('renames the calendar with its term', async () => {
  const { session, state } = await startSyncedDevice();
  const [{ id }] = state.get().calendars;
  await session.writeRecords((writer) =>
    writer.updateRecord('terms', semester.terms[0].id, { name: 'Lent' }),
  );

  await exportCalendars(session);

  expect(state.get().calendars).toEqual([{ id, title: 'Lent' }]);
});

test('turning sync on and off leaves another calendar of the same name unchanged', async () => {
  const personalState = { calendars: [personalCalendar], events: [personalEvent] };
  const { session, state } = await startSyncedDevice(personalState);

  await disableCalendarSync(session);

  expect(state.get()).toMatchObject(personalState);
});

test('does not use another calendar that received the id of its deleted one', async () => {
  const { session, state } = await startSyncedDevice();
  const [{ id }] = state.get().calendars;
  state.update({ calendars: [{ id, title: 'Work' }], events: [] });

  await exportCalendars(session);

  expect(state.get().calendars).toMatchObject([{ id, title: 'Work' }, { title: 'Spring 2027' }]);
});

test('keeps an event that the student added to its calendar', async () => {
  const { session, state } = await startSyncedDevice();
  const addedEvent = { ...personalEvent, calendarId: state.get().calendars[0].id };
  state.update({ events: [...state.get().events, addedEvent] });

  await exportCalendars(session);

  expect(state.get().events).toContainEqual(addedEvent);
});

test('a denied permission turns sync off', async () => {
  const { readStatus } = await startSyncedDevice({ dialogResult: 'blocked' });

  expect(await readStatus()).toBe('denied');
});

test('a revoked permission turns sync off', async () => {
  const { session, state, readStatus } = await startSyncedDevice();
  state.update({ permission: 'blocked' });

  await exportCalendars(session);

  expect(await readStatus()).toBe('denied');
});

test('reports a calendar that refuses changes', async () => {
  const { readStatus } = await startSyncedDevice({ isReadOnly: true });

  expect(await readStatus()).toBe('failed');
});

test('stops after a lapse', async () => {
  const { session, services, state } = await startSyncedDevice();
  services.system.state.update({ clockOffsetMs: Date.parse('2027-03-02') - Date.now() });
  await session.writeRecords((writer) => writer.deleteRecords('items', [essay.id]));

  await exportCalendars(session);

  expect(state.get().events).toHaveLength(1);
});

test('signing out removes the exported calendar', async () => {
  const { sessionManager, state } = await startSyncedDevice();

  await sessionManager.signOut();

  expect(state.get()).toMatchObject({ calendars: [], events: [] });
});

import { createCalendar, getCalendars, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';
import { expoDeviceCalendar } from './deviceCalendar.expo';

jest.mock('expo-calendar', () => ({
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  createCalendar: jest.fn(async ({ title }) => ({ id: 'new', title })),
  getCalendars: jest.fn(),
  getSourcesSync: () => [{ id: 'local-source', type: 'local' }],
  requestCalendarPermissions: jest.fn(),
}));

const DUE_AT = '2027-02-13T04:59:00.000Z';
const details = { title: 'Essay', notes: 'Link', start: DUE_AT, end: DUE_AT };
const nativeDetails = {
  title: 'Essay',
  notes: 'Link',
  startDate: new Date(DUE_AT),
  endDate: new Date(DUE_AT),
};

async function getCalendarHandle(fields: object) {
  getCalendars.mockResolvedValue([
    { id: '1', title: 'Spring', allowsModifications: true, ...fields },
  ]);
  return (await expoDeviceCalendar.listCalendars())[0];
}

test('reports a permission that the system will not ask for again as blocked', async () => {
  requestCalendarPermissions.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await expoDeviceCalendar.requestPermission()).toBe('blocked');
});

test('creates a calendar in a source that accepts one', async () => {
  getCalendars.mockResolvedValue([
    { source: { id: 'google-source', name: 'Gmail' } },
    { source: { id: 'icloud-source', name: 'iCloud' } },
  ]);

  await expoDeviceCalendar.createCalendar('Spring');

  expect(createCalendar.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { title: 'Spring', entityType: 'event', sourceId: 'icloud-source' },
      android: { title: 'Spring', accessLevel: 'owner', source: { isLocalAccount: true } },
    }),
  );
});

test('omits a read-only calendar', async () => {
  expect(await getCalendarHandle({ allowsModifications: false })).toBeUndefined();
});

test('reports that a hidden calendar cannot list its events', async () => {
  expect(await getCalendarHandle({ isVisible: false })).toMatchObject({ canListEvents: false });
});

test('creates an event and returns its id', async () => {
  const createEvent = jest.fn(async () => ({ id: 'event' }));
  const calendar = await getCalendarHandle({ createEvent });

  expect(await calendar.createEvent(details)).toBe('event');
  expect(createEvent).toHaveBeenCalledWith(nativeDetails);
});

test('updates a listed event through its native object', async () => {
  const nativeEvent = {
    id: 'event',
    notes: null,
    startDate: DUE_AT,
    endDate: DUE_AT,
    update: jest.fn(),
  };
  const calendar = await getCalendarHandle({ listEvents: async () => [nativeEvent] });
  const [event] = await calendar.listEvents(DUE_AT, DUE_AT);

  await event.updateEvent(details);

  expect(nativeEvent.update).toHaveBeenCalledWith(nativeDetails);
});

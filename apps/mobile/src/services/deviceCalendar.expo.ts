import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../theme/tokens';
import type { CalendarHandle, DeviceCalendar, EventDetails, EventHandle } from './deviceCalendar';
import { getPermissionStatus } from './permission';

const ANDROID_ACCOUNT_NAME = 'Syllacat';

function convertDetails({
  title,
  notes,
  start,
  end,
}: EventDetails): Pick<ExpoCalendarEvent, 'title' | 'notes' | 'startDate' | 'endDate'> {
  return { title, notes, startDate: new Date(start), endDate: new Date(end) };
}

function createEventHandle(event: ExpoCalendarEvent): EventHandle {
  return {
    id: event.id,
    title: event.title,
    notes: event.notes ?? '',
    start: new Date(event.startDate).toISOString(),
    end: new Date(event.endDate).toISOString(),
    updateEvent: (details) => event.update(convertDetails(details)),
    deleteEvent: () => event.delete(),
  };
}

function createCalendarHandle(calendar: ExpoCalendar): CalendarHandle {
  return {
    id: calendar.id,
    title: calendar.title,
    canListEvents: calendar.isVisible !== false,
    listEvents: async (start, end) =>
      (await calendar.listEvents(new Date(start), new Date(end))).map(createEventHandle),
    createEvent: async (details) => (await calendar.createEvent(convertDetails(details))).id,
    renameCalendar: (title) => calendar.update({ title, color: calendar.color }),
    deleteCalendar: () => calendar.delete(),
  };
}

/** A Google or Exchange source refuses new calendars, and iOS hides local ones while iCloud is on. */
async function findIosSourceId(): Promise<string | undefined> {
  const sources = (await getCalendars(EntityTypes.EVENT)).map(({ source }) => source);
  const source =
    sources.find(({ name }) => name === 'iCloud') ??
    getSourcesSync().find(({ type }) => type === String(SourceType.LOCAL));
  return source?.id;
}

async function getPlatformDetails(title: string): Promise<Parameters<typeof createCalendar>[0]> {
  if (Platform.OS === 'ios')
    return { entityType: EntityTypes.EVENT, sourceId: await findIosSourceId() };
  return {
    name: title,
    source: { name: ANDROID_ACCOUNT_NAME, type: SourceType.LOCAL, isLocalAccount: true },
    ownerAccount: ANDROID_ACCOUNT_NAME,
    accessLevel: CalendarAccessLevel.OWNER,
  };
}

export const expoDeviceCalendar: DeviceCalendar = {
  getPermission: () => getCalendarPermissions().then(getPermissionStatus),
  requestPermission: () => requestCalendarPermissions().then(getPermissionStatus),
  // Without an entity type, iOS also demands access to reminders.
  listCalendars: async () =>
    (await getCalendars(EntityTypes.EVENT))
      .filter(({ allowsModifications }) => allowsModifications)
      .map(createCalendarHandle),
  async createCalendar(title) {
    const details = { ...(await getPlatformDetails(title)), title, color: LIGHT_COLORS.primary };
    return createCalendarHandle(await createCalendar(details));
  },
};

import type {
  CalendarHandle,
  DeviceCalendar,
  EventDetails,
  EventHandle,
} from '../src/services/deviceCalendar';
import { createFakeState, type FakeState, type FakeStorage } from './fakeState';
import {
  createFakePermission,
  INITIAL_PERMISSION_STATE,
  type FakePermissionState,
} from './permission.fake';

type FakeCalendar = Pick<CalendarHandle, 'id' | 'title'>;
type FakeEvent = EventDetails & { id: string; calendarId: string };

interface FakeCalendarState extends FakePermissionState {
  calendars: FakeCalendar[];
  events: FakeEvent[];
  /** Makes every change fail. */
  isReadOnly: boolean;
}

export interface FakeDeviceCalendar extends DeviceCalendar {
  state: FakeState<FakeCalendarState>;
}

export function createFakeDeviceCalendar(storage: FakeStorage): FakeDeviceCalendar {
  const state = createFakeState<FakeCalendarState>(storage, 'deviceCalendar', {
    ...INITIAL_PERMISSION_STATE,
    calendars: [],
    events: [],
    isReadOnly: false,
  });

  function applyChanges(changes: Partial<FakeCalendarState>): Promise<void> {
    if (state.get().isReadOnly) return Promise.reject(new Error('isReadOnly is true'));
    state.update(changes);
    return Promise.resolve();
  }

  function createEventHandle(event: FakeEvent): EventHandle {
    const listOthers = (): FakeEvent[] => state.get().events.filter(({ id }) => id !== event.id);
    return {
      ...event,
      updateEvent: (details) =>
        applyChanges({ events: [...listOthers(), { ...event, ...details }] }),
      deleteEvent: () => applyChanges({ events: listOthers() }),
    };
  }

  function createCalendarHandle({ id: calendarId, title }: FakeCalendar): CalendarHandle {
    const listOthers = (): FakeCalendar[] =>
      state.get().calendars.filter(({ id }) => id !== calendarId);
    return {
      id: calendarId,
      title,
      canListEvents: true,
      listEvents(start, end) {
        const events = state.get().events.filter((event) => event.calendarId === calendarId);
        return Promise.resolve(
          events.filter((event) => event.end >= start && event.start <= end).map(createEventHandle),
        );
      },
      async createEvent(details) {
        const id = crypto.randomUUID();
        await applyChanges({ events: [...state.get().events, { ...details, id, calendarId }] });
        return id;
      },
      renameCalendar: (newTitle) =>
        applyChanges({ calendars: [...listOthers(), { id: calendarId, title: newTitle }] }),
      deleteCalendar: () =>
        applyChanges({
          calendars: listOthers(),
          events: state.get().events.filter((event) => event.calendarId !== calendarId),
        }),
    };
  }

  return {
    state,
    ...createFakePermission(state),
    listCalendars: () => Promise.resolve(state.get().calendars.map(createCalendarHandle)),
    async createCalendar(title) {
      const calendar = { id: crypto.randomUUID(), title };
      await applyChanges({ calendars: [...state.get().calendars, calendar] });
      return createCalendarHandle(calendar);
    },
  };
}

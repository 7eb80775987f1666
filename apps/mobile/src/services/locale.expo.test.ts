import { getCalendars } from 'expo-localization';
import { getDeviceLocale } from './locale.expo';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test("converts the system's calendar, with Monday as weekday 1", () => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 }]);

  expect(getDeviceLocale()).toEqual({
    timeZone: 'Europe/Berlin',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test('has a default for each value that the system omits', () => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone: null, uses24hourClock: null, firstWeekday: null }]);

  expect(getDeviceLocale()).toEqual({ timeZone: 'UTC', uses24HourClock: false, firstWeekday: 0 });
});

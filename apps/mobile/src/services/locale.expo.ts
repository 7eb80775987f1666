import { getCalendars } from 'expo-localization';
import type { DeviceLocale } from './services';

export function getDeviceLocale(): DeviceLocale {
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    timeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? false,
    // expo-localization numbers the weekdays from Sunday as 1.
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}

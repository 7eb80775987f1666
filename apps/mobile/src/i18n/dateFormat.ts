import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { addDays, countDaysBetween, getLocalDateTime, HOUR_MINUTES } from '../lib/time';
import { i18n } from './i18n';

const REFERENCE_SUNDAY = '2023-01-01';

export interface DateFormat {
  /** "Today", "Tomorrow", "Yesterday" or "Fri, Oct 16", with the year if it is not the current one. */
  formatDay: (date: string) => string;
  /** "11:59 PM" or "23:59". */
  formatTime: (time: string) => string;
  /** "3:00 – 3:50 PM". */
  formatTimeRange: (startTime: string, endTime: string) => string;
  /** "Today, 11:59 PM". */
  formatInstant: (instant: string) => string;
}

/** Formats a local date with a date-fns pattern. */
export function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function formatWeekday(weekday: number, pattern: 'EEEEE' | 'EEE' | 'EEEE' = 'EEE'): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), pattern);
}

/** "45 min", "2 h" or "4 h 5 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / HOUR_MINUTES);
  const minutes = Math.round(totalMinutes) % HOUR_MINUTES;
  if (hours === 0) return i18n.t('common.minutes', { minutes });
  return minutes === 0
    ? i18n.t('common.hours', { hours })
    : i18n.t('common.hoursAndMinutes', { hours, minutes });
}

export function createDateFormat(
  today: string,
  timeZone: string,
  uses24HourClock: boolean,
): DateFormat {
  function formatDay(date: string): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return i18n.t('common.today');
    if (dayCount === 1) return i18n.t('common.tomorrow');
    if (dayCount === -1) return i18n.t('common.yesterday');
    return formatDate(
      date,
      date.slice(0, 4) === today.slice(0, 4) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy',
    );
  }

  function formatTime(time: string): string {
    return uses24HourClock ? time : format(parseISO(`${REFERENCE_SUNDAY}T${time}`), 'h:mm a');
  }

  return {
    formatDay,
    formatTime,
    formatTimeRange(startTime, endTime) {
      const [startDigits, startPeriod] = formatTime(startTime).split(' ');
      const end = formatTime(endTime);
      return `${startPeriod && end.endsWith(startPeriod) ? startDigits : formatTime(startTime)} – ${end}`;
    },
    formatInstant(instant) {
      const { date, time } = getLocalDateTime(instant, timeZone);
      return `${formatDay(date)}, ${formatTime(time)}`;
    },
  };
}

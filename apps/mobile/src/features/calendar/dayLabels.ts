import { formatDate } from '../../i18n/dateFormat';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { countDaysBetween } from '../../lib/time';
import type { Clock } from '../../store/ClockContext';
import type { CalendarEntry } from './calendar.rules';

/** What a screen reader announces for a day's button: "Friday, October 16 · 2 due · Selected". */
export function describeDay(date: string, entries: CalendarEntry[], isSelected: boolean): string {
  const itemCount = entries.filter(({ kind }) => kind === 'item').length;
  return joinDetails(
    formatDate(date, 'EEEE, MMMM d'),
    itemCount > 0 && i18n.t('calendar.dueCount', { itemCount }),
    isSelected && i18n.t('calendar.selected'),
  );
}

/** "Today, Oct 13" or "Fri, Oct 16". */
export function formatDayHeading(date: string, { today, formatDay }: Clock): string {
  const hasRelativeName = Math.abs(countDaysBetween(today, date)) <= 1;
  return hasRelativeName ? `${formatDay(date)}, ${formatDate(date, 'MMM d')}` : formatDay(date);
}

/** "4 PM" or "16:00". */
export function formatHourLabel(time: string, { formatTime }: Clock): string {
  return formatTime(time).replace(':00 ', ' ');
}

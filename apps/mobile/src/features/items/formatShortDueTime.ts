import { formatDate } from '../../i18n/dateFormat';
import { countDaysBetween, WEEK_DAYS, type LocalDateTime } from '../../lib/time';
import type { Clock } from '../../store/ClockContext';
import { END_OF_DAY } from './itemDefaults';

/** "Today, 11:59 PM", "Fri, 10:00 AM" within a week, and otherwise the date, without the default time. */
export function formatShortDueTime(
  { date, time }: LocalDateTime,
  { today, formatDay, formatTime }: Pick<Clock, 'today' | 'formatDay' | 'formatTime'>,
): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount > 1 && dayCount < WEEK_DAYS)
    return `${formatDate(date, 'EEE')}, ${formatTime(time)}`;
  if (Math.abs(dayCount) > 1 && time === END_OF_DAY) return formatDay(date);
  return `${formatDay(date)}, ${formatTime(time)}`;
}

import { i18n } from '../../i18n/i18n';
import { getLocalDateTime, HOUR_MINUTES } from '../../lib/time';
import type { Clock } from '../../store/ClockContext';

const QUARTER_SIGNS = ['', '¼', '½', '¾'];

/** "5:30 – 7:00 PM". */
export function formatInterval(
  { start, end }: { start: string; end: string },
  { timeZone, formatTimeRange }: Clock,
): string {
  return formatTimeRange(
    getLocalDateTime(start, timeZone).time,
    getLocalDateTime(end, timeZone).time,
  );
}

/** "45 min", or to the nearest quarter of an hour, "2¼ h". */
export function formatShortDuration(minutes: number): string {
  if (minutes < HOUR_MINUTES) return i18n.t('common.minutes', { minutes: Math.round(minutes) });
  const quarterCount = Math.round((minutes / HOUR_MINUTES) * QUARTER_SIGNS.length);
  const wholeHours = Math.floor(quarterCount / QUARTER_SIGNS.length);
  return i18n.t('common.hours', {
    hours: `${wholeHours}${QUARTER_SIGNS[quarterCount % QUARTER_SIGNS.length]}`,
  });
}

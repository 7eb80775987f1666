import { i18n } from '../../i18n/i18n';
import { DAY_MINUTES, HOUR_MINUTES, WEEK_DAYS } from '../../lib/time';

const UNITS = [
  { name: 'weeks', minutes: WEEK_DAYS * DAY_MINUTES },
  { name: 'days', minutes: DAY_MINUTES },
  { name: 'hours', minutes: HOUR_MINUTES },
] as const;

/** "30 minutes", "2 hours" or "1 week". */
export function formatOffset(offsetMin: number): string {
  const unit = UNITS.find(({ minutes }) => offsetMin > 0 && offsetMin % minutes === 0);
  return unit
    ? i18n.t(`reminders.${unit.name}`, { count: offsetMin / unit.minutes })
    : i18n.t('reminders.minutes', { count: offsetMin });
}

/** "3 days, 1 day and 2 hours before". */
export function formatOffsets(offsetsMin: number[]): string {
  const durations = [...offsetsMin].sort((first, second) => second - first).map(formatOffset);
  const last = durations.pop();
  if (last === undefined) return i18n.t('reminders.none');
  return durations.length === 0
    ? i18n.t('reminders.oneOffset', { last })
    : i18n.t('reminders.severalOffsets', { others: durations.join(', '), last });
}

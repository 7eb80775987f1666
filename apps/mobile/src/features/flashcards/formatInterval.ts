import { i18n } from '../../i18n/i18n';

const MAX_DISPLAYED_DAYS = 99;
const MONTH_DAYS = 30;
const YEAR_DAYS = 365;

/** "5 days", "4 mo" or "1.5 yr". */
export function formatInterval(days: number): string {
  if (days <= MAX_DISPLAYED_DAYS) return i18n.t('flashcards.interval.days', { count: days });
  return days < YEAR_DAYS
    ? i18n.t('flashcards.interval.months', { count: Math.round(days / MONTH_DAYS) })
    : i18n.t('flashcards.interval.years', { count: Number((days / YEAR_DAYS).toFixed(1)) });
}

import type { Term } from '../../db/records';
import { formatDate } from '../../i18n/dateFormat';

export function formatTermDates({ startDate, endDate }: Term): string {
  return `${formatDate(startDate, 'MMM d')} – ${formatDate(endDate, 'MMM d, yyyy')}`;
}

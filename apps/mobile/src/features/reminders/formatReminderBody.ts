import type { ItemType } from '../../api/generatedApi';
import { formatDate } from '../../i18n/dateFormat';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import type { LocalDateTime } from '../../lib/time';

/** Names the date, because "tomorrow" is wrong for a student who reads an 11:59 PM reminder in the morning. */
export function formatReminderBody(
  classLabel: string,
  type: ItemType,
  due: LocalDateTime,
  formatTime: (time: string) => string,
): string {
  return joinDetails(
    classLabel,
    i18n.t(type === 'exam' ? 'reminders.notification.exam' : 'reminders.notification.due', {
      day: formatDate(due.date, 'EEE, MMM d'),
      time: formatTime(due.time),
    }),
  );
}

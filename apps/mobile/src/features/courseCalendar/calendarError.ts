import type { CalendarErrorCode } from '../../db/schema/courseCalendars';
import { i18n } from '../../i18n/i18n';

/** Its message never contains the link, which is a secret. */
export class CalendarError extends Error {
  constructor(
    readonly code: CalendarErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** True if checking the same link again would fail in the same way. */
export function isLastingFailure(error: unknown): error is CalendarError {
  return error instanceof CalendarError && error.code !== 'unreachable';
}

export function getCalendarErrorMessage(error: unknown): string {
  return error instanceof CalendarError
    ? i18n.t(`courseCalendar.errors.${error.code}`)
    : i18n.t('common.saveFailed');
}

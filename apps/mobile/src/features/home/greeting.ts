import { i18n } from '../../i18n/i18n';

function getDayPeriod(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '17:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** "Good morning", or "Morning, Ada" with a display name, which has to fit on the same line. */
export function formatGreeting(time: string, displayName: string | null): string {
  const period = getDayPeriod(time);
  const firstName = displayName?.trim().split(/\s+/)[0];
  return firstName
    ? i18n.t(`home.personalGreetings.${period}`, { firstName })
    : i18n.t(`home.greetings.${period}`);
}

/** Without "am" or "pm", an earlier hour is in the afternoon. */
const FIRST_MORNING_HOUR = 8;
/** Students read "due Friday at midnight" as the end of Friday. */
const END_OF_DAY = '23:59';

const MERIDIEM = String.raw` ?(?:[ap]\.? ?m\b|noon|midnight)`;
const CLOCK = String.raw`\d\d?(?:[:.h][0-5]\d)?`;
const DOTTED_TIME = String.raw`(?<=\b(?:at|by) )[12]\d\.[0-5]\d\b(?! ?%)`;
const TIME = String.raw`(?:${CLOCK}${MERIDIEM}|\d\d?[:h][0-5]\d(?:[ap]\b)?(?!\d)|${DOTTED_TIME}|noon\b|midnight\b)`;

/** 5pm; 17:00; 17h00; at 17.00; noon; 7-9 p.m.; 9:00 am until noon */
export const TIME_FORMAT = String.raw`(?:(?<start>${CLOCK}(?:${MERIDIEM})?|noon)\.? ?(?:[-–—]{1,2}|to|until) ?)?(?<end>${TIME})`;

/** A deadline at 11:55 or 11:59 is at night. */
const AFTERNOON = /p|noon|^11:5[59]$/i;
const MORNING = /a|midnight|^0/i;

interface ClockTime {
  hour: number;
  minute: number;
  meridiem: 'am' | 'pm' | null;
}

function parseClockTime(text: string): ClockTime {
  const [hour = 12, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
  if (AFTERNOON.test(text)) return { hour, minute, meridiem: 'pm' };
  return { hour, minute, meridiem: MORNING.test(text) ? 'am' : null };
}

function getHourOfDay({ hour, meridiem }: ClockTime): number {
  if (hour > 12) return hour;
  if (meridiem === null) return hour < FIRST_MORNING_HOUR ? hour + 12 : hour;
  return (hour % 12) + (meridiem === 'pm' ? 12 : 0);
}

/** In "7-9 pm" and "11-1 pm", the start is the last such hour before the end. */
function getStartHour(start: ClockTime, end: ClockTime): number {
  if (start.meridiem !== null || end.meridiem === null) return getHourOfDay(start);
  const afternoonHour = getHourOfDay({ ...start, meridiem: 'pm' });
  return afternoonHour <= getHourOfDay(end) ? afternoonHour : start.hour;
}

/** Returns the time, or the start of the range, as HH:mm. Returns null if it does not exist. */
export function parseTime({ start, end = '' }: Partial<Record<string, string>>): string | null {
  const startTime = parseClockTime(start ?? end);
  const hour = getStartHour(startTime, parseClockTime(end));
  if (hour % 24 === 0 && startTime.minute === 0) return END_OF_DAY;
  if (hour > 23) return null;
  return [hour, startTime.minute].map((part) => String(part).padStart(2, '0')).join(':');
}

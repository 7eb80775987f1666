/** Builds a VEVENT from its UID, its SUMMARY and further content lines. */
export function buildEvent(uid: string, summary: string, ...lines: string[]) {
  return ['BEGIN:VEVENT', `UID:${uid}`, `SUMMARY:${summary}`, ...lines, 'END:VEVENT'].join('\r\n');
}

export function buildCalendar(...parts: string[]) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');
}

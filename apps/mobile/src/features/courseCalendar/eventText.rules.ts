import type { ItemType } from '../../api/generatedApi';
import { MAX_TITLE_LENGTH } from '../items/itemFieldSchemas';

/** Canvas: "Essay 1 [ENGL-102-03]". */
const BRACKETED_COURSE = /\[([^[\]]+)\]$/;
/** "BIOL 110: Lab report". */
const LEADING_COURSE_CODE = /^([A-Z]{2,5}[ -]?\d{3,4}[A-Z]?) ?[:–-] ?/;
/** Moodle and Brightspace add these to the event of a deadline. */
const DUE_SUFFIX = /(?: is due| closes| should be completed| - Due| - Availability Ends)$/i;
/** They also list the moment when work opens, which is no deadline. */
const OPENING_SUFFIX = /(?: opens| - Available| - Availability Starts)$/i;

/** The first match decides. */
const TYPE_PATTERNS: [ItemType, RegExp][] = [
  ['other', /\b(?:office hours?|review session|study session|no class|holiday)\b|^lecture$/i],
  ['quiz', /\bquiz(?:zes)?\b/i],
  [
    'assignment',
    /\b(?:project|paper|essay|report|presentation|draft|response|reflection|homework|corrections|practice|review)\b/i,
  ],
  ['exam', /\b(?:exam|examination|midterm|final|test)\b/i],
  ['reading', /^read(?:ings?)?\b/i],
];

export function getEventType(title: string): ItemType {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? 'assignment';
}

/** Returns null for an event that is no deadline. `listedCourse` is a course name from another property. */
export function parseSummary(
  summary: string,
  listedCourse: string,
): { title: string; courseName: string } | null {
  const text = summary.replace(/\s+/g, ' ').trim();
  const courseMatch =
    listedCourse === '' ? (BRACKETED_COURSE.exec(text) ?? LEADING_COURSE_CODE.exec(text)) : null;
  const title = text
    .replace(courseMatch?.[0] ?? '', '')
    .trim()
    .replace(DUE_SUFFIX, '');
  if (title === '' || OPENING_SUFFIX.test(title)) return null;
  return { title: title.slice(0, MAX_TITLE_LENGTH), courseName: courseMatch?.[1] ?? listedCourse };
}

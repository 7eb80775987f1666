import { DocumentError } from '../../documents/documentError';

/** These bound the time for which a textbook or a spreadsheet can block the process. */
export const SYLLABUS_LIMITS = {
  // About 150 pages.
  characterCount: 500_000,
  itemCount: 1000,
  gradeComponentCount: 200,
  standingRuleCount: 200,
  scheduleColumnCount: 20,
};

export function assertWithinSyllabusLimit(name: keyof typeof SYLLABUS_LIMITS, value: number): void {
  const max = SYLLABUS_LIMITS[name];
  if (value > max) {
    throw new DocumentError('too_complex', `${name} ${value} exceeds the syllabus limit of ${max}`);
  }
}

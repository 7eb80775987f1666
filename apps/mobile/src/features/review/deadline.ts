import type { SyllabusItem } from '../../api/generatedApi';

/** A deadline as a syllabus or a course calendar states it. */
export interface Deadline extends Omit<SyllabusItem, 'citation'> {
  classId: string;
  /** The quoted line with its location, if there is one. */
  sourceLine: string | null;
  calendarUid: string | null;
}

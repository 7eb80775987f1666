import { ASSIGNMENT_LABEL, READING_LABEL, TOPIC_LABEL } from '../vocabulary/phrases';

/** True for "Assignments", and false for "Reading assignments". */
export function isAssignmentLabel(label: string): boolean {
  return ASSIGNMENT_LABEL.test(label) && !READING_LABEL.test(label);
}

/** True for "Topics and due dates", whose entries are not all items. */
export function isMixedLabel(label: string): boolean {
  return READING_LABEL.test(label) || TOPIC_LABEL.test(label);
}

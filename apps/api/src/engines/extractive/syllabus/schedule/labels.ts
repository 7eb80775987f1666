import {
  ASSIGNMENT_LABEL,
  DATE_LABEL,
  DUE_LABEL,
  READING_LABEL,
  TITLE_LABEL,
  TOPIC_LABEL,
  WEEK_LABEL,
  WEIGHT_LABEL,
} from '../vocabulary/phrases';

const COLUMN_LABELS = [
  ASSIGNMENT_LABEL,
  DATE_LABEL,
  DUE_LABEL,
  READING_LABEL,
  TITLE_LABEL,
  TOPIC_LABEL,
  WEEK_LABEL,
  WEIGHT_LABEL,
];

export function isColumnLabel(label: string): boolean {
  return COLUMN_LABELS.some((pattern) => pattern.test(label));
}

/** True for "Assignments", and false for "Reading assignments". */
export function isAssignmentLabel(label: string): boolean {
  return ASSIGNMENT_LABEL.test(label) && !READING_LABEL.test(label);
}

/** True for "Topics and due dates", whose entries are not all items. */
export function isMixedLabel(label: string): boolean {
  return READING_LABEL.test(label) || TOPIC_LABEL.test(label);
}

/** True for "Readings", and false for "Readings and assignments". */
export function isReadingLabel(label: string): boolean {
  return READING_LABEL.test(label) && !ASSIGNMENT_LABEL.test(label) && !TOPIC_LABEL.test(label);
}

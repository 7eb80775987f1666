import { defineDeviceValue, type DeviceValue } from '../../db/deviceValue';
import type { GradedAnswer } from '../../db/schema/examRuns';

export const SAVED_ANSWERS_PREFIX = 'quizAnswers/';

/** The answers of a study set's unfinished quiz. Empty unless the student left it halfway. */
export function defineSavedAnswers(studySetId: string): DeviceValue<GradedAnswer[]> {
  return defineDeviceValue<GradedAnswer[]>(SAVED_ANSWERS_PREFIX + studySetId, []);
}

import { defineDeviceValue, type DeviceValue } from '../../db/deviceValue';
import type { GradedAnswer } from '../../db/schema/examRuns';

/** The answers of a study set's unfinished quiz. Empty unless the student left it halfway. */
export function defineSavedAnswers(studySetId: string): DeviceValue<GradedAnswer[]> {
  return defineDeviceValue<GradedAnswer[]>(`quizAnswers/${studySetId}`, []);
}

import type { StudySetRequest, GeneratedStudySet } from '../studyEngine';

export const validateStudySet: (
  output: GeneratedStudySet,
  request: StudySetRequest,
) => GeneratedStudySet = () => {
  throw new Error('validateStudySet is not implemented');
};

import type { StudySetRequest, GeneratedStudySet } from '../../studyEngine';

export const generateStudySet: (request: StudySetRequest) => Promise<GeneratedStudySet> = () =>
  Promise.reject(new Error('generateStudySet is not implemented'));

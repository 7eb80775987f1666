import type { TutorRequest, TutorAnswer } from '../../studyEngine';

export const answerQuestion: (request: TutorRequest) => Promise<TutorAnswer> = () =>
  Promise.reject(new Error('answerQuestion is not implemented'));

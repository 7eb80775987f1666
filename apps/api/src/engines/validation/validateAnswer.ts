import type { TutorRequest, TutorAnswer } from '../studyEngine';

export const validateAnswer: (output: TutorAnswer, request: TutorRequest) => TutorAnswer = () => {
  throw new Error('validateAnswer is not implemented');
};

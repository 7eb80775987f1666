import type { TutorRequest, TutorAnswer } from '../studyEngine';
import type { LlmClient } from './llmClient';

export const answerQuestionWithLlm: (
  client: LlmClient,
  request: TutorRequest,
) => Promise<TutorAnswer> = () =>
  Promise.reject(new Error('answerQuestionWithLlm is not implemented'));

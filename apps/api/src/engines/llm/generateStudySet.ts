import type { StudySetRequest, GeneratedStudySet } from '../studyEngine';
import type { LlmClient } from './llmClient';

export const generateStudySetWithLlm: (
  client: LlmClient,
  request: StudySetRequest,
) => Promise<GeneratedStudySet> = () =>
  Promise.reject(new Error('generateStudySetWithLlm is not implemented'));

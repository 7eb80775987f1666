import type { SyllabusRequest, SyllabusItem } from '../studyEngine';
import type { LlmClient } from './llmClient';

export const parseSyllabusWithLlm: (
  client: LlmClient,
  request: SyllabusRequest,
) => Promise<SyllabusItem[]> = () =>
  Promise.reject(new Error('parseSyllabusWithLlm is not implemented'));

import type { Config } from '../config';
import { generateStudySet } from './extractive/generation/generateStudySet';
import { parseSyllabus } from './extractive/syllabus/parseSyllabus';
import { answerQuestion } from './extractive/tutor/answerQuestion';
import { answerQuestionWithLlm } from './llm/answerQuestion';
import { generateStudySetWithLlm } from './llm/generateStudySet';
import { createLlmClient } from './llm/llmClient';
import { parseSyllabusWithLlm } from './llm/parseSyllabus';
import type { StudyEngine } from './studyEngine';
import { validateAnswer } from './validation/validateAnswer';
import { validateStudySet } from './validation/validateStudySet';
import { validateSyllabus } from './validation/validateSyllabus';

function selectEngine(config: Config): StudyEngine {
  if (!config.LLM_BASE_URL || !config.LLM_MODEL)
    return { parseSyllabus, generateStudySet, answerQuestion };

  const client = createLlmClient({
    baseUrl: config.LLM_BASE_URL,
    model: config.LLM_MODEL,
    apiKey: config.LLM_API_KEY,
    contextTokens: config.LLM_CONTEXT_TOKENS,
    timeoutMs: config.LLM_TIMEOUT_MS,
  });
  return {
    parseSyllabus: (request) => parseSyllabusWithLlm(client, request),
    generateStudySet: (request) => generateStudySetWithLlm(client, request),
    answerQuestion: (request) => answerQuestionWithLlm(client, request),
  };
}

/** Returns the configured engine. The output of either engine passes the same validation. */
export function createStudyEngine(config: Config): StudyEngine {
  const engine = selectEngine(config);
  return {
    parseSyllabus: async (request) =>
      validateSyllabus(await engine.parseSyllabus(request), request),
    generateStudySet: async (request) =>
      validateStudySet(await engine.generateStudySet(request), request),
    answerQuestion: async (request) =>
      validateAnswer(await engine.answerQuestion(request), request),
  };
}

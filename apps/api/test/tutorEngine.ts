import { readDevConfig } from '../dev/devConfig';
import { createMemoryIndex } from '../evaluation/memoryIndex';
import type { Block } from '../src/documents/blocks';
import { askTutor } from '../src/engines/askTutor';
import { createStudyEngine } from '../src/engines/createStudyEngine';
import { buildPassages } from './blocks';

export function createEngine(environment: NodeJS.ProcessEnv = {}) {
  return createStudyEngine(readDevConfig({ DATABASE_URL: 'postgres://localhost', ...environment }));
}

export function buildIndex(blocks: Block[]) {
  return createMemoryIndex(buildPassages(blocks));
}

/** Asks the extractive engine `questions` in one thread, and returns the last answer. */
export async function askQuestions(blocks: Block[], ...questions: string[]) {
  const index = buildIndex(blocks);
  const history = [];
  let answer;
  for (const question of questions) {
    answer = await askTutor(createEngine(), index, { question, history, onDelta() {} });
    history.push({ role: 'user', text: question }, { role: 'assistant', text: answer.text });
  }
  return answer;
}

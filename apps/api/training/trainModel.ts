import { join } from 'node:path';
import {
  DatasetError,
  readDataset,
  readJson,
  readMaterial,
  type Material,
} from '../evaluation/dataset';
import type { ModelFile } from '../src/engines/extractive/generation/scoring/linearModel';
import { listCardEntries } from './cardEntries';
import { fitModel, type Example, type FitOptions } from './fitModel';
import { listQuestionEntries } from './questionEntries';
import { listTermExamples } from './termExamples';
import { listJudgedExamples, verdictsSchema, type Entry } from './verdicts';

interface TrainingConfig {
  readExamples: (directory: string) => Promise<Example[]>;
  options: FitOptions;
}

async function readGlossaryExamples(directory: string): Promise<Example[]> {
  const examples: Example[][] = [];
  for (const course of (await readDataset(directory)).courses)
    examples.push(await listTermExamples(course));
  return examples.flat();
}

async function readJudgedExamples(
  directory: string,
  verdictsFileName: string,
  listEntries: (material: Material) => Promise<Entry[]>,
): Promise<Example[]> {
  const verdicts = await readJson(join(directory, verdictsFileName), verdictsSchema);
  const examples: Example[][] = [];
  for (const fileName of Object.keys(verdicts).sort()) {
    const material = await readMaterial(join(directory, 'materials', fileName));
    examples.push(listJudgedExamples(fileName, await listEntries(material), verdicts));
  }
  return examples.flat();
}

const TRAINING_CONFIGS = {
  term: {
    readExamples: readGlossaryExamples,
    options: { penalty: 8, minSourceCount: 6, minWeight: 0.1 },
  },
  card: {
    readExamples: (directory) => readJudgedExamples(directory, 'cards.json', listCardEntries),
    options: { penalty: 40, minSourceCount: 8, minWeight: 0.03 },
  },
  question: {
    readExamples: (directory) =>
      readJudgedExamples(directory, 'questions.json', listQuestionEntries),
    options: { penalty: 55, minSourceCount: 8, minWeight: 0.025 },
  },
} satisfies Record<string, TrainingConfig>;

export function isModelName(name: string): name is keyof typeof TRAINING_CONFIGS {
  return Object.hasOwn(TRAINING_CONFIGS, name);
}

export async function trainModel(
  name: keyof typeof TRAINING_CONFIGS,
  directory: string,
): Promise<ModelFile> {
  const { readExamples, options } = TRAINING_CONFIGS[name];
  const examples = await readExamples(directory);
  const sourceCount = new Set(examples.map(({ sourceName }) => sourceName)).size;
  if (sourceCount < options.minSourceCount)
    throw new DatasetError(
      `${directory} has examples from ${sourceCount} sources, and the ${name} model needs ${options.minSourceCount}`,
    );
  return fitModel(examples, options);
}

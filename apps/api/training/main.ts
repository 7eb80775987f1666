import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { DatasetError } from '../evaluation/dataset';
import { isModelName, trainModel } from './trainModel';

const [modelName = '', directory, ...extraArguments] = process.argv.slice(2);
if (!isModelName(modelName) || !directory || extraArguments.length > 0) {
  console.error('Usage: npm run train -- term|card|question DIRECTORY');
  process.exit(2);
}

try {
  // npm runs a script in the package's directory, and passes the caller's as INIT_CWD.
  const model = await trainModel(modelName, resolve(process.env.INIT_CWD ?? '.', directory));
  const modelPath = `src/engines/extractive/generation/scoring/${modelName}Model.json`;
  await writeFile(modelPath, `${JSON.stringify(model, null, 2)}\n`);
  console.log(`Wrote ${modelPath}`);
} catch (error) {
  if (!(error instanceof DatasetError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}

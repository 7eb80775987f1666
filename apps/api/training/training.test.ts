import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createPredictor } from '../src/engines/extractive/generation/scoring/linearModel';
import { fitModel } from './fitModel';
import { trainModel } from './trainModel';

const SOURCE_NAMES = [...'abcdefgh'];
const OPTIONS = { penalty: 0.1, minSourceCount: 2, minWeight: 0.1 };

function buildExamples(word: string, target: number, sourceNames = SOURCE_NAMES) {
  return sourceNames.map((sourceName) => ({
    features: { word },
    target,
    sampleWeight: 1,
    sourceName,
  }));
}

async function writeFiles(contentsByPath: Record<string, string>) {
  const directory = await mkdtemp(join(tmpdir(), 'syllacat-training-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [path, content] of Object.entries(contentsByPath)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content);
  }
  return directory;
}

function writeJudgedNotes(verdictsFileName: string, verdicts, sourceNames = SOURCE_NAMES) {
  const fileNames = sourceNames.map((sourceName) => `${sourceName}__notes.txt`);
  const notes = 'Levee: a low ridge of mud beside a river\nField trip: a long day in the cold rain';
  return writeFiles({
    ...Object.fromEntries(fileNames.map((fileName) => [`materials/${fileName}`, notes])),
    [verdictsFileName]: JSON.stringify(
      Object.fromEntries(fileNames.map((fileName) => [fileName, verdicts])),
    ),
  });
}

test('a fitted model predicts the targets of its examples', () => {
  const predict = createPredictor(
    fitModel([...buildExamples('lava', 0.9), ...buildExamples('trip', 0.2)], OPTIONS),
  );

  expect([predict({ word: 'lava' }), predict({ word: 'trip' })]).toEqual([
    expect.closeTo(0.9, 1),
    expect.closeTo(0.2, 1),
  ]);
});

test('a value that one source has gets no weight', () => {
  const examples = [
    ...buildExamples('lava', 1),
    ...buildExamples('rain', 0),
    ...buildExamples('trip', 0, ['a', 'a', 'a']),
  ];

  expect(Object.keys(fitModel(examples, OPTIONS).weights.word)).toEqual(['lava', 'rain']);
});

test('the card model learns from the verdicts on cards', async () => {
  const directory = await writeJudgedNotes('cards.json', {
    'Levee => A low ridge of mud beside a river.': 'excellent',
    'Field trip => A long day in the cold rain.': 'delete',
  });

  const { frontHead } = (await trainModel('card', directory)).weights;

  expect([frontHead.levee, frontHead.trip].map(Math.sign)).toEqual([1, -1]);
});

test('the question model learns from the verdicts on questions', async () => {
  const directory = await writeJudgedNotes('questions.json', {
    'Which term matches this description?\nA low ridge of mud beside a river. || *Levee':
      'excellent',
    'Which term matches this description?\nA long day in the cold rain. || *Field trip': 'delete',
  });

  const { frontHead } = (await trainModel('question', directory)).weights;

  expect([frontHead.levee, frontHead.trip].map(Math.sign)).toEqual([1, -1]);
});

test('the term model learns from glossaries', async () => {
  const keyTerms = [{ term: 'tarn', definition: 'small lake in a hollow' }];
  const labels = JSON.stringify({ sources: [{ fileName: 'a.txt' }], keyTerms, questions: [] });
  const text =
    'Ice leaves a small lake in a hollow called a tarn. Hikers carry warm coats and dry boots.';
  const directory = await writeFiles(
    Object.fromEntries(
      SOURCE_NAMES.flatMap((name) => [
        [`courses/${name}-1/expected.json`, labels],
        [`courses/${name}-1/materials/a.txt`, text],
      ]),
    ),
  );

  expect((await trainModel('term', directory)).weights.wordsBefore['called a']).toBeGreaterThan(0);
});

test('too few sources are refused with their count', async () => {
  const verdicts = { 'Levee => A low ridge of mud beside a river.': 'keep' };
  const directory = await writeJudgedNotes('cards.json', verdicts, ['a']);

  await expect(trainModel('card', directory)).rejects.toThrow('has examples from 1 sources');
});

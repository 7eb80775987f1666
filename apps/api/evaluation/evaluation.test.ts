import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { LlmError } from '../src/engines/llm/llmClient';
import { createEngine } from '../test/tutorEngine';
import { readDataset } from './dataset';
import { evaluateEngine } from './evaluateEngine';

const TERM = { startDate: '2027-01-11', endDate: '2027-05-14' };
const ITEM = { title: 'Field Report', type: 'assignment', dueDate: '2027-02-12' };
const FILES = {
  'syllabi/geology/syllabus.txt': 'Field Report due February 12',
  'syllabi/geology/expected.json': JSON.stringify({
    term: TERM,
    items: [ITEM, { ...ITEM, title: 'Map' }],
  }),
  'courses/geology/materials/rocks.txt': 'Magma is the molten rock below the surface.',
  'courses/geology/expected.json': JSON.stringify({
    sources: [{ fileName: 'rocks.txt' }],
    keyTerms: [{ term: 'magma', definition: 'molten rock' }],
    questions: [
      { question: 'what is magma', answerable: true, answers: ['molten rock'] },
      { question: 'what causes tides', answerable: false },
    ],
  }),
};
const ENGINE = {
  ...createEngine(),
  parseSyllabus: async () => [ITEM],
  generateStudySet: async () => ({ cards: [{ front: 'Magma', back: 'Molten rock' }] }),
};

/** A file with null content is omitted. */
async function writeDataset(files) {
  const directory = await mkdtemp(join(tmpdir(), 'syllacat-evaluation-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    if (content !== null) await writeFile(join(directory, path), content);
  }
  return directory;
}

async function createTable(engine) {
  const dataset = await readDataset(await writeDataset(FILES));
  return (await evaluateEngine(engine, dataset, () => undefined)).formatTable();
}

describe('report', () => {
  test('has a row for each metric that the labels support', async () => {
    expect((await createTable(ENGINE)).split('\n').slice(2)).toEqual([
      '| Syllabus F1 | 0.667 | 1 |',
      '| Syllabus precision | 1.000 | 1 |',
      '| Syllabus recall | 0.500 | 1 |',
      '| Item type accuracy | 1.000 | 1 |',
      '| Key-term recall | 1.000 | 1 |',
      '| Cards per key term | 1.000 | 1 |',
      '| Tutor accuracy | 1.000 | 1 |',
      '| Tutor abstention | 1.000 | 1 |',
      '| Failed requests | 0.000 | 4 |',
    ]);
  });

  test('counts a malformed completion as a failed request', async () => {
    const parseSyllabus = () => Promise.reject(new LlmError('invalid_output', 'Not JSON'));

    expect(await createTable({ ...ENGINE, parseSyllabus })).toContain(
      '| Failed requests | 0.250 |',
    );
  });

  test('stops when the endpoint is unavailable', async () => {
    const parseSyllabus = () => Promise.reject(new LlmError('unavailable', 'Status 503'));

    await expect(createTable({ ...ENGINE, parseSyllabus })).rejects.toThrow('Status 503');
  });
});

describe('dataset', () => {
  test('reads a label file that starts with a byte order mark', async () => {
    const path = 'syllabi/geology/expected.json';

    const { syllabi } = await readDataset(
      await writeDataset({ ...FILES, [path]: `\uFEFF${FILES[path]}` }),
    );

    expect(syllabi).toMatchObject([{ term: TERM }]);
  });

  test.each([
    ['syllabi/geology/expected.json', '{', /expected\.json:\nSyntaxError/],
    [
      'syllabi/geology/expected.json',
      JSON.stringify({ term: TERM, items: [{ ...ITEM, dueDate: '2/12' }] }),
      /items\[0\]\.dueDate/,
    ],
    ['syllabi/geology/syllabus.txt', null, /geology has 0 files named syllabus/],
    ['courses/geology/materials/rocks.txt', null, /Cannot read .*rocks\.txt/],
  ])('names the fault in %s (case %#)', async (path, content, expected) => {
    await expect(readDataset(await writeDataset({ ...FILES, [path]: content }))).rejects.toThrow(
      expected,
    );
  });

  test('rejects a directory without cases', async () => {
    await expect(readDataset(await writeDataset({}))).rejects.toThrow('has no case');
  });
});

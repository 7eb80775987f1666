import { describe, expect, test } from 'vitest';
import { buildHeading, buildListItem, buildParagraph } from '../../../../../test/blocks';
import { buildStudySetRequest, VAGUE_LOESS_CLUES } from '../../../../../test/studySets';
import { SIGNALS } from '../analysis/signals';
import { generateStudySet } from '../generateStudySet';
import cardModel from './cardModel.json';

/** Makes a material too long to count as a short note, so that the models decide. */
const FILLER = Array.from({ length: 8 }, () =>
  buildParagraph('It rained for many days, and then it stopped for a while. '.repeat(5)),
);

const COAST_CHAPTER = [
  buildHeading('Coastal Landforms'),
  ...[
    'A barrier island is a long ridge of sand that lies parallel to the shore and shelters it from waves. Storms can cut a barrier island in two.',
    'A tombolo is a bar of sediment that connects an island to the mainland. Waves build a tombolo where they lose energy.',
    'An estuary is a body of water in which a river mixes with the sea. Many fish breed in an estuary.',
    'A lagoon is a shallow body of water that a reef or a ridge separates from the open sea. A lagoon slowly fills with mud.',
    'Sand also travels along the beach by longshore drift, or the movement of sediment by waves that strike the shore at an angle. Longshore drift can starve a beach of sand.',
    'The second trip was a long afternoon in the cold for the twelve students. The old bus is a reminder of that trip.',
  ].map((text) => buildParagraph(text)),
  ...FILLER,
];

function generateSet(blocks, fields = {}) {
  return generateStudySet(buildStudySetRequest(blocks, fields));
}

async function listFronts(blocks) {
  return (await generateSet(blocks)).cards.map(({ front }) => front);
}

describe('in a chapter without bold type', () => {
  test('the defined terms get cards, and the anecdote gets none', async () => {
    expect(await listFronts(COAST_CHAPTER)).toEqual([
      'Barrier island',
      'Tombolo',
      'Estuary',
      'Lagoon',
      'Longshore drift',
    ]);
  });

  test('the questions are about the defined terms', async () => {
    const { questions } = await generateSet(COAST_CHAPTER, { type: 'questions' });

    const snippets = questions.map(({ citation }) => citation.snippet);
    expect(snippets.length).toBeGreaterThanOrEqual(3);
    expect(snippets.filter((snippet) => /trip/.test(snippet))).toEqual([]);
  });
});

test('the amounts of a worked example get no cards', async () => {
  const rows = ['Boat rental: 4,970', 'Loss on sale of nets: 2,000', 'Fuel and ice: 1,250'];

  expect(await listFronts([...rows.map((row) => buildListItem(row)), ...FILLER])).toEqual([]);
});

test('a long vocabulary list keeps every pair', async () => {
  const pairs = Array.from(
    { length: 200 },
    (_, index) =>
      `palabra${'abcdefghij'[index % 10]}${'klmnopqrstuvwxyzabcd'[Math.floor(index / 10)]} - small stone`,
  );

  expect(await listFronts(pairs.map((pair) => buildListItem(pair)))).toHaveLength(pairs.length);
});

test.each(VAGUE_LOESS_CLUES)(
  'a chapter with enough definitions does not ask about %s',
  async (_description, text) => {
    const { questions } = await generateSet([buildListItem(`Loess: ${text}`), ...COAST_CHAPTER], {
      type: 'questions',
    });

    expect(questions.filter(({ citation }) => citation.snippet.includes('Loess'))).toEqual([]);
  },
);

test('every signal that the card model weighs exists', () => {
  expect(Object.keys(SIGNALS)).toEqual(
    expect.arrayContaining(Object.keys(cardModel.weights.signal)),
  );
});

test('a marked question is kept in a long material', async () => {
  const blocks = [buildParagraph('Q: Which rock floats? A: pumice'), ...FILLER];

  expect(await listFronts(blocks)).toEqual(['Which rock floats?']);
});

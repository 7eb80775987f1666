import { expect, test } from 'vitest';
import { buildListItem, buildParagraph } from '../../../../../test/blocks';
import { analyzeBlocks } from '../../../../../test/lines';
import { GEOLOGY_NOTES } from '../../../../../test/studySets';
import { buildSummary } from './summary';

const CLAIM = 'Rivers carry sediment from the mountains to the sea.';

async function listPoints(...blocks) {
  const sections = await buildSummary(await analyzeBlocks(...blocks));
  return sections.flatMap(({ points }) => points.map(({ text }) => text));
}

test("follows the material's headings", async () => {
  const sections = await buildSummary(await analyzeBlocks(...GEOLOGY_NOTES));

  expect(sections.map(({ heading }) => heading)).toEqual(['Rock Types', 'River Landforms']);
});

test.each([
  'Imagine that you stand beside a river.',
  'This takes a very long time indeed.',
  'There are three ways to describe a river.',
])('keeps a general claim and drops %j', async (aside) => {
  expect(await listPoints(buildParagraph(`${CLAIM} ${aside}`))).toEqual([CLAIM]);
});

test('drops a bullet whose formula is missing', async () => {
  expect(
    await listPoints(buildListItem('Rivers discharge water at a rate of , in spring')),
  ).toEqual([]);
});

test('keeps the sentence that defines a term in running text', async () => {
  const definition = 'A levee is a ridge of sediment along the bank of a river.';

  expect(await listPoints(buildParagraph(`${definition}${` ${CLAIM}`.repeat(3)}`))).toContain(
    definition,
  );
});

test('joins a bullet that names a subject with its details', async () => {
  const points = await listPoints(
    buildListItem('Coastal towns'),
    buildListItem('Storms flood the lower streets', { depth: 1 }),
  );

  expect(points).toEqual(['Coastal towns: Storms flood the lower streets.']);
});

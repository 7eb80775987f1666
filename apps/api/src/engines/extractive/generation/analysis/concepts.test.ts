import { expect, test } from 'vitest';
import { buildHeading, buildListItem, buildParagraph } from '../../../../../test/blocks';
import { analyzeBlocks } from '../../../../../test/lines';

async function findConcepts(...blocks) {
  return (await analyzeBlocks(...blocks)).concepts;
}

test('prefers a definition to the sentence that has the term in bold', async () => {
  const concepts = await findConcepts(
    buildParagraph('Moraines cover much of the northern plains.', { boldTerms: ['Moraines'] }),
    buildParagraph('A moraine is a ridge of rubble that a glacier leaves.'),
  );

  expect(concepts).toMatchObject([{ text: 'a ridge of rubble that a glacier leaves' }]);
});

test('keeps a plain statement only if its subject is stressed', async () => {
  const concepts = await findConcepts(
    buildListItem('Glaciers carve deep valleys into hard rock.', { boldTerms: ['Glaciers'] }),
    buildListItem('Tourists crowd the deep valleys every summer.'),
  );

  expect(concepts).toMatchObject([{ term: 'Glaciers' }]);
});

test('keeps a statement about a named law or event', async () => {
  const concepts = await findConcepts(
    buildParagraph('The Mining Act opened public land to private claims.'),
  );

  expect(concepts).toMatchObject([{ term: 'Mining Act' }]);
});

test('keeps bullets that contrast two terms', async () => {
  const concepts = await findConcepts(
    buildHeading('Volcanoes'),
    buildListItem('Active volcanoes have erupted within recorded human history.'),
    buildListItem('Extinct volcanoes have lost their entire supply of magma.'),
  );

  expect(concepts).toMatchObject([{ term: 'Active volcanoes' }, { term: 'Extinct volcanoes' }]);
});

test('keeps every line of a glossary, even with everyday words, code or symbols', async () => {
  const texts = [
    'work: force times distance',
    'specific heat - heat to warm 1 g by 1 K',
    'len(): get the size of a list',
    'IT => information technology',
    'slope of sine = cos(x)',
    'microbe: life form under 100 um wide',
  ];

  const concepts = await findConcepts(...texts.map((text) => buildListItem(text)));

  expect(concepts.map(({ source, text }) => source.endsWith(text))).toEqual(texts.map(() => true));
});

test('makes one concept of a term and its alias', async () => {
  const text = 'A drainage basin, also called a watershed, is the land that feeds a river.';

  expect(
    await findConcepts(buildParagraph(text, { boldTerms: ['drainage basin', 'watershed'] })),
  ).toHaveLength(1);
});

test.each([
  ['a course code', [buildParagraph('GEOL 101 - rivers and lakes')]],
  ['a note to self', [buildListItem('unsure about this - ask Ana')]],
  ['an opinion', [buildParagraph('Erosion is an important problem for farmers.')]],
  [
    'a person in an example',
    [buildParagraph('Maria is a student of geology. A storm caught Maria.')],
  ],
  ['a caption', [buildParagraph('Figure 2.1 A delta is a fan of mud at a river mouth.')]],
  [
    'learning objectives',
    [buildHeading('Learning Objectives'), buildListItem('Deltas: how they form and grow')],
  ],
])('ignores %s', async (_description, blocks) => {
  expect(await findConcepts(...blocks)).toEqual([]);
});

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

test.each([
  ['a remark label', 'Key point: rivers move most of their load during floods'],
  ['a worked calculation', 'Discharge: 12 * 3 = 36 cubic meters'],
  ['a LaTeX formula', String.raw`Gradient: $\frac{rise}{run}$`],
  ['a version number', '2.1: the revised survey of the northern valley'],
  ['a part of a figure', 'The red line is a curve that marks the depth of the river.'],
  ['a label that stops in mid-sentence', 'Floods force farmers to: a move toward higher ground'],
  ['a bare classification', 'Creep is a form of erosion.'],
])('drops %s', async (_, text) => {
  expect(await findConcepts(buildListItem(text))).toEqual([]);
});

test.each([
  ['Levee: It holds back a river in flood', 'Levee', 'holds back a river in flood'],
  ['1.Outer core: liquid iron below the mantle', 'Outer core', 'liquid iron below the mantle'],
  [
    'Resilience is the ability to not only survive a flood, but also recover from it.',
    'Resilience',
    'the ability to not only survive a flood, but also recover from it',
  ],
  ['1950 - 53: a long drought on the plains', '1950 - 53', 'a long drought on the plains'],
  ['Sill: a flat intrusion | Dike: a steep intrusion', 'Sill', 'a flat intrusion'],
  [
    'This slow movement of soil down a slope is called creep.',
    'creep',
    'the slow movement of soil down a slope',
  ],
  [
    'A rock that lets water pass is said to be permeable.',
    'permeable',
    'A rock that lets water pass',
  ],
])('reads the definition in %j', async (source, term, text) => {
  expect(await findConcepts(buildListItem(source))).toMatchObject([{ term, text }]);
});

test('gives each of two contrasted terms its own clause', async () => {
  const concepts = await findConcepts(
    buildParagraph(
      'Erosion occurs when water removes loose soil, while deposition occurs when water drops its load.',
    ),
  );

  expect(concepts.map(({ text }) => text)).toEqual([
    'Erosion occurs when water removes loose soil',
    'deposition occurs when water drops its load.',
  ]);
});

test('completes a bare name with the next sentence', async () => {
  const elaboration = 'A hollow drill lifts a column of sediment.';

  const concepts = await findConcepts(
    buildParagraph(`Geologists use a method called core extraction. ${elaboration}`),
  );

  expect(concepts).toMatchObject([{ term: 'core extraction', elaboration }]);
});

test('keeps one card for a term and its shortened form', async () => {
  const concepts = await findConcepts(
    buildParagraph('A shield volcano is a broad mountain of thin lava flows.'),
    buildParagraph('A shield is a broad mountain of many lava flows.'),
  );

  expect(concepts).toMatchObject([{ term: 'shield volcano' }]);
});

test('reads an acronym that a slide title spells out', async () => {
  const concepts = await findConcepts(
    buildHeading('GPR: Ground Penetrating Radar'),
    buildListItem('Cheap'),
  );

  expect(concepts).toMatchObject([{ term: 'GPR', text: 'Ground Penetrating Radar' }]);
});

test('does not define a heading by the definition of another term', async () => {
  const concepts = await findConcepts(
    buildHeading('Sediment transport'),
    buildParagraph('Saltation is the bouncing of sand grains along the bed of a river.'),
    buildParagraph('Glacial transport is the movement of rubble inside flowing ice.'),
  );

  expect(concepts.map(({ term }) => term)).toEqual(['Saltation', 'Glacial transport']);
});

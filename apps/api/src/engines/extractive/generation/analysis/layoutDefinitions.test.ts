import { expect, test } from 'vitest';
import {
  buildHeading,
  buildListItem,
  buildParagraph,
  buildTable,
} from '../../../../../test/blocks';
import { buildLines } from '../../../../../test/lines';
import { findLayoutDefinition } from './layoutDefinitions';

const MEANING = 'removal of soil by water';

async function findDefinitions(blocks, styleFields = {}) {
  const style = {
    isGlossary: false,
    isSpoken: false,
    isBrief: true,
    hasBoldKeyTerms: false,
    repeatedLabels: new Set<string>(),
    ...styleFields,
  };
  return (await buildLines(...blocks)).flatMap((line) => findLayoutDefinition(line, style) ?? []);
}

test.each([': ', ' - ', '- ', ' – ', '—', ' = ', ' -> '])(
  'reads a term before "%s"',
  async (separator) => {
    const definitions = await findDefinitions([buildParagraph(`erosion${separator}${MEANING}`)]);

    expect(definitions).toMatchObject([{ term: 'erosion', text: MEANING }]);
  },
);

test.each([
  ['a bold opening', [buildListItem(`Erosion ${MEANING}`, { boldTerms: ['Erosion'] })]],
  ['a nested bullet', [buildListItem('Erosion'), buildListItem(MEANING, { depth: 1 })]],
  ['a gloss in parentheses', [buildListItem(`Erosion (${MEANING})`)]],
  ['the next line', [buildParagraph('Erosion'), buildParagraph(MEANING)]],
  ['a subtitle', [buildHeading('Rivers: Erosion'), buildListItem(MEANING)]],
  ['a bullet with a pronoun', [buildHeading('Erosion'), buildListItem(`It refers to ${MEANING}`)]],
  ['a slide title', [buildHeading('What is Erosion?'), buildListItem(MEANING)]],
  ['a "Definition" label', [buildHeading('Erosion'), buildListItem(`Definition: ${MEANING}`)]],
  [
    'a two-column table',
    [
      buildTable([
        ['Word', 'Meaning'],
        ['Erosion', MEANING],
      ]),
    ],
  ],
  [
    'a definition column',
    [
      buildTable([
        ['Name', 'Speed', 'Description'],
        ['Erosion', 'slow', MEANING],
      ]),
    ],
  ],
])('reads %s', async (_description, blocks) => {
  expect(await findDefinitions(blocks)).toMatchObject([{ term: 'Erosion', text: MEANING }]);
});

test('gives an adjective its heading as context', async () => {
  const blocks = [buildHeading('Weathering'), buildListItem('Physical: frost splits the rock')];

  expect(await findDefinitions(blocks)).toMatchObject([
    { term: 'Physical', context: 'Weathering' },
  ]);
});

test('accepts a one-word meaning in a glossary', async () => {
  const definitions = await findDefinitions([buildListItem('el río - river')], {
    isGlossary: true,
  });

  expect(definitions).toMatchObject([{ term: 'el río', text: 'river' }]);
});

test.each([
  'Note: rivers are fastest in the middle',
  'Office hours: Tuesday from two to four',
  'Step 2: pour the water into the tray',
  'River Deltas: A Case Study',
  'depth = measure(river, 2)',
  'Clays: such as kaolin from weathered granite',
  'Produces heat - warms the rock around the vent',
  'Sample 2: a core from the northern shore',
  'Talus: a pile of broken rock below the',
  'mudstone -> layered slate -> shiny schist',
])('finds nothing in "%s"', async (text) => {
  expect(await findDefinitions([buildListItem(text)])).toEqual([]);
});

test('splits a line at each bold label', async () => {
  const text = 'Sill: a flat sheet of rock Dike: a steep sheet of rock';

  const definitions = await findDefinitions([
    buildParagraph(text, { boldTerms: ['Sill:', 'Dike:'] }),
  ]);

  expect(definitions).toMatchObject([
    { term: 'Sill', text: 'a flat sheet of rock' },
    { term: 'Dike' },
  ]);
});

test('ignores a title that is a step to take', async () => {
  const blocks = [buildHeading('Examine Samples'), buildListItem('A close look at each grain')];

  expect(await findDefinitions(blocks)).toEqual([]);
});

test('ignores the labels of a worked example', async () => {
  const blocks = [buildHeading('Example'), buildListItem('North creek: a stream with a sandy bed')];

  expect(await findDefinitions(blocks)).toEqual([]);
});

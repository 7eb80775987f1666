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
])('finds nothing in "%s"', async (text) => {
  expect(await findDefinitions([buildListItem(text)])).toEqual([]);
});

import { expect, test } from 'vitest';
import { buildHeading, buildListItem, buildParagraph } from '../../../../../test/blocks';
import { analyzeBlocks } from '../../../../../test/lines';

test.each([
  [['Q: which rock floats on water?', 'A: pumice']],
  [['Q1. Which rock floats on water? Answer: pumice']],
  [['which rock floats on water? pumice']],
])('reads the question and answer in %j', async (texts) => {
  const { facts } = await analyzeBlocks(...texts.map((text) => buildParagraph(text)));

  expect(facts).toMatchObject([{ prompt: 'Which rock floats on water?', answers: ['pumice'] }]);
});

test.each([
  ['after a colon', [buildListItem('Types of lava: runny, sticky')]],
  ['in bullets', [buildHeading('Types of lava'), buildListItem('runny'), buildListItem('sticky')]],
])('reads a list %s', async (_description, blocks) => {
  const { facts } = await analyzeBlocks(...blocks);

  expect(facts).toMatchObject([{ prompt: 'Types of lava', answers: ['runny', 'sticky'] }]);
});

test('names the subject of a property', async () => {
  const { facts } = await analyzeBlocks(buildHeading('Granite'), buildListItem('Uses: paving'));

  expect(facts).toMatchObject([{ prompt: 'Granite: uses', answers: ['paving'] }]);
});

test('blanks the subject of a plain fact in notes that define nothing', async () => {
  const { facts } = await analyzeBlocks(
    buildParagraph('Vesuvius buried the town of Pompeii in ash.'),
  );

  expect(facts).toMatchObject([
    { prompt: '_____ buried the town of Pompeii in ash.', answers: ['Vesuvius'] },
  ]);
});

test('ignores a rhetorical question', async () => {
  const { facts } = await analyzeBlocks(
    buildListItem('Why should we care about rocks? Many reasons'),
  );

  expect(facts).toEqual([]);
});

test('reads the names under a plural bullet as a list', async () => {
  const answers = ['Basalt', 'Granite', 'Pumice'];

  const { facts } = await analyzeBlocks(
    buildListItem('Igneous rocks'),
    ...answers.map((text) => buildListItem(text, { depth: 1 })),
  );

  expect(facts).toMatchObject([{ kind: 'list', prompt: 'Igneous rocks', answers }]);
});

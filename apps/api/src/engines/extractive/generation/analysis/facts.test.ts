import { expect, test } from 'vitest';
import { buildHeading, buildListItem, buildParagraph } from '../../../../../test/blocks';
import { analyzeBlocks } from '../../../../../test/lines';

test.each([
  [['Q: which rock floats on water?', 'A: pumice']],
  [['Q1. Which rock floats on water? Answer: pumice']],
  [['which rock floats on water? pumice']],
  [['Which rock floats on water?;;pumice']],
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

test.each([
  ['Pumice floats on water for several months.', 'Pumice'],
  ['Tambora darkened the sky over Asia in 1815.', '1815'],
])('blanks part of "%s" in notes that define nothing', async (text, answer) => {
  const { facts } = await analyzeBlocks(buildParagraph(text));

  expect(facts).toMatchObject([{ prompt: text.replace(answer, '_____'), answers: [answer] }]);
});

test('does not blank an actor in a story', async () => {
  const { facts } = await analyzeBlocks(buildParagraph('Pliny ordered the fleet across the bay.'));

  expect(facts).toEqual([]);
});

test('does not take the first choice of a question for its answer', async () => {
  const texts = ['Q1: Which rock floats on water?', 'A) Granite', 'B) Pumice'];

  const { facts } = await analyzeBlocks(...texts.map((text) => buildParagraph(text)));

  expect(facts).toEqual([]);
});

test('reads a label that recurs under several subjects as a property', async () => {
  const blocks = ['Quartz', 'Pyrite', 'Talc'].flatMap((name) => [
    buildHeading(name),
    buildListItem('Streak: pale powder'),
  ]);

  const { facts } = await analyzeBlocks(...blocks);

  expect(facts.map(({ prompt }) => prompt)).toEqual([
    'Quartz: streak',
    'Pyrite: streak',
    'Talc: streak',
  ]);
});

test.each([
  ['Lava has two types:', ['Lava: two types']],
  ['Lava has three types:', []],
])('checks the count in "%s" against the bullets', async (label, expectedPrompts) => {
  const { facts } = await analyzeBlocks(
    buildParagraph(label),
    buildListItem('runny'),
    buildListItem('sticky'),
  );

  expect(facts.map(({ prompt }) => prompt)).toEqual(expectedPrompts);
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

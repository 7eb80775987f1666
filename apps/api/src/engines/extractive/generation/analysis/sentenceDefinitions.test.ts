import { expect, test } from 'vitest';
import { buildParagraph } from '../../../../../test/blocks';
import { buildLines } from '../../../../../test/lines';
import { readSentences } from './sentenceContext';
import { findSentenceDefinitions } from './sentenceDefinitions';

/** Omits the weak candidates that nearly every sentence gives. */
async function findStrongDefinitions(text: string, boldTerms: string[] = []) {
  const [line] = await buildLines(buildParagraph(text, { boldTerms }));
  return readSentences(line)
    .flatMap(findSentenceDefinitions)
    .filter(({ evidence }) => !['subject', 'mention'].includes(evidence));
}

test.each([
  'Erosion is the removal of soil by water.',
  'Erosion is defined as the removal of soil by water.',
  'Erosion refers to the removal of soil by water.',
  'The removal of soil by water is called erosion.',
  'Geologists use the term erosion to describe the removal of soil by water.',
  'We define erosion as the removal of soil by water.',
  'By erosion, we mean the removal of soil by water.',
  'Erosion, the removal of soil by water, shapes valleys.',
  'Heavy rain causes erosion, the removal of soil by water.',
  'Heavy rain causes erosion, which is the removal of soil by water.',
  'Heavy rain causes erosion (the removal of soil by water).',
  'Erosion is the removal of soil by water, while deposition builds land.',
  'Erosion, in contrast, is the removal of soil by water.',
  'So erosion is basically the removal of soil by water.',
  "What is erosion? It's the removal of soil by water.",
  "Now let's talk about erosion. That's the removal of soil by water.",
])('reads the phrase in "%s"', async (text) => {
  expect(await findStrongDefinitions(text)).toContainEqual(
    expect.objectContaining({
      term: expect.stringMatching(/^erosion$/i),
      text: expect.stringMatching(/^the removal of soil by water$/i),
    }),
  );
});

test.each([
  ['erosion', 'Rain removes soil from slopes. This process is called erosion.'],
  ['meanders', 'Slow rivers form wide bends called meanders.'],
  ['meanders', 'Slow rivers form wide bends that we call meanders.'],
  ['discharge', 'A river carries a certain volume of water each second, which is its discharge.'],
  ['Hydrology', 'Hydrology seeks to explain how water moves over land.'],
  ['Flooding', 'Flooding occurs when a river overtops its banks.'],
  ["Darcy's law", "Darcy's law states that flow grows with pressure."],
])('defines %s by a whole statement', async (term, text) => {
  expect(await findStrongDefinitions(text)).toContainEqual(
    expect.objectContaining({ term, text, form: 'statement' }),
  );
});

test.each([
  ['MSL', 'Average sea level (MSL) is the height of the sea between tides.'],
  ['watershed', 'A drainage basin, also called a watershed, is the land that feeds a river.'],
])('captures the alias %s', async (alias, text) => {
  expect(await findStrongDefinitions(text)).toContainEqual(expect.objectContaining({ alias }));
});

test('keeps a bold term whole', async () => {
  const definitions = await findStrongDefinitions('Cut and fill is a method of leveling land.', [
    'Cut and fill',
  ]);

  expect(definitions).toMatchObject([{ term: 'Cut and fill' }]);
});

test('adds a next sentence that continues about the term', async () => {
  const definitions = await findStrongDefinitions('A levee is a ridge of mud. It lines a river.');

  expect(definitions).toMatchObject([{ elaboration: 'It lines a river.' }]);
});

test.each([
  'It is the removal of soil by water.',
  'The main reason is the removal of soil by water.',
  'After the flood, the mayor of the town ordered repairs.',
  'High rainfall means faster loss of soil.',
  'Hutton refers to erosion as decay because it wears down land.',
  'Is erosion the removal of soil by water?',
  'The midterm is a test of your knowledge.',
])('finds nothing in "%s"', async (text) => {
  expect(await findStrongDefinitions(text)).toEqual([]);
});

test('does not end a definition inside a list', async () => {
  const text = 'the process by which wind, water, and ice remove soil';

  expect(await findStrongDefinitions(`Erosion is ${text}.`)).toMatchObject([{ text }]);
});

test('reads a plural noun that the tagger takes for a verb', async () => {
  const text = 'rewards given for finding new ore';

  expect(await findStrongDefinitions(`Bounties are ${text}.`)).toMatchObject([{ text }]);
});

test('reads an aside in an opening phrase', async () => {
  const text = 'a slow movement of soil';

  expect(await findStrongDefinitions(`In creep, ${text}, fences tilt.`)).toMatchObject([{ text }]);
});

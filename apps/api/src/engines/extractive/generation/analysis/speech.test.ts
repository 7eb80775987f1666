import { expect, test } from 'vitest';
import { buildParagraph } from '../../../../../test/blocks';
import { analyzeBlocks } from '../../../../../test/lines';

async function findSpokenConcepts(text: string) {
  const opening = buildParagraph("Okay, let's start. So I'm going to cover rivers.");
  return (await analyzeBlocks(opening, buildParagraph(text))).concepts;
}

test.each([
  'So a levee is a ridge of mud beside a river, right?',
  "A levee is a ridge of mud beside a river, it's built by floods.",
  'What a levee is, is a ridge of mud beside a river.',
  'The next landform is called a levee. What this means is a ridge of mud beside a river.',
])('reads the definition in "%s"', async (text) => {
  expect(await findSpokenConcepts(text)).toMatchObject([
    { term: 'levee', text: 'a ridge of mud beside a river' },
  ]);
});

test.each([
  ['a restart', 'A levee is a ridge of — a bank of mud beside a river.'],
  ['a reference to the board', 'A levee is a ridge along this blue curve.'],
  ['examples in place of a meaning', 'Evaporites are things like gypsum and rock salt.'],
  ['a guest', 'Okafor is a professor of hydrology at the state college.'],
  ['a position in a list', 'The second kind of weathering is called oxidation.'],
  ['an anecdote', 'On our trip we crossed a wide marsh called a bayou.'],
])('drops %s', async (_description, text) => {
  expect(await findSpokenConcepts(text)).toEqual([]);
});

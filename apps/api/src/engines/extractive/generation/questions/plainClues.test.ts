import { expect, test } from 'vitest';
import { buildListItem } from '../../../../../test/blocks';
import { analyzeBlocks } from '../../../../../test/lines';
import { listItemsBySection } from '../studyItems';
import { hasPlainClue } from './plainClues';
import { convertToQuizTerm } from './quizTerms';

async function identifiesTerm(text: string) {
  const analysis = await analyzeBlocks(buildListItem('Loess: a deposit of fine silt'));
  const [{ items }] = listItemsBySection(analysis, analysis.topics);
  return hasPlainClue(convertToQuizTerm({ ...items[0], text }));
}

test.each([
  ['a noun phrase', 'a deposit of fine silt that the wind leaves'],
  ['a predicate', 'forms when wind drops fine silt on grassland'],
])('%s identifies its term', async (_description, text) => {
  expect(await identifiesTerm(text)).toBe(true);
});

test.each([
  ['a remark', 'farmers have settled on the plains for ages'],
  ['an appraisal', 'the most fertile of the soils on the plain'],
  ['a bare class', 'a kind of soil'],
  ['an example', 'a bluff of 60 meters near Council Bluffs'],
  ['a dangling pronoun', 'the silt it leaves on the open plain'],
  ['shorthand', 'a deposit of silt -> steep cliffs -> slides'],
])('%s does not identify its term', async (_description, text) => {
  expect(await identifiesTerm(text)).toBe(false);
});

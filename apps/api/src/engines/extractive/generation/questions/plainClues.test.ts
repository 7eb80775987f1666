import { expect, test } from 'vitest';
import { buildListItem } from '../../../../../test/blocks';
import { analyzeBlocks } from '../../../../../test/lines';
import { VAGUE_LOESS_CLUES } from '../../../../../test/studySets';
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

test.each(VAGUE_LOESS_CLUES)('%s does not identify its term', async (_description, text) => {
  expect(await identifiesTerm(text)).toBe(false);
});

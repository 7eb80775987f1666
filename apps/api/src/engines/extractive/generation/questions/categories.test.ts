import { expect, test } from 'vitest';
import { listCategories } from './categories';

test.each([
  ['seismometer', 'records tremors', 'device'],
  ['scurvy', 'a painful disease of the gums', 'disease'],
  ['relief', 'a kind of measure of height', 'quantity'],
  ['regolith', 'Bedrock lies under a layer called _____', 'structure'],
])('%s with the clue %j is a %s', (term, clueText, category) => {
  expect(listCategories(term, clueText)).toEqual([category]);
});

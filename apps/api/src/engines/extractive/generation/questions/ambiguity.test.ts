import { expect, test } from 'vitest';
import { couldAlsoBeCorrect } from './ambiguity';

const answer = {
  term: 'pillow basalt',
  text: 'a rock that erupts along the MOR',
  topicName: 'Igneous rocks',
};

test.each([
  ['a broader term', { term: 'basalt' }],
  ['a longer form of the term', { term: 'pillow lava basalt' }],
  ['the class that the topic names', { term: 'igneous rock' }],
  ['a term whose abbreviation is in the definition', { term: 'mid-ocean ridge', alias: 'MOR' }],
  ['a subtype', { term: 'spilite', text: 'a pillow basalt that seawater has altered' }],
])('%s could also be correct', (_description, candidate) => {
  expect(couldAlsoBeCorrect(answer, { text: 'dark stone', ...candidate })).toBe(true);
});

test('a term with the same main noun and another modifier is wrong', () => {
  expect(couldAlsoBeCorrect(answer, { term: 'flood basalt', text: 'dark stone' })).toBe(false);
});

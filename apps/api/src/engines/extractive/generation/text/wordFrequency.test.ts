import { expect, test } from 'vitest';
import { isEverydayTerm, isTechnicalTerm } from './wordFrequency';

test.each([
  ['terminal moraine', true],
  ['1815', true],
  ['Deep valleys', false],
])('"%s" is technical: %s', (term, expected) => {
  expect(isTechnicalTerm(term)).toBe(expected);
});

test('an everyday word may have either spelling', () => {
  expect(['color', 'colour', 'moraine'].filter(isEverydayTerm)).toEqual(['color', 'colour']);
});

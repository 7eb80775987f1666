import { expect, test } from 'vitest';
import { compilePattern, findMatches, tagText } from './tokenPattern';

function findGroups(source: string, text: string, boldTerms: string[] = []) {
  const pattern = compilePattern(source);
  return findMatches(tagText(text, boldTerms), pattern);
}

test('a named group returns the original text of its tokens', () => {
  expect(findGroups('^ the (?<term> ADJ NOUN) is', 'The wide river is slow.')).toEqual([
    { term: 'wide river' },
  ]);
});

test('finds every match', () => {
  expect(findGroups('a (?<term> NOUN)', 'We saw a river and a lake.')).toHaveLength(2);
});

test('a hyphenated word is one token', () => {
  expect(findGroups('^ (?<term> ANY) is', 'Half-life is a time.')).toEqual([{ term: 'Half-life' }]);
});

test('a bold term is one token, with its plural ending', () => {
  expect(findGroups('(?<term> BOLD)', 'We mapped the ebb and flows.', ['ebb and flow'])).toEqual([
    { term: 'ebb and flows' },
  ]);
});

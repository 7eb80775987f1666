import { expect, test } from 'vitest';
import { formatDefaultTitle } from './studySets.rules';

test.each([
  [['Rivers', 'Rivers'], 'Rivers'],
  [['Rivers', 'Glaciers'], 'Rivers, Glaciers'],
  [['Rivers', 'Glaciers and the Last Ice Age', 'Deserts of the World'], 'Rivers + 2 more'],
])('a set about %j is titled "%s"', (subjects, expectedTitle) => {
  expect(formatDefaultTitle(subjects)).toBe(expectedTitle);
});

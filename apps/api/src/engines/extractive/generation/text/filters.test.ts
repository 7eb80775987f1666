import { expect, test } from 'vitest';
import { isSelfContained } from './filters';

test.each([
  'Rivers sort sand by size.',
  'World War I ended in 1918.',
  'There are three kinds of rock.',
  'Recall of a list declines with age.',
])('"%s" stands alone', (text) => {
  expect(isSelfContained(text)).toBe(true);
});

test.each([
  'It is a kind of rock.',
  'All of these rocks are dark.',
  'Some are called dikes.',
  'Office hours are on Tuesday.',
  'Figure 3 shows a delta.',
  '© 2026 Hill Press',
  'Read the next three pages.',
  'Why do rivers bend?',
  'I’m drawing the bank here.',
  'Rocks are divided into:',
])('"%s" does not stand alone', (text) => {
  expect(isSelfContained(text)).toBe(false);
});

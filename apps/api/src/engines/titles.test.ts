import { expect, test } from 'vitest';
import { capitalize, getHeadingSubject, getMaterialTitle } from './titles';

test.each([
  ['Chapter 4: Plate Tectonics', 'Plate Tectonics'],
  ['4.2 Plate Boundaries', 'Plate Boundaries'],
  ['GEO 101: Earth Science Lecture 3 - Glaciers', 'Glaciers'],
  ['Glaciers (cont.)', 'Glaciers'],
  ['Glaciers [1/2]', 'Glaciers'],
  ['continue…', null],
  ['Review: Glaciers', 'Glaciers'],
  ['THE AGE OF THE EARTH', 'The Age of the Earth'],
  ['DNA', 'DNA'],
  ['Introduction', null],
  ['Week 3', null],
])('the subject of heading "%s" is %s', (heading, expectedSubject) => {
  expect(getHeadingSubject(heading)).toBe(expectedSubject);
});

test.each([
  ['its first heading', 'scan_004.pdf', ['Chapter 2: Rivers'], 'Rivers'],
  ['the heading below a course name', 'deck.pdf', ['GEO101 Earth Science', 'Rivers'], 'Rivers'],
  ['its file name without a heading', 'river-notes_week-2.txt', [null], 'River notes week 2'],
  ['its file name under a generic heading', 'Rivers (1).docx', ['Overview'], 'Rivers'],
])('a material is titled by %s', (_description, fileName, headings, expectedTitle) => {
  const passages = headings.map((heading) => ({ heading }));

  expect(getMaterialTitle(fileName, passages)).toBe(expectedTitle);
});

test('a title fits a record', () => {
  expect(getMaterialTitle('x.txt', [{ heading: 'Rivers '.repeat(50) }]).length).toBeLessThan(120);
});

test.each(['mRNA', 'pH', 'p-value'])('capitalize leaves the symbol %s unchanged', (symbol) => {
  expect(capitalize(symbol)).toBe(symbol);
});

import { expect, test } from 'vitest';
import {
  buildHeading,
  buildListItem,
  buildParagraph,
  buildPassages,
  buildTable,
} from '../../../../test/blocks';
import { splitIntoSentences } from './sentences';

function listTexts(...blocks) {
  return buildPassages(blocks)
    .flatMap(splitIntoSentences)
    .map(({ text }) => text);
}

test.each([
  ['Dr. Lee teaches. She is kind.', ['Dr. Lee teaches.', 'She is kind.']],
  ['Is that clear?So we go on.', ['Is that clear?', 'So we go on.']],
  ['Open 9:30 am.-11:00 am. daily', ['Open 9:30 am.-11:00 am. daily']],
])('splits %j', (text, expected) => {
  expect(listTexts(buildParagraph(text))).toEqual(expected);
});

test('cuts speech without punctuation between words', () => {
  const text = 'and then the ice moves '.repeat(30).trim();

  const texts = listTexts(buildParagraph(text));

  expect(texts).toHaveLength(2);
  expect(texts.join(' ')).toBe(text);
});

test("returns a table's rows without its header", () => {
  const table = buildTable([
    ['Rock', 'Type', 'Color'],
    ['Basalt', 'Igneous', 'Black'],
  ]);

  expect(listTexts(table)).toEqual(['Basalt | Igneous | Black']);
});

test('omits a promise to explain something later', () => {
  expect(listTexts(buildParagraph('Ice flows. We will soon see why.'))).toEqual(['Ice flows.']);
});

test('omits learning objectives but keeps the text under their heading', () => {
  const blocks = [
    buildHeading('Learning Objectives'),
    buildListItem('Calculate the age of a rock'),
    buildParagraph('Rocks age slowly.'),
  ];

  expect(listTexts(...blocks)).toEqual(['Rocks age slowly.']);
});

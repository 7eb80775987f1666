import { expect, test } from 'vitest';
import {
  buildHeading,
  buildListItem,
  buildParagraph,
  buildPassages,
  buildTable,
} from '../../../../test/blocks';
import { groupIntoExcerpts } from './excerpts';
import { formatExcerpts } from './formatExcerpts';
import { splitIntoSentences } from './sentences';

function formatBlocks(...blocks) {
  return formatExcerpts(groupIntoExcerpts(buildPassages(blocks).flatMap(splitIntoSentences)));
}

test('emphasizes the whole word where a bold term first occurs', () => {
  const paragraph = buildParagraph('Most faults are old. One fault is new.', {
    boldTerms: ['fault'],
  });

  expect(formatBlocks(paragraph)).toBe('Most **faults** are old. One fault is new.');
});

test('removes a connective only where the previous sentence is absent', () => {
  expect(formatBlocks(buildParagraph('However, ice flows. However, it is slow.'))).toBe(
    'Ice flows. However, it is slow.',
  );
});

test('removes a figure reference', () => {
  expect(formatBlocks(buildParagraph('Ice flows (Figure 2.4).'))).toBe('Ice flows.');
});

test('breaks long prose into paragraphs', () => {
  const sentence = `The ice ${'very '.repeat(35)}slowly flows.`;

  expect(formatBlocks(buildParagraph(`${sentence} ${sentence}`))).toBe(
    `${sentence}\n\n${sentence}`,
  );
});

test('shows a nested list under its heading', () => {
  const blocks = [
    buildHeading('2.1 Faults'),
    buildListItem('Normal'),
    buildListItem('Under tension', { depth: 1 }),
  ];

  expect(formatBlocks(...blocks)).toBe('**Faults**\n\n- Normal\n  - Under tension');
});

test('shows the heading of consecutive slides once', () => {
  const blocks = [
    buildHeading('Faults'),
    buildListItem('Normal'),
    buildHeading('Faults'),
    buildListItem('Reverse'),
  ];

  expect(formatBlocks(...blocks)).toBe('**Faults**\n\n- Normal\n\n- Reverse');
});

test("labels a row's cells with their column headers", () => {
  expect(
    formatBlocks(
      buildTable([
        ['Date', 'Topic', 'Due'],
        ['Mar 3', '', 'Map'],
      ]),
    ),
  ).toBe('- Date: Mar 3 · Due: Map');
});

test('escapes Markdown in headings and text', () => {
  expect(formatBlocks(buildHeading('a*b'), buildListItem('![x](y) <b>'))).toBe(
    '**a\\*b**\n\n- !\\[x\\](y) \\<b\\>',
  );
});

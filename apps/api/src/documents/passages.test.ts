import { expect, test } from 'vitest';
import { buildHeading, buildParagraph, buildTable } from '../../test/blocks';
import { splitIntoPassages } from './passages';

function splitParagraph(text: string) {
  return splitIntoPassages([buildParagraph(text)]).map((passage) => passage.text);
}

test('starts a passage at each page, under the preceding heading', () => {
  const [firstPage, secondPage] = [1, 2].map((value) => ({ location: { kind: 'page', value } }));

  const passages = splitIntoPassages([
    buildHeading('Tides', firstPage),
    buildParagraph('The moon pulls.', firstPage),
    buildParagraph('So does the sun.', secondPage),
  ]);

  expect(passages).toMatchObject([
    { heading: 'Tides', text: 'The moon pulls.', ...firstPage },
    { heading: 'Tides', text: 'So does the sun.', ...secondPage },
  ]);
});

test.each([' ', ''])('splits a long paragraph at sentence ends followed by %j', (separator) => {
  const text = Array(100).fill('Today Dr. Okafor measured 2.5 meters of tide.').join(separator);

  const texts = splitParagraph(text);

  expect(texts).toEqual(Array(5).fill(expect.stringMatching(/^Today .{1,1000} tide\.$/)));
  expect(texts.join(separator)).toBe(text);
});

test('splits text without punctuation between words', () => {
  const text = Array(500).fill('and then').join(' ');

  const texts = splitParagraph(text);

  expect(texts).toHaveLength(5);
  expect(texts.join(' ')).toBe(text);
});

test('never splits a surrogate pair', () => {
  const texts = splitParagraph(`a${'🌊'.repeat(1500)}`);

  expect(texts).toEqual([`a${'🌊'.repeat(999)}`, '🌊'.repeat(501)]);
});

test('splits a very long table between rows', () => {
  const rows = Array.from({ length: 5000 }, (_, index) => ['Day', String(1000 + index)]);

  const passages = splitIntoPassages([buildTable(rows)]);

  expect(passages.map((passage) => passage.blocks)).toEqual(
    [0, 2000, 4000].map((start) => [buildTable(rows.slice(start, start + 2000))]),
  );
});

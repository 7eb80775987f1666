import { expect, test } from 'vitest';
import { drawLines, extractDrawnPages } from '../../../test/pdfLayoutFixtures';
import { getBlockText } from '../blocks';

/** It reaches the right margin. */
const FULL_LINE = 'Every living cell is enclosed by a thin and flexible layer, and';

async function extractTexts(...pages) {
  return (await extractDrawnPages(...pages)).map(getBlockText);
}

test('joins the wrapped lines of a paragraph', async () => {
  const blocks = await extractDrawnPages(drawLines([FULL_LINE, 'DNA stays inside it.']));

  expect(blocks).toEqual([
    {
      type: 'paragraph',
      text: `${FULL_LINE} DNA stays inside it.`,
      boldTerms: [],
      location: { kind: 'page', value: 1 },
    },
  ]);
});

test('joins a bullet that wraps in a narrow text box', async () => {
  const texts = await extractTexts([
    { text: '- Found in Chile,', x: 72, y: 200 },
    { text: 'Peru and Japan', x: 86, y: 214 },
  ]);

  expect(texts).toEqual(['Found in Chile, Peru and Japan']);
});

test('keeps short lines apart', async () => {
  const lines = ['Cell biology', 'Room 204'];

  expect(await extractTexts(drawLines(lines))).toEqual(lines);
});

test('keeps dated entries apart when one fills its line', async () => {
  const lines = ['Sep 1: Membranes, organelles and the origin of the first cells', 'Sep 3: Quiz 1'];

  expect(await extractTexts(drawLines(lines))).toEqual(lines);
});

test('rejoins a word that is hyphenated at a line break', async () => {
  const [text] = await extractTexts(drawLines([`${FULL_LINE} mem-`, 'branes fold.']));

  expect(text).toContain('and membranes fold');
});

test('keeps the hyphen of a word that is hyphenated elsewhere', async () => {
  const [text] = await extractTexts(drawLines([`${FULL_LINE} long-`, 'term use is long-term.']));

  expect(text).toContain('and long-term use');
});

test('ranks headings by font size, with bold body text last', async () => {
  const blocks = await extractDrawnPages([
    { text: 'Cells', x: 72, y: 100, size: 22 },
    { text: 'Membranes', x: 72, y: 140, size: 16 },
    { text: 'Lipids', x: 72, y: 170, isBold: true },
    ...drawLines([FULL_LINE]),
  ]);

  expect(blocks.map((block) => block.level)).toEqual([1, 2, 3, undefined]);
});

test('reports the bold terms of a paragraph', async () => {
  const blocks = await extractDrawnPages([
    { text: 'Osmosis', x: 72, y: 200, isBold: true },
    { text: 'moves water.', x: 130, y: 200 },
  ]);

  expect(blocks).toMatchObject([{ text: 'Osmosis moves water.', boldTerms: ['Osmosis'] }]);
});

test('keeps a superscript in its line', async () => {
  const page = [
    { text: 'May 4', x: 72, y: 200 },
    { text: 'th', x: 108, y: 194, size: 8 },
  ];

  expect(await extractTexts(page)).toEqual(['May 4th']);
});

test('nests list items by their indentation', async () => {
  const blocks = await extractDrawnPages([
    { text: '• Plants', x: 72, y: 200 },
    { text: '• Ferns', x: 100, y: 214 },
  ]);

  expect(blocks).toMatchObject([
    { type: 'listItem', text: 'Plants', depth: 0 },
    { type: 'listItem', text: 'Ferns', depth: 1 },
  ]);
});

test('reads the left column before the right one', async () => {
  const left = Array(20).fill('Words in the left column.');
  const right = Array(20).fill('Words in the right column.');

  const texts = await extractTexts([...drawLines(left), ...drawLines(right, { x: 320 })]);

  expect(texts).toEqual([left.join(' '), right.join(' ')]);
});

test('omits running headers and page numbers', async () => {
  const pages = [1, 2, 3].map((pageNumber) => [
    { text: `Biology notes, page ${pageNumber}`, x: 72, y: 40 },
    { text: 'Body text.', x: 72, y: 300 },
    { text: String(pageNumber), x: 300, y: 760 },
  ]);

  expect(await extractTexts(...pages)).toEqual(Array(3).fill('Body text.'));
});

test('keeps body text that repeats on every page', async () => {
  const pages = [1, 2].map((pageNumber) => drawLines([`Worksheet ${pageNumber}`], { y: 112 }));

  expect(await extractTexts(...pages)).toEqual(['Worksheet 1', 'Worksheet 2']);
});

test('omits a diagonal watermark', async () => {
  const page = [
    { text: 'DRAFT', x: 150, y: 500, size: 80, angle: 45 },
    ...drawLines(['Body text.']),
  ];

  expect(await extractTexts(page)).toEqual(['Body text.']);
});

test('reads a page whose text is turned sideways', async () => {
  const page = [
    { text: 'First line.', x: 200, y: 700, angle: 90 },
    { text: 'Second line.', x: 240, y: 700, angle: 90 },
  ];

  expect(await extractTexts(page)).toEqual(['First line.', 'Second line.']);
});

test('completes a sentence across a page break and leaves the rest on its page', async () => {
  const blocks = await extractDrawnPages(
    drawLines([FULL_LINE]),
    drawLines(['water crosses it. Salt does not.']),
  );

  expect(blocks).toMatchObject([
    { text: `${FULL_LINE} water crosses it.`, location: { value: 1 } },
    { text: 'Salt does not.', location: { value: 2 } },
  ]);
});

test('returns no blocks for a page without text', async () => {
  expect(await extractDrawnPages([])).toEqual([]);
});

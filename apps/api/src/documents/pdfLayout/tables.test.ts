import { expect, test } from 'vitest';
import { drawGrid, drawLines, drawRow, extractDrawnPages } from '../../../test/pdfLayoutFixtures';

const BORDER_XS = [70, 170, 320, 450];
const TEXT_XS = [75, 175, 325];

async function extractRows(shapes) {
  const blocks = await extractDrawnPages(shapes.flat());
  return blocks.flatMap((block) => block.rows ?? []);
}

test('rebuilds a ruled table with wrapped and empty cells', async () => {
  const rows = await extractRows([
    drawGrid(BORDER_XS, [200, 240, 280]),
    drawRow(['Sep 1', 'Membranes and cell\nwalls', ''], TEXT_XS, 215),
    drawRow(['Sep 3', 'Enzymes', 'Quiz 1\nLab 2'], TEXT_XS, 255),
  ]);

  expect(rows).toEqual([
    ['Sep 1', 'Membranes and cell walls', ''],
    ['Sep 3', 'Enzymes', 'Quiz 1\nLab 2'],
  ]);
});

test('puts the text of a vertically merged cell in its first row', async () => {
  const rows = await extractRows([
    drawGrid(BORDER_XS, [200, 280]),
    { from: [170, 230], to: [450, 230] },
    { text: 'Week 1', x: 75, y: 245 },
    drawRow(['', 'Cells', 'Lab 1'], TEXT_XS, 218),
    drawRow(['', 'Enzymes', 'Quiz 1'], TEXT_XS, 260),
  ]);

  expect(rows.map((row) => row[0])).toEqual(['Week 1', '']);
});

test('splits a row that has no vertical rules at the columns of its header', async () => {
  const rows = await extractRows([
    drawGrid(BORDER_XS, [200, 240]),
    drawGrid([70, 450], [240, 280]),
    drawRow(['Date', 'Topic', 'Due'], TEXT_XS, 215),
    drawRow(['Sep 3', 'Enzymes', 'Quiz 1'], TEXT_XS, 255),
  ]);

  expect(rows[1]).toEqual(['Sep 3', 'Enzymes', 'Quiz 1']);
});

test('splits a ruled row that has a line for each date', async () => {
  const rows = await extractRows([
    drawGrid(BORDER_XS, [200, 240]),
    drawRow(['Sep 1\nSep 3', 'Cells\nEnzymes', '\nQuiz 1'], TEXT_XS, 215),
  ]);

  expect(rows).toEqual([
    ['Sep 1', 'Cells', ''],
    ['Sep 3', 'Enzymes', 'Quiz 1'],
  ]);
});

test('joins a date that a narrow cell breaks between its digits', async () => {
  const rows = await extractRows([
    drawGrid([70, 110, 320, 450], [200, 240]),
    drawRow(['10/2\n1', 'Cells', 'Quiz 1'], [75, 125, 325], 215),
  ]);

  expect(rows).toEqual([['10/21', 'Cells', 'Quiz 1']]);
});

test('rebuilds a table without rules from the alignment of its text', async () => {
  const rows = await extractRows([
    drawRow(['Date', 'Topic', 'Due'], TEXT_XS, 200),
    drawRow(['Sep 1', 'Membranes and cell\nwalls', ''], TEXT_XS, 216),
    drawRow(['Sep 3', '', 'Essay 1'], TEXT_XS, 246),
  ]);

  expect(rows).toEqual([
    ['Date', 'Topic', 'Due'],
    ['Sep 1', 'Membranes and cell walls', ''],
    ['Sep 3', '', 'Essay 1'],
  ]);
});

test('keeps a vertically centered date with all lines of its row', async () => {
  const rows = await extractRows([
    drawRow(['Sep 1', 'Cell structure'], TEXT_XS, 200),
    drawRow(['\nSep 3', 'Quiz 1\nGenes\nLab 2'], TEXT_XS, 216),
  ]);

  expect(rows[1]).toEqual(['Sep 3', 'Quiz 1\nGenes\nLab 2']);
});

test('does not take a frame around text for a table', async () => {
  expect(
    await extractRows([drawGrid([60, 500], [180, 240]), drawLines(['Note', 'Bring goggles.'])]),
  ).toEqual([]);
});

test('does not take a numbered list for a table', async () => {
  const items = [
    drawRow(['1.', 'Observe'], [72, 110], 200),
    drawRow(['2.', 'Predict'], [72, 110], 214),
  ];

  expect(await extractRows(items)).toEqual([]);
});

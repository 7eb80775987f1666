import { expect, test } from 'vitest';
import { drawLines, drawRow, extractDrawnPages } from '../../../test/pdfLayoutFixtures';
import { getBlockText } from '../blocks';

const TITLES = ['Waves', 'Tides', 'Dunes', 'Reefs', 'Cliffs', 'Lagoons'];

test.each([4, 6])('reads a handout of %i slides one slide at a time', async (slideCount) => {
  const titles = TITLES.slice(0, slideCount);
  const shapes = titles.flatMap((title, index) =>
    drawLines([title, '- Shaped by the sea'], {
      x: 50 + (index % 2) * 300,
      y: 100 + Math.floor(index / 2) * (1500 / slideCount),
    }),
  );

  const blocks = await extractDrawnPages(shapes);

  expect(blocks.map(getBlockText)).toEqual(titles.flatMap((title) => [title, 'Shaped by the sea']));
});

test('does not take a two-column table for a handout', async () => {
  const rows = Array.from({ length: 30 }, (_, index) => [`Sample ${index}`, 'Fine sand']);

  const blocks = await extractDrawnPages(
    rows.flatMap((cells, index) => drawRow(cells, [72, 350], 100 + index * 20)),
  );

  expect(blocks).toMatchObject([{ type: 'table', rows }]);
});

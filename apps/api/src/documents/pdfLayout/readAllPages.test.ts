import { expect, test } from 'vitest';
import { drawGrid, drawRow, extractDrawnPages } from '../../../test/pdfLayoutFixtures';
import { MIN_PARALLEL_PAGE_COUNT } from './readAllPages';

test('reads each page of a long document once, in order', async () => {
  const pageNumbers = Array.from({ length: MIN_PARALLEL_PAGE_COUNT + 1 }, (_, index) => index + 1);
  const pages = pageNumbers.map((pageNumber) => [
    ...drawGrid([70, 200, 400], [180, 210, 240]),
    ...drawRow([`Week ${pageNumber}`, 'Tides'], [75, 205], 200),
    ...drawRow([`Lab ${pageNumber}`, 'Waves'], [75, 205], 230),
  ]);

  const blocks = await extractDrawnPages(...pages);

  expect(blocks.flatMap((block) => block.rows)).toEqual(
    pageNumbers.flatMap((pageNumber) => [
      [`Week ${pageNumber}`, 'Tides'],
      [`Lab ${pageNumber}`, 'Waves'],
    ]),
  );
});

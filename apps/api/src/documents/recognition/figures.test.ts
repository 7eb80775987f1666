import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { buildPdf, buildPhoto } from '../../../test/pageFiles';
import { withTemporaryFile } from '../../storage/temporaryFile';
import { isIllustration } from './figures';
import { renderPdfPage } from './renderPdfPage';

const MAP_LABELS = ['Library\t\tGym'];
const SCHEDULE = ['March 3\tRivers\tField report', 'March 10\tGlaciers\tProblem set'];
const FIGURE_PAGE = { stamp: 'GEOL 101', imageSize: 400 };

async function checkPage(picture: Buffer, options: object) {
  const pdf = await buildPdf([picture], options);
  return withTemporaryFile(Readable.from(pdf), async (filePath) =>
    isIllustration(filePath, 1, await renderPdfPage(filePath, 1)),
  );
}

test('takes a figure with a few labels for an illustration', async () => {
  expect(await checkPage(buildPhoto(MAP_LABELS), FIGURE_PAGE)).toBe(true);
});

test.each([0, 90])(
  'does not take a schedule that is pasted at %i degrees for one',
  async (degrees) => {
    expect(await checkPage(buildPhoto(SCHEDULE, { degrees }), FIGURE_PAGE)).toBe(false);
  },
);

test('does not take a stamped scan with a few words for one', async () => {
  expect(await checkPage(buildPhoto(MAP_LABELS), { stamp: 'Scanned on a phone' })).toBe(false);
});

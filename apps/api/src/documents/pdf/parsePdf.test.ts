import { expect, test } from 'vitest';
import { buildPdf, buildPhoto } from '../../../test/pageFiles';
import { parsePdf } from './parsePdf';

const SCAN = buildPhoto(['Tides rise twice a day.']);

test('selects scanned pages for recognition, but not short or blank ones', async () => {
  const { scannedPageNumbers } = await parsePdf(await buildPdf(['Chapter One', SCAN, '']));

  expect(scannedPageNumbers).toEqual([2]);
});

test("selects a scanned page that has a scanner app's stamp", async () => {
  const { scannedPageNumbers } = await parsePdf(
    await buildPdf([SCAN], { stamp: 'Scanned on a phone' }),
  );

  expect(scannedPageNumbers).toEqual([1]);
});

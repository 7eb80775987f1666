import { Readable } from 'node:stream';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildPhoto } from '../../../test/pageFiles';
import { withTemporaryFile } from '../../storage/temporaryFile';
import { getBlockText } from '../blocks';
import { recognizePage } from './recognizePage';

const LINES = [
  'A glacier forms where more snow falls during winter than melts',
  'during summer. Over many years the lower layers become dense',
  'and turn into solid blocks. Gravity then pulls the whole mass down',
  'the valley, where loose stones scrape long grooves into the floor',
  'and pile into ridges that remain after the climate warms again.',
];

function recognizePhoto(photo: Buffer) {
  return withTemporaryFile(Readable.from(photo), (filePath) => recognizePage(filePath, 'png', 1));
}

test.each([
  ['sideways', { degrees: 90 }],
  ['upside down', { degrees: 180 }],
  ['skewed', { degrees: -17 }],
  ['half in shadow', { paper: ['#f4f0e8', '#585450'], ink: '#181818' }],
  ['curved', { curvature: 0.0003 }],
  ['light on dark', { paper: ['#203028', '#203028'], ink: 'white' }],
])('reads a page that is %s', async (_name, options) => {
  const blocks = await recognizePhoto(buildPhoto(LINES, options));

  expect(blocks.map(getBlockText).join(' ')).toBe(LINES.join(' '));
});

test('keeps the rows of a photographed schedule together', async () => {
  const rows = [
    ['Date', 'Topic', 'Due'],
    ['March 3', 'Rivers', 'Field report'],
    ['March 10', 'Glaciers', 'Problem set'],
    ['March 24', 'Deserts', 'Midterm exam'],
  ];

  const blocks = await recognizePhoto(
    buildPhoto(
      rows.map((row) => row.join('\t')),
      { degrees: 4 },
    ),
  );

  expect(blocks).toMatchObject([{ type: 'table', rows }]);
});

test('finds no text in an image of one pixel', async () => {
  const photo = await sharp(buildPhoto([])).resize(1, 1).png().toBuffer();

  expect(await recognizePhoto(photo)).toEqual([]);
});

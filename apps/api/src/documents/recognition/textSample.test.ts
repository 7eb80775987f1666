import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildPhoto } from '../../../test/pageFiles';
import { convertToPageImage } from './pageImages';
import { findTextSample } from './textSample';

test('samples the text below a picture that has more strokes', async () => {
  const text = await convertToPageImage(
    sharp(buildPhoto(Array(3).fill('Tides rise twice a day.'))),
  );
  const hatching = Uint8Array.from(text.pixels, (_, index) => (index % 7 === 0 ? 0 : 255));
  const page = { ...text, pixels: Buffer.concat([hatching, text.pixels]), height: 2 * text.height };

  const { top, height } = findTextSample(page);

  const textCenter = 1.5 * text.height;
  expect(Math.abs(top + height / 2 - textCenter)).toBeLessThan(height / 2);
});

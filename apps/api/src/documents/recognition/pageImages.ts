import { readFile } from 'node:fs/promises';
import { createCanvas } from '@napi-rs/canvas';
import sharp, { type Region, type Sharp } from 'sharp';
import { DocumentError } from '../documentError';
import { assertWithinLimit, DOCUMENT_LIMITS } from '../limits';
import { withPdfDocument } from '../pdf/withPdfDocument';

/** About 250 pixels an inch on a letter-size page. */
const LONG_SIDE_PIXELS = 2750;
const MAX_ENLARGEMENT = 2;
export const MAX_INK_LEVEL = 128;

sharp.cache(false);

/** One byte a pixel. */
export interface PageImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function openPageImage({ pixels, width, height }: PageImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

function throwDecodeError(error: unknown): never {
  throw new DocumentError('file_corrupt', 'The image cannot be decoded', { cause: error });
}

export async function convertToPageImage(image: Sharp): Promise<PageImage> {
  const { data, info } = await image
    .flatten({ background: 'white' })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodeError);
  return { pixels: data, width: info.width, height: info.height };
}

/** Rotates clockwise, and enlarges the page to hold its corners. */
export async function rotatePage(image: PageImage, degrees: number): Promise<PageImage> {
  if (degrees === 0) return image;
  return convertToPageImage(openPageImage(image).rotate(degrees, { background: 'white' }));
}

export function cropPage(image: PageImage, region: Region): Promise<PageImage> {
  return convertToPageImage(openPageImage(image).extract(region));
}

/** Reads the header only, and throws if the photo is over the pixel limit. */
export async function measurePhoto(filePath: string): Promise<{ width: number; height: number }> {
  const { width, height } = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodeError);
  assertWithinLimit('pixelCount', width * height);
  return { width, height };
}

export async function loadPhoto(filePath: string): Promise<PageImage> {
  const { width, height } = await measurePhoto(filePath);
  const longSide = Math.min(LONG_SIDE_PIXELS, MAX_ENLARGEMENT * Math.max(width, height));
  // Some phones write JPEG files that decode in full, with a warning.
  const photo = sharp(filePath, { failOn: 'truncated' }).autoOrient();
  return convertToPageImage(photo.resize(longSide, longSide, { fit: 'inside' }));
}

export async function renderPdfPage(filePath: string, pageNumber: number): Promise<PageImage> {
  return withPdfDocument(
    await readFile(filePath),
    async (document) => {
      const page = await document.getPage(pageNumber);
      const size = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({
        scale: LONG_SIDE_PIXELS / Math.max(size.width, size.height),
      });
      const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
      await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
      const { width, height } = canvas;
      return convertToPageImage(sharp(canvas.data(), { raw: { width, height, channels: 4 } }));
    },
    DOCUMENT_LIMITS.pixelCount.max,
  );
}

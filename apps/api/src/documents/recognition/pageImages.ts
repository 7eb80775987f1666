import sharp, { type Region, type Sharp } from 'sharp';
import { DocumentError } from '../documentError';
import { assertWithinLimit } from '../limits';

/** About 250 pixels an inch on a letter-size page. */
export const LONG_SIDE_PIXELS = 2750;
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

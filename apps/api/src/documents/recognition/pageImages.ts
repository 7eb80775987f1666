import { readFile } from 'node:fs/promises';
import { createCanvas } from '@napi-rs/canvas';
import sharp, { type Sharp } from 'sharp';
import { DocumentError } from '../documentError';
import { assertWithinLimit, DOCUMENT_LIMITS } from '../limits';
import { withPdfDocument } from '../pdf/withPdfDocument';

/** About 250 pixels an inch on a letter-size page. */
const LONG_SIDE_PIXELS = 2750;
const MAX_ENLARGEMENT = 2;
const MAX_DARK_BACKGROUND_LEVEL = 100;
/** The background is the median of a window that is about two text lines high. */
const BACKGROUND_REDUCTION = 6;
const BACKGROUND_WINDOW_PIXELS = 15;
/** A pixel with this share of the background level is white, which removes the paper's grain. */
const WHITE_RATIO = 0.93;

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

/** True for a blackboard or a dark slide: most pixels are dark, and the text raises the mean. */
function hasLightText(pixels: Uint8Array): boolean {
  const samples = Uint8Array.from(
    { length: Math.ceil(pixels.length / 101) },
    (_, index) => pixels[index * 101] ?? 0,
  ).sort();
  const median = samples[samples.length >> 1] ?? 0;
  const upperQuintile = samples[Math.floor(samples.length * 0.8)] ?? 0;
  const mean = samples.reduce((sum, level) => sum + level, 0) / samples.length;
  return upperQuintile < MAX_DARK_BACKGROUND_LEVEL && mean > median;
}

async function convertToPageImage(image: Sharp): Promise<PageImage> {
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

function getThumbnailLength(length: number): number {
  return Math.max(BACKGROUND_WINDOW_PIXELS, Math.ceil(length / BACKGROUND_REDUCTION));
}

/** Returns dark text on white: dividing by the local background level removes shadows and fills. */
export async function flattenLighting({ pixels, width, height }: PageImage): Promise<PageImage> {
  const darkTextPixels = hasLightText(pixels) ? pixels.map((level) => 255 - level) : pixels;
  const thumbnail = await convertToPageImage(
    openPageImage({ pixels: darkTextPixels, width, height }).resize(
      getThumbnailLength(width),
      getThumbnailLength(height),
      { fit: 'fill', kernel: 'nearest' },
    ),
  );
  const smoothThumbnail = await convertToPageImage(
    openPageImage(thumbnail).median(BACKGROUND_WINDOW_PIXELS),
  );
  const background = await convertToPageImage(
    openPageImage(smoothThumbnail).resize(width, height, { fit: 'fill', kernel: 'linear' }),
  );
  const flatPixels = darkTextPixels.map((level, index) => {
    const brightness = (level + 1) / (WHITE_RATIO * ((background.pixels[index] ?? 0) + 1));
    // Squaring darkens hairlines, such as the slash of a date, so that thresholding keeps them.
    return 255 * Math.min(1, brightness * brightness);
  });
  return { pixels: flatPixels, width, height };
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

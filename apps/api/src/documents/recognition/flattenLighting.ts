import { convertToPageImage, openPageImage, type PageImage } from './pageImages';

const MAX_DARK_BACKGROUND_LEVEL = 100;
/** The background is the median of a window that is about two text lines high. */
const BACKGROUND_REDUCTION = 6;
const BACKGROUND_WINDOW_PIXELS = 15;
/** A pixel with this share of the background level is white, which removes the paper's grain. */
const WHITE_RATIO = 0.93;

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

function getThumbnailLength(length: number): number {
  return Math.max(BACKGROUND_WINDOW_PIXELS, Math.ceil(length / BACKGROUND_REDUCTION));
}

function divideByBackground(pixels: Uint8Array, background: Uint8Array): Uint8Array {
  const flatPixels = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    const brightness = ((pixels[index] ?? 0) + 1) / (WHITE_RATIO * ((background[index] ?? 0) + 1));
    // Squaring darkens hairlines, such as the slash of a date, so that thresholding keeps them.
    flatPixels[index] = 255 * Math.min(1, brightness * brightness);
  }
  return flatPixels;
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
  return { pixels: divideByBackground(darkTextPixels, background.pixels), width, height };
}

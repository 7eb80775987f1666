import type { Box } from '../pdfLayout/geometry';
import type { PageImage } from './pageImages';

/** A rule's pixel is darker than the pixels at this distance on both of its sides. */
const SIDE_DISTANCE_PIXELS = 6;
const MIN_CONTRAST_RATIO = 0.88;

function isRulePixel(pixels: Uint8Array, offset: number, sideOffset: number): boolean {
  const level = pixels[offset] ?? 0;
  return (
    level < MIN_CONTRAST_RATIO * (pixels[offset - sideOffset] ?? 0) &&
    level < MIN_CONTRAST_RATIO * (pixels[offset + sideOffset] ?? 0)
  );
}

/** Scans rows, or columns if `isVertical`, for runs of dark pixels. */
function findRulesOnAxis(
  { pixels, width, height }: PageImage,
  minLength: number,
  isVertical: boolean,
): Box[] {
  const [lineCount, lineLength] = isVertical ? [width, height] : [height, width];
  const [lineStride, pixelStride] = isVertical ? [1, width] : [width, 1];
  const sideOffset = SIDE_DISTANCE_PIXELS * lineStride;
  const rules: Box[] = [];
  for (let line = SIDE_DISTANCE_PIXELS; line < lineCount - SIDE_DISTANCE_PIXELS; line += 1) {
    let start = 0;
    for (let end = 0; end <= lineLength; end += 1) {
      const offset = line * lineStride + end * pixelStride;
      if (end < lineLength && isRulePixel(pixels, offset, sideOffset)) continue;
      if (end - start >= minLength) {
        rules.push(
          isVertical
            ? { left: line, right: line + 1, top: start, bottom: end }
            : { left: start, right: end, top: line, bottom: line + 1 },
        );
      }
      start = end + 1;
    }
  }
  return rules;
}

/** Finds a deskewed page's table borders, in pixels. */
export function findImageRules(image: PageImage, textHeight: number): Box[] {
  // A stem of a letter is shorter than the text's height, and a dash is shorter than twice that.
  return [
    ...findRulesOnAxis(image, 2 * textHeight, false),
    ...findRulesOnAxis(image, 1.1 * textHeight, true),
  ];
}

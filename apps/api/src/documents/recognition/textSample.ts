import type { Region } from 'sharp';
import { MAX_INK_LEVEL, type PageImage } from './pageImages';

/** About four lines of eight words. */
const SAMPLE_WIDTH_PIXELS = 900;
const SAMPLE_HEIGHT_PIXELS = 220;
/** Less than the height of a small letter. */
const ROW_STEP_PIXELS = 8;

function countStrokes(row: Uint8Array): number {
  let strokeCount = 0;
  let previousLevel = 0;
  for (const level of row) {
    if (level < MAX_INK_LEVEL && previousLevel >= MAX_INK_LEVEL) strokeCount += 1;
    previousLevel = level;
  }
  return strokeCount;
}

/**
 * A pixel row crosses many strokes in a line of text, and none between two lines. In a picture or
 * a table's borders, the count changes little from row to row, and jumps one way at an edge.
 */
function scoreRegion({ pixels, width }: PageImage, region: Region): number {
  let riseScore = 0;
  let fallScore = 0;
  let previousCount: number | undefined;
  for (let y = region.top; y < region.top + region.height; y += ROW_STEP_PIXELS) {
    const rowOffset = y * width + region.left;
    const strokeCount = countStrokes(pixels.subarray(rowOffset, rowOffset + region.width));
    const change = strokeCount - (previousCount ?? strokeCount);
    if (change > 0) riseScore += change ** 2;
    else fallScore += change ** 2;
    previousCount = strokeCount;
  }
  return Math.min(riseScore, fallScore);
}

/** Returns the small region of a deskewed page that looks most like horizontal lines of text. */
export function findTextSample(image: PageImage): Region {
  const width = Math.min(SAMPLE_WIDTH_PIXELS, image.width);
  const height = Math.min(SAMPLE_HEIGHT_PIXELS, image.height);
  let best = { region: { left: 0, top: 0, width, height }, score: 0 };
  for (let top = 0; top + height <= image.height; top += SAMPLE_HEIGHT_PIXELS / 2) {
    for (let left = 0; left + width <= image.width; left += SAMPLE_WIDTH_PIXELS / 3) {
      const region = { left, top, width, height };
      const score = scoreRegion(image, region);
      if (score > best.score) best = { region, score };
    }
  }
  return best.region;
}

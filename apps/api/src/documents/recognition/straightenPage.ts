import { getCenter, type Box } from '../pdfLayout/geometry';
import { MAX_INK_LEVEL, type PageImage } from './pageImages';

const PROFILE_BIN_PIXELS = 3;
/** A tile holds a few lines, and a line is nearly straight within it. */
const TILE_PIXELS = 200;
const TILE_SPACING_PIXELS = 100;
const SMOOTHING_PIXELS = 90;
const MIN_INK_SAMPLE_COUNT = 150;
/** How many times sharper than its mean a tile's best profile is, if the tile holds text lines. */
const MIN_TILE_SHARPNESS = 2;
const MIN_CURVED_SLOPE = 0.012;
/** A page with fewer sloping tiles is flat, and resampling would only blur it. */
const MIN_CURVED_TILE_SHARE = 0.35;

const PAGE_SEARCH = { maxDegrees: 45, stepDegrees: 0.1, inkStride: 23 };
const TILE_SEARCH = { maxDegrees: 24, stepDegrees: 0.5, inkStride: 5 };

interface Point {
  x: number;
  y: number;
}

interface TileSlope extends Point {
  slope: number;
  weight: number;
}

/** Returns every `stride`th dark pixel, relative to the corner of `box`. */
function sampleInk({ pixels, width }: PageImage, box: Box, stride: number): Point[] {
  const points: Point[] = [];
  let inkCount = 0;
  for (let y = box.top; y < box.bottom; y += 1) {
    for (let x = box.left; x < box.right; x += 1) {
      if ((pixels[y * width + x] ?? 255) >= MAX_INK_LEVEL) continue;
      inkCount += 1;
      if (inkCount % stride === 0) points.push({ x: x - box.left, y: y - box.top });
    }
  }
  return points;
}

/** Projects the ink along `degrees`. The profile has steep edges if text lines run that way. */
function scoreProfile(points: Point[], extent: number, degrees: number): number {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const profile = new Int32Array(Math.ceil((2 * extent) / PROFILE_BIN_PIXELS));
  for (const { x, y } of points) {
    const bin = Math.floor((extent + y * cosine - x * sine) / PROFILE_BIN_PIXELS);
    profile[bin] = (profile[bin] ?? 0) + 1;
  }
  let score = 0;
  for (let bin = 2; bin < profile.length; bin += 1) {
    const difference = (profile[bin] ?? 0) - (profile[bin - 2] ?? 0);
    score += difference * difference;
  }
  return score;
}

function findLineAngle(
  image: PageImage,
  box: Box,
  { maxDegrees, stepDegrees, inkStride }: typeof PAGE_SEARCH,
): { degrees: number; sharpness: number } {
  const points = sampleInk(image, box, inkStride);
  if (points.length < MIN_INK_SAMPLE_COUNT) return { degrees: 0, sharpness: 0 };
  const extent = box.right - box.left + (box.bottom - box.top);
  const stepCount = Math.round(maxDegrees / stepDegrees);
  const scores = Array.from({ length: 2 * stepCount + 1 }, (_, index) =>
    scoreProfile(points, extent, (index - stepCount) * stepDegrees),
  );
  const bestScore = Math.max(...scores);
  return {
    degrees: (scores.indexOf(bestScore) - stepCount) * stepDegrees,
    sharpness: (bestScore * scores.length) / scores.reduce((sum, score) => sum + score),
  };
}

/** Returns the clockwise angle of the text lines, from -45 to 45 degrees. */
export function measureSkew(image: PageImage): number {
  const box = { left: 0, right: image.width, top: 0, bottom: image.height };
  return findLineAngle(image, box, PAGE_SEARCH).degrees;
}

function measureTileSlopes(image: PageImage, spacingPixels: number): TileSlope[] {
  const tiles: TileSlope[] = [];
  for (let top = 0; top + TILE_PIXELS <= image.height; top += spacingPixels) {
    for (let left = 0; left + TILE_PIXELS <= image.width; left += spacingPixels) {
      const box = { left, right: left + TILE_PIXELS, top, bottom: top + TILE_PIXELS };
      const { degrees, sharpness } = findLineAngle(image, box, TILE_SEARCH);
      if (sharpness <= MIN_TILE_SHARPNESS) continue;
      tiles.push({
        ...getCenter(box),
        slope: Math.tan((degrees * Math.PI) / 180),
        weight: sharpness - MIN_TILE_SHARPNESS,
      });
    }
  }
  return tiles;
}

/** A mean of the tiles' slopes, in which the nearest tiles count most. */
function interpolateSlope(tiles: TileSlope[], x: number, y: number): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const tile of tiles) {
    const falloff = 1 + ((tile.x - x) ** 2 + (tile.y - y) ** 2) / (2 * SMOOTHING_PIXELS) ** 2;
    const weight = tile.weight / (falloff * falloff * falloff * falloff);
    weightedSum += weight * tile.slope;
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

/** Copies into row `rowIndex` the curve that follows the text from the middle of that row. */
function traceRow(
  image: PageImage,
  tiles: TileSlope[],
  rowIndex: number,
  output: Uint8Array,
): void {
  const { pixels, width } = image;
  const middle = width >> 1;
  for (const direction of [-1, 1]) {
    let y = rowIndex;
    let slope = 0;
    for (let x = middle; x >= 0 && x < width; x += direction) {
      if ((x - middle) % TILE_SPACING_PIXELS === 0) {
        slope = interpolateSlope(tiles, x + (direction * TILE_SPACING_PIXELS) / 2, y);
      }
      const upperRow = Math.floor(y);
      const upperLevel = pixels[upperRow * width + x] ?? 255;
      const lowerLevel = pixels[(upperRow + 1) * width + x] ?? 255;
      output[rowIndex * width + x] = upperLevel + (y - upperRow) * (lowerLevel - upperLevel);
      y += direction * slope;
    }
  }
}

function isCurved(image: PageImage): boolean {
  const tiles = measureTileSlopes(image, TILE_PIXELS);
  const curvedTiles = tiles.filter((tile) => Math.abs(tile.slope) >= MIN_CURVED_SLOPE);
  return curvedTiles.length > MIN_CURVED_TILE_SHARE * tiles.length;
}

/** Levels the lines of a deskewed page that curves, as in a book, or was photographed at an angle. */
export function straightenLines(image: PageImage): PageImage {
  if (!isCurved(image)) return image;
  const tiles = measureTileSlopes(image, TILE_SPACING_PIXELS);
  const pixels = new Uint8Array(image.pixels.length);
  for (let rowIndex = 0; rowIndex < image.height; rowIndex += 1)
    traceRow(image, tiles, rowIndex, pixels);
  return { ...image, pixels };
}

import { Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Box, Matrix } from './geometry';
import { getWeightedMode } from './sequences';

const CONTROL_CHARACTERS = /[\p{Cc}\p{Surrogate}\u200B\uFEFF]/gu;
/** Symbol fonts map their bullets to private-use code points. */
const LEADING_SYMBOL = /^\p{Private_Use}/u;
/** Word for macOS maps one hyphen glyph to three characters. */
const TRIPLE_HYPHEN = '-\u00AD\u2010';
const MAX_SKEW_DEGREES = 10;

/** Text in one font on one baseline, which is `bottom`. */
export interface TextRun extends Box {
  text: string;
  fontId: string;
  fontSize: number;
  isBold: boolean;
  /** The position in the content stream, where producers write cell by cell and column by column. */
  streamIndex: number;
}

export interface PageText {
  runs: TextRun[];
  width: number;
  height: number;
  /** Maps PDF coordinates to the coordinates of `runs`. */
  transform: Matrix;
}

function normalizeGlyphs(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, '')
    .replace(LEADING_SYMBOL, '•')
    .replaceAll(TRIPLE_HYPHEN, '-');
}

function getAngle(transform: unknown[]): number {
  const [scaleX, skewY] = transform as Matrix;
  return (Math.atan2(skewY, scaleX) * 180) / Math.PI;
}

function roundToRightAngle(angle: number): number {
  return Math.round(angle / 90) * 90;
}

function isDiagonal(angle: number): boolean {
  return Math.abs(angle - roundToRightAngle(angle)) > MAX_SKEW_DEGREES;
}

/** Turns the page so that most text is upright, and omits diagonal text such as a watermark. */
export async function readTextRuns(page: PDFPageProxy): Promise<PageText> {
  const items = (await page.getTextContent()).items
    .filter((item) => 'str' in item)
    .filter((item) => item.str.trim() !== '' && !isDiagonal(getAngle(item.transform)));
  const rotation = getWeightedMode(
    items.map((item) => [roundToRightAngle(getAngle(item.transform)), item.str.length]),
  );
  const viewport = page.getViewport({ scale: 1 / page.userUnit, rotation });

  const runs = items.map((item, streamIndex): TextRun => {
    const matrix = Util.transform(viewport.transform, item.transform) as Matrix;
    const [, , skewX, scaleY, left, bottom] = matrix;
    const fontSize = Math.hypot(skewX, scaleY);
    const isUpright = roundToRightAngle(getAngle(matrix)) === 0;
    return {
      text: normalizeGlyphs(item.str),
      fontId: item.fontName,
      fontSize,
      isBold: false,
      streamIndex,
      left,
      right: left + (isUpright ? item.width : fontSize),
      top: bottom - fontSize,
      bottom,
    };
  });
  return {
    runs: runs.filter((run) => run.text.trim() !== ''),
    width: viewport.width,
    height: viewport.height,
    transform: viewport.transform as Matrix,
  };
}

import type { Line } from 'tesseract.js';
import { countCharacters, type Block } from '../blocks';
import type { FileFormat } from '../fileFormats';
import { normalizeBlocks } from '../normalizeBlocks';
import { layOutPages } from '../pdfLayout/extractTextLayer';
import { isIllustration } from './figures';
import { flattenLighting } from './flattenLighting';
import { loadPhoto, type PageImage } from './pageImages';
import { convertToPageContent } from './recognizedRuns';
import { listConfidentWords, recognizeLines } from './recognizeLines';
import { renderPdfPage } from './renderPdfPage';
import { straightenLines } from './straightenPage';
import { turnUpright } from './turnUpright';

const MIN_TABLE_SHARE = 0.3;
const MIN_LINE_CONFIDENCE = 85;
/** A word's box can miss the blurred edge of its letters. */
const WORD_MARGIN_PIXELS = 2;
/** A picture or handwriting yields invented words, of which at most this share is confident. */
const MAX_NOISE_SHARE = 0.15;

function convertToBlocks(lines: Line[], image: PageImage, pageNumber: number): Block[] {
  const wordCount = lines.flatMap((line) => line.words).length;
  if (listConfidentWords(lines).length <= MAX_NOISE_SHARE * wordCount) return [];
  return normalizeBlocks(layOutPages([convertToPageContent(lines, image, pageNumber)]));
}

function isTablePage(blocks: Block[]): boolean {
  const tables = blocks.filter((block) => block.type === 'table');
  return countCharacters(tables) > MIN_TABLE_SHARE * countCharacters(blocks);
}

function eraseLines(image: PageImage, lines: Line[]): PageImage {
  const pixels = new Uint8Array(image.pixels);
  for (const { bbox } of lines.flatMap((line) => line.words)) {
    const left = Math.max(0, bbox.x0 - WORD_MARGIN_PIXELS);
    const top = Math.max(0, bbox.y0 - WORD_MARGIN_PIXELS);
    for (let y = top; y < bbox.y1 + WORD_MARGIN_PIXELS; y += 1) {
      pixels.fill(255, y * image.width + left, y * image.width + bbox.x1 + WORD_MARGIN_PIXELS);
    }
  }
  return { ...image, pixels };
}

/** Automatic segmentation finds columns, but skips short table cells, such as dates. */
async function addSkippedCells(image: PageImage, lines: Line[]): Promise<Line[]> {
  const legibleLines = lines.filter((line) => line.confidence >= MIN_LINE_CONFIDENCE);
  const remainingLines = await recognizeLines(eraseLines(image, legibleLines), 'SPARSE_TEXT');
  return [...legibleLines, ...remainingLines].sort((left, right) => left.bbox.y0 - right.bbox.y0);
}

/** Reads a photo, or one page of a PDF, and locates its blocks at `pageNumber`. */
export async function recognizePage(
  filePath: string,
  format: FileFormat,
  pageNumber: number,
): Promise<Block[]> {
  const source = await (format === 'pdf'
    ? renderPdfPage(filePath, pageNumber)
    : loadPhoto(filePath));
  const flatImage = await flattenLighting(source);
  if (format === 'pdf' && (await isIllustration(filePath, pageNumber, flatImage))) return [];

  const image = straightenLines(await turnUpright(flatImage));
  const lines = await recognizeLines(image, 'AUTO');
  const blocks = convertToBlocks(lines, image, pageNumber);
  if (!isTablePage(blocks)) return blocks;

  const completedLines = await addSkippedCells(image, lines);
  return listConfidentWords(completedLines).length > listConfidentWords(lines).length
    ? convertToBlocks(completedLines, image, pageNumber)
    : blocks;
}

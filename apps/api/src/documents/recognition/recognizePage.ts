import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Sharp } from 'sharp';
import tesseract, { type Line, type PSM, type Word, type Worker } from 'tesseract.js';
import { countCharacters, type Block } from '../blocks';
import type { FileFormat } from '../fileFormats';
import { normalizeBlocks } from '../normalizeBlocks';
import { layOutPages } from '../pdfLayout/extractTextLayer';
import {
  flattenLighting,
  loadPhoto,
  openPageImage,
  renderPdfPage,
  rotatePage,
  type PageImage,
} from './pageImages';
import { convertToPageContent } from './recognizedRuns';
import { measureSkew, straightenLines } from './straightenPage';

const LANGUAGE_DIRECTORY = join(
  dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng')),
  '4.0.0_best_int',
);
const ROTATIONS_DEGREES = [0, 90, 270, 180];
/** The share of each side that the first and the second orientation sample cover. */
const SAMPLE_RATIOS = [0.3, 1];
/** Bounds the cost of a page without text, on which every rotation of both samples is read. */
const MAX_SAMPLE_SIDE_PIXELS = 1200;
const MIN_WORD_CONFIDENCE = 85;
/** Text in a wrong orientation yields fewer long, confident words than this. */
const MIN_UPRIGHT_WORD_COUNT = 6;
const MIN_TABLE_SHARE = 0.3;
/** A picture or handwriting yields invented words, of which at most this share is confident. */
const MAX_NOISE_SHARE = 0.15;

interface PageReading {
  blocks: Block[];
  confidentWordCount: number;
}

let workerPromise: Promise<Worker> | undefined;

/** Omits vertical lines, which Tesseract also reads but the layout rules cannot position. */
async function recognizeLines(image: Sharp, mode: PSM): Promise<Line[]> {
  const worker = await (workerPromise ??= tesseract.createWorker('eng', tesseract.OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DIRECTORY,
    cacheMethod: 'none',
  }));
  await worker.setParameters({ tessedit_pageseg_mode: mode, user_defined_dpi: '250' });
  const png = await image.png({ compressionLevel: 0 }).toBuffer();
  const { data } = await worker.recognize(png, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter(({ baseline }) => baseline.x1 - baseline.x0 > Math.abs(baseline.y1 - baseline.y0));
}

function listConfidentWords(lines: Line[]): Word[] {
  return lines
    .flatMap((line) => line.words)
    .filter((word) => word.confidence >= MIN_WORD_CONFIDENCE);
}

function cropCenter(image: PageImage, ratio: number): Sharp {
  const width = Math.ceil(ratio * image.width);
  const height = Math.ceil(ratio * image.height);
  const left = Math.floor((image.width - width) / 2);
  const top = Math.floor((image.height - height) / 2);
  return openPageImage(image)
    .extract({ left, top, width, height })
    .resize(MAX_SAMPLE_SIDE_PIXELS, MAX_SAMPLE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    });
}

/** Returns the page deskewed, in the orientation in which a sample has the most confident words. */
async function turnUpright(image: PageImage): Promise<PageImage> {
  let best = { image, wordCount: 0 };
  for (const ratio of SAMPLE_RATIOS) {
    for (const degrees of ROTATIONS_DEGREES) {
      const turnedImage = await rotatePage(image, degrees);
      const candidate = await rotatePage(turnedImage, -measureSkew(turnedImage));
      const lines = await recognizeLines(cropCenter(candidate, ratio), tesseract.PSM.AUTO);
      const wordCount = listConfidentWords(lines).filter(({ text }) =>
        /\p{L}{4}/u.test(text),
      ).length;
      if (wordCount >= MIN_UPRIGHT_WORD_COUNT) return candidate;
      if (wordCount > best.wordCount) best = { image: candidate, wordCount };
    }
  }
  return best.image;
}

async function readPage(image: PageImage, mode: PSM, pageNumber: number): Promise<PageReading> {
  const lines = await recognizeLines(openPageImage(image), mode);
  const confidentWordCount = listConfidentWords(lines).length;
  const isNoise =
    confidentWordCount <= MAX_NOISE_SHARE * lines.flatMap((line) => line.words).length;
  const blocks = isNoise ? [] : layOutPages([convertToPageContent(lines, image, pageNumber)]);
  return { blocks: normalizeBlocks(blocks), confidentWordCount };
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
  const image = straightenLines(await turnUpright(await flattenLighting(source)));

  const first = await readPage(image, tesseract.PSM.AUTO, pageNumber);
  const tables = first.blocks.filter((block) => block.type === 'table');
  if (countCharacters(tables) < MIN_TABLE_SHARE * countCharacters(first.blocks))
    return first.blocks;
  // Automatic segmentation finds columns, but skips short table cells, such as dates.
  const second = await readPage(image, tesseract.PSM.SPARSE_TEXT, pageNumber);
  return (second.confidentWordCount > first.confidentWordCount ? second : first).blocks;
}

import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Sharp } from 'sharp';
import tesseract, {
  type Line,
  type OutputFormats,
  type Page,
  type PSM,
  type Worker,
} from 'tesseract.js';
import { countCharacters, type Block } from '../blocks';
import type { FileFormat } from '../fileFormats';
import { normalizeBlocks } from '../normalizeBlocks';
import { layOutPages } from '../pdfLayout/extractTextLayer';
import {
  decodeDataUrl,
  flattenLighting,
  loadPhoto,
  openPageImage,
  renderPdfPage,
  type PageImage,
} from './pageImages';
import { convertToPageContent } from './recognizedRuns';

const LANGUAGE_DIRECTORY = join(
  dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng')),
  '4.0.0_best_int',
);
const ROTATIONS_DEGREES = [0, 90, 270, 180];
/** The share of each side that the first and the second orientation sample cover. */
const SAMPLE_RATIOS = [0.3, 1];
const MIN_WORD_CONFIDENCE = 85;
/** Text in a wrong orientation yields fewer confident words than this. */
const MIN_UPRIGHT_WORD_COUNT = 8;
const MIN_TABLE_SHARE = 0.3;
const MIN_CONFIDENT_WORD_SHARE = 0.85;
/** A picture or handwriting yields invented words, of which at most this share is confident. */
const MAX_NOISE_SHARE = 0.15;

interface PageReading {
  blocks: Block[];
  wordCount: number;
  confidentWordCount: number;
}

let workerPromise: Promise<Worker> | undefined;

async function startWorker(): Promise<Worker> {
  const worker = await tesseract.createWorker('eng', tesseract.OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DIRECTORY,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    user_defined_dpi: '250',
    debug_file: '/dev/null',
  });
  return worker;
}

async function recognizeImage(
  image: Sharp,
  mode: PSM,
  output: Partial<OutputFormats> = {},
): Promise<Page> {
  const worker = await (workerPromise ??= startWorker());
  await worker.setParameters({ tessedit_pageseg_mode: mode });
  const png = await image.png({ compressionLevel: 0 }).toBuffer();
  return (await worker.recognize(png, { rotateAuto: true }, { blocks: true, ...output })).data;
}

/** Omits vertical lines, which Tesseract also reads but the layout rules cannot position. */
function listLines({ blocks }: Page): Line[] {
  return (blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter(({ baseline }) => baseline.x1 - baseline.x0 > Math.abs(baseline.y1 - baseline.y0));
}

function listConfidentWords(page: Page): string[] {
  return listLines(page)
    .flatMap((line) => line.words)
    .filter((word) => word.confidence >= MIN_WORD_CONFIDENCE)
    .map((word) => word.text);
}

function cropCenter(image: PageImage, ratio: number): Sharp {
  const width = Math.ceil(ratio * image.width);
  const height = Math.ceil(ratio * image.height);
  const left = Math.floor((image.width - width) / 2);
  const top = Math.floor((image.height - height) / 2);
  return openPageImage(image).extract({ left, top, width, height });
}

/** Returns the rotation at which a sample of the page has the most confident words. */
async function findRotation(image: PageImage): Promise<number> {
  let best = { degrees: 0, wordCount: 0 };
  for (const ratio of SAMPLE_RATIOS) {
    for (const degrees of ROTATIONS_DEGREES) {
      const sample = await recognizeImage(
        cropCenter(image, ratio).rotate(degrees),
        tesseract.PSM.AUTO,
      );
      const wordCount = listConfidentWords(sample).filter((word) => /\p{L}{4}/u.test(word)).length;
      if (wordCount >= MIN_UPRIGHT_WORD_COUNT) return degrees;
      if (wordCount > best.wordCount) best = { degrees, wordCount };
    }
  }
  return best.degrees;
}

async function readBlocks(image: Sharp, mode: PSM, pageNumber: number): Promise<PageReading> {
  const page = await recognizeImage(image, mode, { imageGrey: true });
  const deskewedImage = await decodeDataUrl(page.imageGrey ?? '');
  const content = convertToPageContent(listLines(page), deskewedImage, pageNumber);
  return {
    blocks: normalizeBlocks(layOutPages([content])),
    wordCount: listLines(page).flatMap((line) => line.words).length,
    confidentWordCount: listConfidentWords(page).length,
  };
}

/** Automatic segmentation finds columns, but skips short table cells and breaks curved lines. */
function selectSecondMode({ blocks, wordCount, confidentWordCount }: PageReading): PSM | null {
  const tables = blocks.filter((block) => block.type === 'table');
  if (countCharacters(tables) > MIN_TABLE_SHARE * countCharacters(blocks))
    return tesseract.PSM.SPARSE_TEXT;
  return confidentWordCount <= MIN_CONFIDENT_WORD_SHARE * wordCount
    ? tesseract.PSM.SINGLE_BLOCK
    : null;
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
  const image = await flattenLighting(source);
  const uprightImage = openPageImage(image).rotate(await findRotation(image));

  const first = await readBlocks(uprightImage, tesseract.PSM.AUTO, pageNumber);
  const secondMode = selectSecondMode(first);
  const second = secondMode ? await readBlocks(uprightImage, secondMode, pageNumber) : first;
  const best = second.confidentWordCount > first.confidentWordCount ? second : first;
  return best.confidentWordCount > MAX_NOISE_SHARE * best.wordCount ? best.blocks : [];
}

import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import tesseract, { type Line, type Word, type Worker } from 'tesseract.js';
import { openPageImage, type PageImage } from './pageImages';

const LANGUAGE_DIRECTORY = join(
  dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng')),
  '4.0.0_best_int',
);
const MIN_WORD_CONFIDENCE = 85;

let workerPromise: Promise<Worker> | undefined;

export function createTesseractWorker(): Promise<Worker> {
  return tesseract.createWorker('eng', tesseract.OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DIRECTORY,
    cacheMethod: 'none',
  });
}

/** Omits vertical lines, which Tesseract also reads but the layout rules cannot position. */
export async function recognizeLines(
  image: PageImage,
  segmentationMode: 'AUTO' | 'SPARSE_TEXT',
): Promise<Line[]> {
  const worker = await (workerPromise ??= createTesseractWorker());
  await worker.setParameters({
    tessedit_pageseg_mode: tesseract.PSM[segmentationMode],
    user_defined_dpi: '250',
    // `flattenLighting` leaves dark text only, so Tesseract need not read unclear lines inverted too.
    tessedit_do_invert: '0',
  });
  const png = await openPageImage(image).png({ compressionLevel: 0 }).toBuffer();
  const { data } = await worker.recognize(png, {}, { blocks: true, text: false });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter(({ baseline }) => baseline.x1 - baseline.x0 > Math.abs(baseline.y1 - baseline.y0));
}

export function listConfidentWords(lines: Line[]): Word[] {
  return lines
    .flatMap((line) => line.words)
    .filter((word) => word.confidence >= MIN_WORD_CONFIDENCE);
}

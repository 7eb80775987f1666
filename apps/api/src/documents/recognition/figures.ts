import { readFile } from 'node:fs/promises';
import { isFigurePage } from '../pdf/pageGraphics';
import { withPdfDocument } from '../pdf/withPdfDocument';
import { cropPage, rotatePage, type PageImage } from './pageImages';
import { listConfidentWords, recognizeLines } from './recognizeLines';
import { findTextSample } from './textSample';

/** A wide table is sometimes pasted sideways, but never upside down. */
const FIGURE_ROTATIONS_DEGREES = [0, 90, 270];
/** Low, because reading a drawing only costs time, while skipping a schedule loses deadlines. */
const MIN_SAMPLE_WORD_COUNT = 5;

async function showsText(image: PageImage): Promise<boolean> {
  for (const degrees of FIGURE_ROTATIONS_DEGREES) {
    const page = await rotatePage(image, degrees);
    const lines = await recognizeLines(await cropPage(page, findTextSample(page)), 'SPARSE_TEXT');
    const words = listConfidentWords(lines).filter(({ text }) => /\w/.test(text));
    if (words.length >= MIN_SAMPLE_WORD_COUNT) return true;
  }
  return false;
}

/** True for a figure such as a map or a floor plan, and false for a scan or a pasted schedule. */
export async function isIllustration(
  pdfPath: string,
  pageNumber: number,
  image: PageImage,
): Promise<boolean> {
  const isFigure = await withPdfDocument(await readFile(pdfPath), async (document) =>
    isFigurePage(await document.getPage(pageNumber)),
  );
  return isFigure && !(await showsText(image));
}

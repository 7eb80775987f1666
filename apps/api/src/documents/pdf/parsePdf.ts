import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getBlockText, type ExtractedDocument } from '../blocks';
import { assertWithinLimit } from '../limits';
import { extractTextLayer } from '../pdfLayout/extractTextLayer';
import { withPdfDocument } from './withPdfDocument';

/** A scanner app adds its name, or a library its download notice, as text on top of a scan. */
const MAX_STAMP_LENGTH = 100;
const MIN_STAMPED_SCAN_COVERAGE = 0.6;
const MIN_SCAN_COVERAGE = 0.05;
/** In square points. Text and paths are drawn under transforms that scale areas far less. */
const MIN_IMAGE_AREA = 500;
/** Text that was converted to outlines, or written with a stylus, takes at least this many paths. */
const MIN_OUTLINE_PATH_COUNT = 20;

/**
 * Images are not decoded, so they are measured by their transforms: an image fills the unit square,
 * and its area is the determinant of the current transform.
 */
async function measureGraphics(
  page: PDFPageProxy,
): Promise<{ imageArea: number; pathCount: number }> {
  const { fnArray: operators, argsArray: operands } = await page.getOperatorList();
  const savedDeterminants: number[] = [];
  let determinant = 1;
  let imageArea = 0;
  for (const [index, operator] of operators.entries()) {
    if (operator === OPS.save) savedDeterminants.push(determinant);
    if (operator === OPS.restore) determinant = savedDeterminants.pop() ?? 1;
    if (operator === OPS.transform) {
      const [scaleX, skewY, skewX, scaleY] = operands[index] as [number, number, number, number];
      determinant *= Math.abs(scaleX * scaleY - skewX * skewY);
      if (determinant >= MIN_IMAGE_AREA) imageArea += determinant;
    }
  }
  const pathCount = operators.filter((operator) => operator === OPS.constructPath).length;
  page.cleanup();
  return { imageArea, pathCount };
}

async function isScannedPage(page: PDFPageProxy, hasText: boolean): Promise<boolean> {
  const { width, height } = page.getViewport({ scale: 1 });
  // A short text over a large landscape image is a slide's title, not a stamp.
  if (hasText && width > height) return false;
  const { imageArea, pathCount } = await measureGraphics(page);
  const coverage = imageArea / (width * height);
  return hasText
    ? coverage >= MIN_STAMPED_SCAN_COVERAGE
    : coverage >= MIN_SCAN_COVERAGE || pathCount >= MIN_OUTLINE_PATH_COUNT;
}

export function parsePdf(bytes: Uint8Array): Promise<ExtractedDocument> {
  return withPdfDocument(bytes, async (document) => {
    assertWithinLimit('pageCount', document.numPages);
    const blocks = await extractTextLayer(document);

    const textLengths = new Map<number | undefined, number>();
    for (const block of blocks) {
      const pageNumber = block.location?.value;
      textLengths.set(pageNumber, (textLengths.get(pageNumber) ?? 0) + getBlockText(block).length);
    }
    const scannedPageNumbers: number[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
      const textLength = textLengths.get(pageNumber) ?? 0;
      if (textLength > MAX_STAMP_LENGTH) continue;
      if (await isScannedPage(await document.getPage(pageNumber), textLength > 0)) {
        scannedPageNumbers.push(pageNumber);
        assertWithinLimit('scannedPageCount', scannedPageNumbers.length);
      }
    }
    return { blocks, scannedPageNumbers };
  });
}

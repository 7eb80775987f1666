import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getBlockText, type ExtractedDocument } from '../blocks';
import { assertWithinLimit } from '../limits';
import { extractTextLayer } from '../pdfLayout/extractTextLayer';
import { withPdfDocument } from './withPdfDocument';

/** A scanner app adds its name, or a library its download notice, as text on top of a scan. */
const MAX_STAMP_LENGTH = 100;
const MIN_SCAN_COVERAGE = 0.6;
/** Text that was converted to outlines, or written with a stylus, takes at least this many paths. */
const MIN_OUTLINE_PATH_COUNT = 20;

async function measureGraphics(
  page: PDFPageProxy,
): Promise<{ imageArea: number; pathCount: number }> {
  const { fnArray: operators, argsArray: operands } = await page.getOperatorList();
  const savedScales: number[] = [];
  // An image fills the unit square, so its area is the determinant of the current transform.
  let areaScale = 1;
  let imageArea = 0;
  for (const [index, operator] of operators.entries()) {
    if (operator === OPS.save) savedScales.push(areaScale);
    else if (operator === OPS.restore) areaScale = savedScales.pop() ?? 1;
    else if (operator === OPS.transform) {
      const [scaleX, skewY, skewX, scaleY] = operands[index] as [number, number, number, number];
      areaScale *= Math.abs(scaleX * scaleY - skewX * skewY);
    } else if (operator >= OPS.paintImageMaskXObject && operator <= OPS.paintImageXObjectRepeat) {
      imageArea += areaScale;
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
  return hasText
    ? imageArea >= MIN_SCAN_COVERAGE * width * height
    : imageArea > 0 || pathCount >= MIN_OUTLINE_PATH_COUNT;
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

import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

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
): Promise<{ imageCoverage: number; pathCount: number }> {
  const { fnArray: operators, argsArray: operands } = await page.getOperatorList();
  const savedDeterminants: number[] = [];
  let determinant = 1;
  let imageArea = 0;
  for (const [index, operator] of operators.entries()) {
    if (operator === OPS.save) savedDeterminants.push(determinant);
    if (operator === OPS.restore) determinant = savedDeterminants.pop() ?? 1;
    if (operator === OPS.transform) {
      const [scaleX, skewY, skewX, scaleY] = operands[index] as [number, number, number, number];
      const areaFactor = Math.abs(scaleX * scaleY - skewX * skewY);
      determinant *= areaFactor;
      // A transform that keeps the area, such as a translation, belongs to the same image.
      if (areaFactor !== 1 && determinant >= MIN_IMAGE_AREA) imageArea += determinant;
    }
  }
  const pathCount = operators.filter((operator) => operator === OPS.constructPath).length;
  page.cleanup();
  const { width, height } = page.getViewport({ scale: 1 });
  return { imageCoverage: imageArea / (width * height), pathCount };
}

export async function isScannedPage(page: PDFPageProxy, hasText: boolean): Promise<boolean> {
  const { width, height } = page.getViewport({ scale: 1 });
  // A short text over a large landscape image is a slide's title, not a stamp.
  if (hasText && width > height) return false;
  const { imageCoverage, pathCount } = await measureGraphics(page);
  return hasText
    ? imageCoverage >= MIN_STAMPED_SCAN_COVERAGE
    : imageCoverage >= MIN_SCAN_COVERAGE || pathCount >= MIN_OUTLINE_PATH_COUNT;
}

/** True for a typeset page, with a header or a page number, whose picture is too small for a scan. */
export async function isFigurePage(page: PDFPageProxy): Promise<boolean> {
  const { items } = await page.getTextContent();
  return (
    items.length > 0 && (await measureGraphics(page)).imageCoverage < MIN_STAMPED_SCAN_COVERAGE
  );
}

import { getBlockText, type ExtractedDocument } from '../blocks';
import { assertWithinLimit } from '../limits';
import { extractTextLayer } from '../pdfLayout/extractTextLayer';
import { isScannedPage } from './pageGraphics';
import { withPdfDocument } from './withPdfDocument';

/** A scanner app adds its name, or a library its download notice, as text on top of a scan. */
const MAX_STAMP_LENGTH = 100;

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

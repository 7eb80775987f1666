import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { throwOpenError } from '../pdf/withPdfDocument';
import { LONG_SIDE_PIXELS, type PageImage } from './pageImages';

let libraryPromise: Promise<PDFiumLibrary> | undefined;

/** Uses PDFium, because pdf.js 6.2 takes time quadratic in an image's height to draw it. */
export async function renderPdfPage(filePath: string, pageNumber: number): Promise<PageImage> {
  const library = await (libraryPromise ??= PDFiumLibrary.init());
  const document = await library.loadDocument(await readFile(filePath)).catch(throwOpenError);
  try {
    const page = document.getPage(pageNumber - 1);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const { data, width, height } = await page.render({
      scale: LONG_SIDE_PIXELS / Math.max(originalWidth, originalHeight),
      colorSpace: 'Gray',
      render: 'bitmap',
    });
    return { pixels: data, width, height };
  } finally {
    document.destroy();
  }
}

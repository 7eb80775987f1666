import { degrees, PDFDocument, StandardFonts } from 'pdf-lib';
import { withPdfDocument } from '../src/documents/pdf/withPdfDocument';
import { extractTextLayer } from '../src/documents/pdfLayout/extractTextLayer';

const PAGE_WIDTH = 612;
const PAGE_HEIGHT = 792;
const LINE_HEIGHT = 14;

/** In points from the top left corner. `y` is the baseline. */
type Shape =
  | { text: string; x: number; y: number; size?: number; isBold?: boolean; angle?: number }
  | { from: [number, number]; to: [number, number] };

export function drawLines(texts: string[], { x = 72, y = 200, ...style } = {}): Shape[] {
  return texts.map((text, index) => ({ text, x, y: y + index * LINE_HEIGHT, ...style }));
}

/** Draws a row cell by cell. "\n" starts a new line of the cell. */
export function drawRow(cells: string[], xs: number[], y: number): Shape[] {
  return cells.flatMap((cell, index) => drawLines(cell.split('\n'), { x: xs[index], y }));
}

export function drawGrid(xs: number[], ys: number[]): Shape[] {
  return [
    ...xs.map((x) => ({ from: [x, ys[0]], to: [x, ys.at(-1)] })),
    ...ys.map((y) => ({ from: [xs[0], y], to: [xs.at(-1), y] })),
  ];
}

/** Draws each list of shapes on a page, in a monospaced font, and returns the PDF's blocks. */
export async function extractDrawnPages(...pages: Shape[][]) {
  const pdf = await PDFDocument.create();
  const regularFont = await pdf.embedFont(StandardFonts.Courier);
  const boldFont = await pdf.embedFont(StandardFonts.CourierBold);
  const convertPoint = ([x, y]: number[]) => ({ x, y: PAGE_HEIGHT - y });
  for (const shapes of pages) {
    const page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    for (const shape of shapes) {
      if ('from' in shape) {
        page.drawLine({ start: convertPoint(shape.from), end: convertPoint(shape.to) });
        continue;
      }
      const { text, x, y, size = 12, isBold, angle = 0 } = shape;
      const font = isBold ? boldFont : regularFont;
      page.drawText(text, { ...convertPoint([x, y]), size, font, rotate: degrees(angle) });
    }
  }
  return withPdfDocument(await pdf.save(), extractTextLayer);
}

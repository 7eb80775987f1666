import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { PDFDocument, PDFHexString } from 'pdf-lib';

const FONT_PATH = 'pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf';
const PHOTO_SIZE = 760;

GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT_PATH), 'Fixture');

/** Draws `lines` as a PNG. A tab starts the next column. `curvature` bends the lines' ends down. */
export function buildPhoto(
  lines: string[],
  { degrees = 0, curvature = 0, ink = 'black', paper = ['white', 'white'] } = {},
) {
  const canvas = createCanvas(PHOTO_SIZE, PHOTO_SIZE);
  const context = canvas.getContext('2d');
  const gradient = context.createLinearGradient(180, 0, 480, 0);
  paper.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, PHOTO_SIZE, PHOTO_SIZE);
  context.translate(PHOTO_SIZE / 2, PHOTO_SIZE / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.font = '22px Fixture';
  context.fillStyle = ink;
  for (const [lineIndex, line] of lines.entries()) {
    for (const [columnIndex, cell] of line.split('\t').entries()) {
      let x = -320 + 220 * columnIndex;
      for (const character of cell) {
        context.fillText(character, x, 30 * (lineIndex - lines.length / 2) + curvature * x * x);
        x += context.measureText(character).width;
      }
    }
  }
  return canvas.toBuffer('image/png');
}

/** A string becomes a page with a text layer, and a PNG a scanned page. */
export async function buildPdf(
  pages: (string | Buffer)[],
  { stamp = '', imageSize = 612, isEncrypted = false } = {},
) {
  const document = await PDFDocument.create();
  const images = new Map();
  for (const content of pages) {
    const page = document.addPage([612, 792]);
    if (typeof content !== 'string') {
      if (!images.has(content)) images.set(content, await document.embedPng(content));
      page.drawImage(images.get(content), { y: 90, width: imageSize, height: imageSize });
    }
    const text = typeof content === 'string' ? content : stamp;
    page.drawText(text, { x: 72, y: 690, size: 11, lineHeight: 14, maxWidth: 468 });
  }
  if (isEncrypted) {
    const passwordHash = PDFHexString.of('ab'.repeat(32));
    const dictionary = { Filter: 'Standard', V: 1, R: 2, P: -4, O: passwordHash, U: passwordHash };
    document.context.trailerInfo.Encrypt = document.context.obj(dictionary);
  }
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

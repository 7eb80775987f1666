import { PDFDocument } from 'pdf-lib';
import type { AppDriver } from './AppDriver';

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Builds a PDF with one page for each array of lines. */
export async function buildPdfFile(name: string, ...pages: string[][]): Promise<TestFile> {
  const document = await PDFDocument.create();
  for (const lines of pages) {
    const page = document.addPage([612, 792]);
    lines.forEach((line, index) => page.drawText(line, { x: 60, y: 680 - index * 30, size: 12 }));
  }
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await document.save()) };
}

/** Presses a button that opens a picker, such as "Choose files", and picks `files`. */
export async function pickFiles(app: AppDriver, buttonName: string | RegExp, ...files: TestFile[]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles(files);
}

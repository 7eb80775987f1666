import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { Tinypool } from 'tinypool';
import { createNodeArguments, PDFJS_MODULES } from '../../nodeArguments';
import { readPages, type PageContent } from './readPages';
import type { PageRequest } from './readPagesThread';

/** Each thread opens the file and parses its fonts, which is most of a shorter file's time. */
export const MIN_PARALLEL_PAGE_COUNT = 12;

let threadPool: Tinypool | undefined;

/** The thread starts on first use and stays warm. Its process's time and memory limits cover it. */
function readPagesInThread(request: PageRequest): Promise<PageContent[]> {
  threadPool ??= new Tinypool({
    filename: new URL('readPagesThread.ts', import.meta.url),
    minThreads: 1,
    maxThreads: 1,
    execArgv: createNodeArguments(PDFJS_MODULES),
  });
  return threadPool.run(request) as Promise<PageContent[]>;
}

/** Reads the second half of a long document in a second thread. */
export async function readAllPages(document: PDFDocumentProxy): Promise<PageContent[]> {
  const pageNumbers = Array.from({ length: document.numPages }, (_, index) => index + 1);
  if (pageNumbers.length < MIN_PARALLEL_PAGE_COUNT) return readPages(document, pageNumbers);

  const middleIndex = Math.ceil(pageNumbers.length / 2);
  const bytes = await document.getData();
  const halves = await Promise.all([
    readPages(document, pageNumbers.slice(0, middleIndex)),
    readPagesInThread({ bytes, pageNumbers: pageNumbers.slice(middleIndex) }),
  ]);
  return halves.flat();
}

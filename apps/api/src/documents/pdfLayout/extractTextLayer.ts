import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Block } from '../blocks';

/** Returns the blocks of every page's text layer, in reading order. A scanned page has none. */
export const extractTextLayer: (document: PDFDocumentProxy) => Promise<Block[]> = () =>
  Promise.reject(new Error('extractTextLayer is not implemented'));

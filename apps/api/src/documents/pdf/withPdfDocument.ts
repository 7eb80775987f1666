import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { DocumentError } from '../documentError';

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

export function throwOpenError(error: unknown): never {
  throw error instanceof Error && error.name === 'PasswordException'
    ? new DocumentError('file_encrypted', 'The PDF requires a password')
    : new DocumentError('file_corrupt', 'The PDF structure is invalid', { cause: error });
}

/** Images are skipped without being decoded. */
export async function withPdfDocument<Result>(
  bytes: Uint8Array,
  readDocument: (document: PDFDocumentProxy) => Promise<Result> | Result,
): Promise<Result> {
  const loadingTask = getDocument({
    // A copy, because pdf.js detaches the buffer that it is given.
    data: new Uint8Array(bytes),
    maxImageSize: 0,
    verbosity: VerbosityLevel.ERRORS,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    iccUrl: `${PDFJS_DIRECTORY}/iccs/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
  });
  try {
    return await readDocument(await loadingTask.promise.catch(throwOpenError));
  } finally {
    await loadingTask.destroy();
  }
}

import { readFile } from 'node:fs/promises';
import { detectFormat } from './detectFormat';
import { DocumentError } from './documentError';
import type { FileFormat } from './fileFormats';
import { withPdfDocument } from './pdf/withPdfDocument';

/** A PDF with an owner password alone opens without one. A corrupt PDF fails later, in its job. */
async function assertPdfNeedsNoPassword(bytes: Buffer): Promise<void> {
  await withPdfDocument(bytes, () => undefined).catch((error: unknown) => {
    if (error instanceof DocumentError && error.code === 'file_encrypted') throw error;
  });
}

/** Returns the format of a new upload, or throws if it is unsupported or encrypted. */
export async function inspectFile(filePath: string): Promise<FileFormat> {
  const bytes = await readFile(filePath);
  const format = await detectFormat(bytes);
  // A PDF's trailer is never compressed, so an encrypted file has this key as plain text.
  if (format === 'pdf' && bytes.includes('/Encrypt')) await assertPdfNeedsNoPassword(bytes);
  return format;
}

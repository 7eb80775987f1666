import { DocumentError, type DocumentErrorCode } from './documentError';

export const DOCUMENT_LIMITS = {
  pageCount: { max: 2000, code: 'too_many_pages' },
  // These two are the page limit of formats without pages: 2,000 dense pages.
  characterCount: { max: 12_000_000, code: 'too_many_pages' },
  blockCount: { max: 200_000, code: 'too_many_pages' },
  tableCellCount: { max: 500_000, code: 'too_complex' },
  scannedPageCount: { max: 200, code: 'too_many_scanned_pages' },
  pixelCount: { max: 100_000_000, code: 'image_too_large' },
  // Twice the recorder's limit. It bounds the work that audio at a very low bit rate can cause.
  durationSec: { max: 6 * 3600, code: 'file_too_large' },
  unpackedBytes: { max: 500 * 1024 ** 2, code: 'unpacked_too_large' },
} satisfies Record<string, { max: number; code: DocumentErrorCode }>;

export function assertWithinLimit(name: keyof typeof DOCUMENT_LIMITS, value: number): void {
  const { max, code } = DOCUMENT_LIMITS[name];
  if (value > max) throw new DocumentError(code, `${name} ${value} exceeds the limit of ${max}`);
}

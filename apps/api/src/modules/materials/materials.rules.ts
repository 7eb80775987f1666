import { FILE_FORMATS, type FileFormat } from '../../documents/fileFormats';
import { ApiError } from '../../http/errors';
import { SIZE_LIMITS } from '../account/account.rules';

export function assertNotEmpty(sizeBytes: number): void {
  if (sizeBytes === 0) throw new ApiError('file_empty', 'sizeBytes is 0');
}

export function assertNotTooLarge(sizeBytes: number): void {
  const { maxFileBytes } = SIZE_LIMITS;
  if (sizeBytes > maxFileBytes) {
    throw new ApiError(
      'file_too_large',
      `sizeBytes ${sizeBytes} exceeds maxFileBytes ${maxFileBytes}`,
    );
  }
}

/** A material with several parts is photos of one document, or pieces of one recording. */
export function assertFormatsCombine(formats: FileFormat[], partCount: number): void {
  const categories = new Set(formats.map((format) => FILE_FORMATS[format].category));
  if (partCount > 1 && (categories.size > 1 || categories.has('document'))) {
    throw new ApiError(
      'file_unsupported',
      `With partCount ${partCount}, expected only images or only audio, got ${formats.join(', ')}`,
    );
  }
}

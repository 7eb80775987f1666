import { unzipSync } from 'fflate';
import { DocumentError } from './documentError';

/** Adds up the sizes in a ZIP archive's directory, without unpacking an entry. */
export function readUnpackedSize(archive: Uint8Array): number {
  let sizeBytes = 0;
  try {
    unzipSync(archive, {
      filter({ originalSize }) {
        sizeBytes += originalSize;
        return false;
      },
    });
  } catch (error) {
    throw new DocumentError('file_corrupt', 'The ZIP directory is invalid', { cause: error });
  }
  return sizeBytes;
}

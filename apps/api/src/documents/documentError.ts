export type DocumentErrorCode =
  | 'file_encrypted'
  | 'file_unsupported'
  | 'file_corrupt'
  | 'too_many_pages'
  | 'too_many_scanned_pages'
  | 'image_too_large'
  | 'unpacked_too_large'
  | 'too_complex';

/** A permanent error in a file, which no retry fixes. `message` never quotes the file's content. */
export class DocumentError extends Error {
  override readonly name = 'DocumentError';

  constructor(
    readonly code: DocumentErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

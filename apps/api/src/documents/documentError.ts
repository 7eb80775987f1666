export type DocumentErrorCode =
  | 'file_too_large'
  | 'file_encrypted'
  | 'file_unsupported'
  | 'file_corrupt'
  | 'too_many_pages'
  | 'too_many_scanned_pages'
  | 'image_too_large'
  | 'unpacked_too_large'
  | 'too_complex'
  | 'transcription_unavailable';

/** An error that no automatic retry fixes. `message` never quotes the file's content. */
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

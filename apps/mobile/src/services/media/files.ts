type RequestHeaders = Record<string, string>;

interface UploadOptions {
  headers: RequestHeaders;
  signal: AbortSignal;
  /** Receives the sent share of the file, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/**
 * A `path` is relative to the document directory, whose location changes when iOS updates the app.
 * A `uri` comes from a picker. Writing a file creates its directories and replaces an existing file.
 */
export interface Files {
  /** Decodes a picked file as UTF-8. */
  readText: (uri: string) => Promise<string>;
  readStoredText: (path: string) => Promise<string>;
  writeText: (path: string, text: string) => Promise<void>;
  copyPickedFile: (uri: string, path: string) => Promise<void>;
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Returns 0 for a missing file. */
  getSizeBytes: (path: string) => Promise<number>;
  /** Returns the names of the entries, or none for a missing directory. */
  listDirectory: (path: string) => Promise<string[]>;
  /** Deletes a file or a whole directory, if it exists. */
  deletePath: (path: string) => Promise<void>;
  /** Streams a file as the body of a PUT request, and resolves with a response of any status. */
  uploadFile: (
    path: string,
    url: string,
    options: UploadOptions,
  ) => Promise<{ status: number; body: string }>;
  /** Rejects on a non-2xx status, and never leaves a partial file at `path`. */
  downloadFile: (url: string, path: string, headers: RequestHeaders) => Promise<void>;
}

/** Each `path` is a path of the `files` service. */
export interface Sharing {
  shareFile: (path: string, mimeType: string) => Promise<void>;
  /** Rejects if no app on the device can show the file. */
  openFile: (path: string, mimeType: string) => Promise<void>;
}

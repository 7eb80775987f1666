import type { Readable } from 'node:stream';

export interface FileStore {
  /** Can leave a partial file at `key` if it throws. */
  saveFile: (key: string, filePath: string, sizeBytes: number) => Promise<void>;
  /** Both ends of `range` are inclusive. */
  openFile: (key: string, range?: { start: number; end: number }) => Promise<Readable>;
  /** Calls `readFile` with a path at which a worker process can read the file. */
  withLocalFile: <Result>(
    key: string,
    readFile: (filePath: string) => Promise<Result>,
  ) => Promise<Result>;
  /** `keyPrefix` is a key, or one or more leading path segments of keys. */
  deleteFiles: (keyPrefix: string) => Promise<void>;
}

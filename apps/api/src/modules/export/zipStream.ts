import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ArchiveEntry {
  path: string;
  /** True for a file that deflating would not shrink. */
  isCompressed?: boolean;
  /** Called when the entry's turn comes, so that one entry is open at a time. */
  readContent: () => Promise<string | Readable> | AsyncIterable<string> | string;
}

async function* readChunks(entry: ArchiveEntry): AsyncGenerator {
  const content = await entry.readContent();
  if (typeof content === 'string') yield content;
  else yield* content;
}

/** An entry's error destroys the stream, so that an incomplete archive is never taken for whole. */
export function createZipStream(entries: ArchiveEntry[], modifiedAt: Date): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  const abortArchive = (error: Error): void => void output.destroy(error);
  let openContent: Readable | undefined;
  zipFile.on('error', abortArchive);
  output.on('close', () => openContent?.destroy());

  for (const entry of entries) {
    const options = { compress: !entry.isCompressed, mtime: modifiedAt };
    zipFile.addReadStreamLazy(entry.path, options, (provideStream) => {
      if (output.destroyed) return;
      openContent = Readable.from(readChunks(entry), { objectMode: false });
      provideStream(null, openContent.on('error', abortArchive));
    });
  }
  zipFile.end();
  return output;
}

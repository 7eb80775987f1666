import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from './files';

export function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Turns an exception of a synchronous native call into a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const expoFiles: Files = {
  readText: (uri) => new File(uri).text(),
  readStoredText: (path) => getFile(path).text(),
  writeText: (path, text) => runAsPromise(() => prepareFile(path).write(text)),
  copyPickedFile: async (uri, path) => new File(uri).copy(prepareFile(path), { overwrite: true }),
  moveFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).move(prepareFile(destinationPath), { overwrite: true }),
  getSizeBytes: (path) =>
    runAsPromise(() => {
      const file = getFile(path);
      return file.exists ? file.size : 0;
    }),
  listDirectory: (path) =>
    runAsPromise(() => {
      const directory = new Directory(Paths.document, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    }),
  deletePath: (path) =>
    runAsPromise(() => {
      const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
      if (exists) (isDirectory ? new Directory(Paths.document, path) : getFile(path)).delete();
    }),
  uploadFile: (path, url, { headers, signal, onProgress }) =>
    getFile(path).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  async downloadFile(url, path, headers) {
    // Android writes to the destination while it downloads.
    const partialFile = prepareFile(`${path}.partial`);
    await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
    await partialFile.move(getFile(path), { overwrite: true });
  },
};

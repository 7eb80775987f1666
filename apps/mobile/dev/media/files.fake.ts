import type { Files } from '../../src/services/media/files';
import type { Services } from '../../src/services/services';
import { createFakeState, type FakeState, type FakeStorage } from '../fakeState';
import { createByteStore, type Bytes } from './byteStore';

interface FakeFilesState {
  isDiskFull: boolean;
  /** Makes each new upload stop at this share of its bytes, until it is aborted. */
  stalledProgress: number | null;
}

export interface FakeFiles extends Files {
  state: FakeState<FakeFilesState>;
  readBytes: (path: string) => Promise<Bytes>;
  writeBytes: (path: string, bytes: Bytes) => Promise<void>;
}

export function createFakeFiles(
  storage: FakeStorage,
  fetch: Services['fetch'],
  pickedBytesByUri: Map<string, Bytes>,
): FakeFiles {
  const store = createByteStore();
  const state = createFakeState<FakeFilesState>(storage, 'files', {
    isDiskFull: false,
    stalledProgress: null,
  });

  async function readBytes(pathOrUri: string): Promise<Bytes> {
    const bytes = pickedBytesByUri.get(pathOrUri) ?? (await store.readBytes(pathOrUri));
    if (!bytes) throw new Error(`No file exists at ${pathOrUri}`);
    return bytes;
  }

  async function writeBytes(path: string, bytes: Bytes): Promise<void> {
    if (state.get().isDiskFull) throw new Error(`No space is left for ${path}`);
    await store.writeBytes(path, bytes);
  }

  async function listDescendants(directoryPath: string): Promise<string[]> {
    return (await store.listPaths()).filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    state,
    readBytes,
    writeBytes,
    readText: async (uri) => new TextDecoder().decode(await readBytes(uri)),
    readStoredText: async (path) => new TextDecoder().decode(await readBytes(path)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    copyPickedFile: async (uri, path) => writeBytes(path, await readBytes(uri)),
    async moveFile(sourcePath, destinationPath) {
      await store.writeBytes(destinationPath, await readBytes(sourcePath));
      await store.deleteBytes(sourcePath);
    },
    getSizeBytes: async (path) => (await store.readBytes(path))?.length ?? 0,
    async listDirectory(directoryPath) {
      const names = (await listDescendants(directoryPath)).map((path) =>
        path.slice(directoryPath.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    async deletePath(path) {
      await Promise.all([path, ...(await listDescendants(path))].map(store.deleteBytes));
    },
    async uploadFile(path, url, { headers, signal, onProgress }) {
      const { stalledProgress } = state.get();
      if (stalledProgress !== null) {
        onProgress(stalledProgress);
        await new Promise((resolve) => signal.addEventListener('abort', resolve));
      }
      if (signal.aborted) throw new Error(`The upload of ${path} was aborted`);
      const body = await readBytes(path);
      const response = await fetch(url, { method: 'PUT', headers, body, signal });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
    async downloadFile(url, path, headers) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
      await writeBytes(path, new Uint8Array(await response.arrayBuffer()));
    },
  };
}

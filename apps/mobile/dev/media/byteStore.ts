export type Bytes = Uint8Array<ArrayBuffer>;

interface ByteStore {
  readBytes: (path: string) => Promise<Bytes | undefined>;
  writeBytes: (path: string, bytes: Bytes) => Promise<unknown>;
  deleteBytes: (path: string) => Promise<unknown>;
  listPaths: () => Promise<string[]>;
}

function createMemoryStore(): ByteStore {
  const bytesByPath = new Map<string, Bytes>();
  return {
    readBytes: (path) => Promise.resolve(bytesByPath.get(path)),
    writeBytes: (path, bytes) => Promise.resolve(bytesByPath.set(path, bytes)),
    deleteBytes: (path) => Promise.resolve(bytesByPath.delete(path)),
    listPaths: () => Promise.resolve([...bytesByPath.keys()]),
  };
}

function createCacheStore(): ByteStore {
  const cache = caches.open('fake.files');
  const getKey = (path: string): string => `/${encodeURIComponent(path)}`;
  return {
    async readBytes(path) {
      const response = await (await cache).match(getKey(path));
      return response && new Uint8Array(await response.arrayBuffer());
    },
    writeBytes: async (path, bytes) => (await cache).put(getKey(path), new Response(bytes)),
    deleteBytes: async (path) => (await cache).delete(getKey(path)),
    async listPaths() {
      const requests = await (await cache).keys();
      return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
    },
  };
}

/** In a browser, the Cache API keeps the bytes across a reload. */
export function createByteStore(): ByteStore {
  return 'caches' in globalThis ? createCacheStore() : createMemoryStore();
}

import { copyFile, mkdir, open, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { FileStore } from './fileStore';

export function createDiskStore(directory: string): FileStore {
  const resolveKey = (key: string): string => resolve(directory, key);
  return {
    // The kernel copies the file, so none of it passes through this process's memory.
    async saveFile(key, filePath) {
      await mkdir(dirname(resolveKey(key)), { recursive: true });
      await copyFile(filePath, resolveKey(key));
      // The phone deletes its copy after the response, so this one must survive a power failure.
      const file = await open(resolveKey(key), 'r+');
      await file.sync().finally(() => file.close());
    },
    openFile: async (key, range) => (await open(resolveKey(key))).createReadStream(range),
    withLocalFile: (key, readFile) => readFile(resolveKey(key)),
    deleteFiles: (keyPrefix) => rm(resolveKey(keyPrefix), { recursive: true, force: true }),
  };
}

import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { FSDriver } from 'flydrive/drivers/fs';
import type { DriverContract } from 'flydrive/types';
import type { Config } from '../config';
import { withTemporaryFile } from './temporaryFile';

const S3_TIMEOUT_MS = 60_000;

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

/** Imports the AWS SDK, which a server that stores on disk never loads. */
async function createS3Driver(config: Config, bucket: string): Promise<DriverContract> {
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new S3Driver({
    bucket,
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
    requestHandler: { connectionTimeout: S3_TIMEOUT_MS, socketTimeout: S3_TIMEOUT_MS },
    visibility: 'private',
    // Many S3-compatible servers lack ACLs, bucket subdomains and trailing checksums.
    supportsACL: false,
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
  });
}

export async function createFileStore(config: Config): Promise<FileStore> {
  const { S3_BUCKET: bucket, STORAGE_DIRECTORY: directory } = config;
  const driver = bucket
    ? await createS3Driver(config, bucket)
    : new FSDriver({ location: directory, visibility: 'private' });

  return {
    async saveFile(key, filePath, sizeBytes) {
      const content = createReadStream(filePath);
      try {
        await driver.putStream(key, content, { contentLength: sizeBytes });
      } finally {
        content.destroy();
      }
    },
    openFile: (key, range) => driver.getStream(key, { range }),
    withLocalFile: async (key, readFile) =>
      bucket
        ? withTemporaryFile(await driver.getStream(key), readFile)
        : readFile(resolve(directory, key)),
    deleteFiles: (keyPrefix) => driver.deleteAll(keyPrefix),
  };
}

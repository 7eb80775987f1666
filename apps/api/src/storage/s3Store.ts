import { createReadStream } from 'node:fs';
import type { Config } from '../config';
import type { FileStore } from './fileStore';
import { withTemporaryFile } from './temporaryFile';

const TIMEOUT_MS = 60_000;

export async function createS3Store(bucket: string, config: Config): Promise<FileStore> {
  // Imported here, so that a server that stores on disk never loads the AWS SDK.
  const { S3Driver } = await import('flydrive/drivers/s3');
  const driver = new S3Driver({
    bucket,
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
    requestHandler: { connectionTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    visibility: 'private',
    // Many S3-compatible servers lack ACLs, bucket subdomains and trailing checksums.
    supportsACL: false,
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
  });

  return {
    async saveFile(key, filePath, sizeBytes) {
      const content = createReadStream(filePath);
      await driver
        .putStream(key, content, { contentLength: sizeBytes })
        .finally(() => content.destroy());
    },
    openFile: (key, range) => driver.getStream(key, { range }),
    withLocalFile: async (key, readFile) =>
      withTemporaryFile(await driver.getStream(key), readFile),
    deleteFiles: (keyPrefix) => driver.deleteAll(keyPrefix),
  };
}

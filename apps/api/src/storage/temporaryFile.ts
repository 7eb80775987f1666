import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Streams `content` to a private file that exists until `readFile` settles. */
export async function withTemporaryFile<Result>(
  content: AsyncIterable<Uint8Array>,
  readFile: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const filePath = join(tmpdir(), `syllacat-${randomUUID()}`);
  try {
    await writeFile(filePath, content, { flag: 'wx', mode: 0o600 });
    return await readFile(filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}

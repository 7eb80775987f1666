import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns an unused path. Its file is removed when the test ends. */
export function createTemporaryPath() {
  const filePath = join(tmpdir(), `syllacat-test-${randomUUID()}`);
  onTestFinished(() => rm(filePath, { force: true }));
  return filePath;
}

/** Returns the path of a named pipe, which blocks its reader. */
export function createEndlessFile() {
  const filePath = createTemporaryPath();
  execFileSync('mkfifo', [filePath]);
  return filePath;
}

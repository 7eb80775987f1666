import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

/** A client that cancels its download is not a server error. */
export async function sendStream(
  content: NodeJS.ReadableStream,
  response: Response,
): Promise<void> {
  try {
    await pipeline(content, response);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}

import { finished } from 'node:stream/promises';
import { MessageChannel } from 'node:worker_threads';
import type { Request, Response } from 'express';
import type { MaterialPartRow } from '../../db/schema/materials';
import { FILE_FORMATS } from '../../documents/fileFormats';
import { ApiError } from '../../http/errors';
import { sendStream } from '../../http/sendStream';
import type { FileStore } from '../../storage/fileStore';
import { assertNotTooLarge } from './materials.rules';

const { port1: closedPort } = new MessageChannel();
closedPort.close();

/**
 * Transferring a buffer to a closed port frees it at once. The garbage collector would first let
 * about 45 MB of written chunks accumulate.
 */
function releaseChunk(chunk: Buffer<ArrayBuffer>): void {
  const ownsBuffer = chunk.byteLength === chunk.buffer.byteLength;
  if (ownsBuffer) closedPort.postMessage(null, [chunk.buffer]);
}

/** A response on a connection without keep-alive closes it, which a client still sending misses. */
async function discardBody(request: Request): Promise<void> {
  request.resume();
  if (request.get('Connection') === 'close') await Promise.allSettled([finished(request)]);
}

/**
 * Yields the request body, and throws as soon as it is known to be over the size limit. A chunk is
 * valid until the next one is requested.
 */
export async function* readUpload(request: Request): AsyncGenerator<Uint8Array> {
  let sizeBytes = 0;
  try {
    assertNotTooLarge(Number(request.get('Content-Length')));
    // Destroying the request would reset the connection before the client reads the rejection.
    const chunks: AsyncIterable<Buffer<ArrayBuffer>> = request.iterator({ destroyOnReturn: false });
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      assertNotTooLarge(sizeBytes);
      yield chunk;
      releaseChunk(chunk);
    }
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_request', `The connection closed after ${sizeBytes} bytes`);
  } finally {
    await discardBody(request);
  }
}

/** Serves a single byte range too, which audio players need for seeking. */
export async function sendPart(
  fileStore: FileStore,
  { storageKey, format, sizeBytes }: MaterialPartRow,
  request: Request,
  response: Response,
): Promise<void> {
  const ranges = request.range(sizeBytes, { combine: true });
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const content = await fileStore.openFile(storageKey, range);
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  response.attachment().set({
    'Accept-Ranges': 'bytes',
    'Content-Length': range ? range.end - range.start + 1 : sizeBytes,
    'Content-Type': FILE_FORMATS[format].mimeType,
  });
  await sendStream(content, response);
}

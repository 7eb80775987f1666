import { buffer, text } from 'node:stream/consumers';
import { startLoopbackServer } from './loopbackServer';

/** Starts a loopback stand-in for the S3 operations in use. It checks no signature. */
export async function startS3Server(bucket: string) {
  const objects = new Map<string, Buffer>();
  const endpoint = await startLoopbackServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', endpoint);
    const key = pathname.slice(`/${bucket}/`.length);
    const content = objects.get(key);

    if (request.method === 'PUT' && request.headers['content-length']) {
      objects.set(key, await buffer(request));
      response.end();
    } else if (searchParams.has('list-type')) {
      const contents = [...objects.keys()]
        .filter((storedKey) => storedKey.startsWith(searchParams.get('prefix') ?? ''))
        .map((storedKey) => `<Contents><Key>${storedKey}</Key></Contents>`);
      response.end(`<ListBucketResult>${contents.join('')}</ListBucketResult>`);
    } else if (searchParams.has('delete')) {
      for (const match of (await text(request)).matchAll(/<Key>(.+?)<\/Key>/g))
        objects.delete(match[1]);
      response.end('<DeleteResult/>');
    } else if (request.method === 'GET' && content) {
      const [start = 0, end = content.length] =
        request.headers.range?.match(/\d+/g)?.map(Number) ?? [];
      response.end(content.subarray(start, end + 1));
    } else if (request.method === 'HEAD' && content) {
      response.writeHead(200, { 'content-length': content.length }).end();
    } else {
      response.writeHead(404).end('<Error><Code>NoSuchKey</Code></Error>');
    }
  });
  return { endpoint, objects };
}

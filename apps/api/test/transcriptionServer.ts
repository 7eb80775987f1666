import { buffer } from 'node:stream/consumers';
import { beforeEach } from 'vitest';
import { openAudio } from './audioFiles';
import { startLoopbackServer } from './loopbackServer';

interface TranscriptionRequest {
  path?: string;
  authorization?: string;
  model: unknown;
  fileName: string;
  durationSec: number;
}

type CreateReply = (requestNumber: number) => { status?: number; body: object };

/** Starts a loopback server that speaks the audio transcriptions protocol. Set `createReply` in each test. */
export async function startTranscriptionServer() {
  const origin = await startLoopbackServer(async (request, response) => {
    const headers = { 'content-type': request.headers['content-type'] ?? '' };
    const form = await new Response(await buffer(request), { headers }).formData();
    const file = form.get('file') as File;
    const requestNumber = endpoint.requests.push({
      path: request.url,
      authorization: request.headers.authorization,
      model: form.get('model'),
      fileName: file.name,
      durationSec: Math.round(
        await openAudio(Buffer.from(await file.arrayBuffer())).computeDuration(),
      ),
    });
    const { status = 200, body } = endpoint.createReply(requestNumber);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });

  const endpoint = {
    baseUrl: `${origin}/v1`,
    requests: [] as TranscriptionRequest[],
    createReply: (() => ({ status: 500, body: {} })) as CreateReply,
  };
  beforeEach(() => {
    endpoint.requests = [];
  });
  return endpoint;
}

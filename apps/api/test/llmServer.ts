import type { ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { beforeEach } from 'vitest';
import { startLoopbackServer } from './loopbackServer';

export interface CompletionRequest {
  messages: { role: string; content: string }[];
  response_format?: { type: string; json_schema: { name: string } };
}

/** `isStalled` leaves the stream open after `content`. */
export interface CompletionReply {
  content?: string;
  finishReason?: string;
  status?: number;
  isStalled?: boolean;
}

function writeReply(
  response: ServerResponse,
  { content = '', finishReason = 'stop', status = 200, isStalled }: CompletionReply,
) {
  if (status !== 200) {
    response.writeHead(status, { 'content-type': 'application/json', 'retry-after-ms': '1' });
    response.end(JSON.stringify({ error: { message: content } }));
    return;
  }
  const writeChunk = (choice: object) =>
    response.write(
      `data: ${JSON.stringify({ object: 'chat.completion.chunk', choices: [{ index: 0, ...choice }] })}\n\n`,
    );
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  for (const part of content.match(/.{1,12}/gsu) ?? [])
    writeChunk({ delta: { content: part }, finish_reason: null });
  if (isStalled) return;
  writeChunk({ delta: {}, finish_reason: finishReason });
  response.end('data: [DONE]\n\n');
}

/** Starts a loopback server that speaks the streamed chat completions protocol. Set `createReply` in each test. */
export async function startLlmServer() {
  const origin = await startLoopbackServer(async (request, response) => {
    const body = (await json(request)) as CompletionRequest;
    llmServer.requests.push(body);
    writeReply(response, llmServer.createReply(body));
  });

  const llmServer = {
    baseUrl: `${origin}/v1`,
    requests: [] as CompletionRequest[],
    createReply: (() => ({ status: 500 })) as (request: CompletionRequest) => CompletionReply,
  };
  beforeEach(() => {
    llmServer.requests = [];
  });
  return llmServer;
}

import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { startLlmServer } from '../../../test/llmServer';
import { createLlmClient } from './llmClient';

const llmServer = await startLlmServer();
const prompt = { instructions: 'Name a rock.', content: 'It is dark.' };

function requestRock(options = {}) {
  const defaults = {
    baseUrl: llmServer.baseUrl,
    model: 'test',
    contextTokens: 4096,
    timeoutMs: 20_000,
  };
  return createLlmClient({ ...defaults, ...options }).completeJson(
    prompt,
    'rock',
    z.object({ name: z.string() }),
  );
}

test('requests structured output', async () => {
  llmServer.createReply = () => ({ content: '{"name":"basalt"}' });

  await requestRock();

  expect(llmServer.requests[0].response_format).toMatchObject({
    type: 'json_schema',
    json_schema: { name: 'rock' },
  });
});

test('retries after a 429', async () => {
  llmServer.createReply = () =>
    llmServer.requests.length === 1 ? { status: 429 } : { content: '{"name":"basalt"}' };

  expect(await requestRock()).toEqual({ name: 'basalt' });
});

test('removes characters that PostgreSQL cannot store', async () => {
  llmServer.createReply = () => ({ content: String.raw`{"name":"ba\u0000sa\ud800lt"}` });

  expect(await requestRock()).toEqual({ name: 'basalt' });
});

test.each([
  ['persistent 429s', { status: 429 }, 'unavailable'],
  ['a reply that is cut off', { content: '{"na', finishReason: 'length' }, 'truncated'],
  [
    'a reply that a filter ends',
    { content: '{"name":"ba"}', finishReason: 'content_filter' },
    'truncated',
  ],
  ['invalid JSON', { content: 'basalt' }, 'invalid_output'],
  ['JSON of another shape', { content: '{"rock":"basalt"}' }, 'invalid_output'],
])('reports %s', async (_description, reply, reason) => {
  llmServer.createReply = () => reply;

  await expect(requestRock()).rejects.toMatchObject({ reason });
});

test('reports a stalled stream as a timeout', async () => {
  llmServer.createReply = () => ({ content: '{"na', isStalled: true });

  await expect(requestRock({ timeoutMs: 100 })).rejects.toMatchObject({ reason: 'timeout' });
});

test('reports an endpoint that drops connections', async () => {
  const server = createServer((socket) => socket.on('data', () => socket.destroy()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const result = requestRock({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  });

  await expect(result).rejects.toMatchObject({ reason: 'unavailable' });
});

test("keeps the endpoint's error text, which may quote the material, out of its message", async () => {
  llmServer.createReply = () => ({ status: 400, content: 'Cannot parse: private notes' });

  await expect(requestRock()).rejects.toThrow(/^The completion request failed with status 400$/);
});

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll } from 'vitest';

/** Serves `handleRequest` until the test file ends, and returns the base URL. */
export async function startLoopbackServer(handleRequest: RequestListener) {
  const httpServer = createServer(handleRequest);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => httpServer.close().closeAllConnections());
  return `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
}

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const SERVER_OPTIONS = {
  // Long enough for a 50 MB upload at 250 kbit/s. Node's default is 5 minutes.
  requestTimeout: 30 * 60_000,
  // Above the 60 s of common proxies, which otherwise reuse a connection just as it closes.
  keepAliveTimeout: 75_000,
};
const IDLE_CHECK_INTERVAL_MS = 50;

interface HttpServer {
  port: number;
  /** Waits up to `timeoutMs` for open requests. */
  stop: (timeoutMs: number) => Promise<void>;
}

export async function startHttpServer(app: RequestListener, port: number): Promise<HttpServer> {
  const server = createServer(SERVER_OPTIONS, app).listen(port);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop(timeoutMs) {
      // `close` leaves a keep-alive connection open if its request ends after the call.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
    },
  };
}

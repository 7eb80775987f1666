import { createFakeServices } from '../dev/fakeServices';
import { createMemoryStorage } from '../dev/fakeState';
import { createFakeSyncServer } from '../dev/syncServer.fake';
import { loadAppState } from '../src/shell/AppProviders';
import { buildAccount } from './accounts';
import { buildSemester, TEST_TIME, TEST_TIME_ZONE } from './records';
import { createTestSqlite } from './sqlite';

type RouteHandler = (request: { body: never; url: URL }) => unknown;

const sessionManagers = [];
afterEach(async () => {
  for (const { state } of sessionManagers.splice(0)) {
    const { session } = state.get();
    if (!session) continue;
    session.hasEnded = true;
    await session.close();
  }
});

export function createErrorResponse(status: number, code: string) {
  return new Response(JSON.stringify({ error: { code, message: code } }), { status });
}

/**
 * Starts the app's services on fakes, signed in and synced with a fake server that holds `records`.
 * `routes` answers other requests by "METHOD /path", with a JSON value or a Response.
 */
export async function startDevice({
  account = buildAccount(),
  records = buildSemester() as object,
  routes = {} as Record<string, RouteHandler>,
} = {}) {
  const server = createFakeSyncServer(account, () => services.getCurrentTime());
  await server.pushChanges(records);
  const handlers: Record<string, RouteHandler> = {
    'POST /sync': ({ body }) => server.pushChanges(body.changes),
    'GET /sync': ({ url }) => server.pullChanges(Number(url.searchParams.get('since'))),
    ...routes,
  };

  const services = createFakeServices(createMemoryStorage(), {
    apiUrl: 'https://api.example.com',
    sqlite: createTestSqlite(),
    async fetch(address, { method = 'GET', body } = {}) {
      const url = new URL(address);
      const handler =
        handlers[`${method} ${url.pathname}`] ?? (() => createErrorResponse(404, 'not_found'));
      const result = await handler({
        url,
        body: typeof body === 'string' ? JSON.parse(body) : body,
      });
      return result instanceof Response ? result : new Response(JSON.stringify(result));
    },
  });
  services.system.state.update({
    clockOffsetMs: Date.parse(TEST_TIME) - Date.now(),
    timeZone: TEST_TIME_ZONE,
  });

  const appState = await loadAppState(services);
  const { sessionManager } = appState;
  sessionManagers.push(sessionManager);
  await sessionManager.signIn({ token: 'token', user: account });
  const { session } = sessionManager.state.get();
  await session.syncNow();
  return { ...appState, services, session, server, routes: handlers };
}

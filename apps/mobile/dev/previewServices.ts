import { expoSqlite } from '../src/services/sqlite.expo';
import { DEV_API_PORT } from './devApi';
import { createFakeServices, type FakeServices } from './fakeServices';

/** The fakes keep their state in localStorage, so that a reload acts like restarting the app. */
export function createPreviewServices(): FakeServices {
  const apiUrl = localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${DEV_API_PORT}`;
  return createFakeServices(localStorage, {
    apiUrl,
    fetch: (...input) => fetch(...input),
    sqlite: expoSqlite,
  });
}

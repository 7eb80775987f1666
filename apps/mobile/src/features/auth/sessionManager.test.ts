import { waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../test/accounts';
import { createErrorResponse, startDevice } from '../../../test/device';
import { buildItem } from '../../../test/records';
import { items } from '../../db/schema/planner';
import { outbox } from '../../db/schema/sync';

async function startDeviceWithUnsyncedItem() {
  const device = await startDevice();
  await device.session.writeRecords((writer) =>
    writer.saveRecords('items', [buildItem({ title: 'Unsynced' })]),
  );
  return device;
}

async function expireSession({ routes, session, sessionManager }) {
  routes['POST /sync'] = jest
    .fn(routes['POST /sync'])
    .mockReturnValueOnce(createErrorResponse(401, 'unauthorized'));
  await session.syncNow();
  await waitFor(() => expect(sessionManager.state.get().session).toBeNull());
}

async function signIn({ sessionManager }, user) {
  await sessionManager.signIn({ token: 'next-token', user });
  return sessionManager.state.get().session;
}

function listRows(session, table) {
  return session.database.read((executor) => executor.select().from(table));
}

test('syncs the edits that a 401 interrupted when the account signs in again', async () => {
  const device = await startDeviceWithUnsyncedItem();
  await expireSession(device);

  await (await signIn(device, device.server.account)).syncNow();

  expect(device.server.listRecords('items')).toMatchObject([{ title: 'Unsynced' }]);
});

test('gives another account none of the edits that a 401 interrupted', async () => {
  const device = await startDeviceWithUnsyncedItem();
  await expireSession(device);

  const session = await signIn(device, buildAccount());

  expect([await listRows(session, items), await listRows(session, outbox)]).toEqual([[], []]);
});

test("removes the account's local data on a deliberate sign-out", async () => {
  const device = await startDeviceWithUnsyncedItem();
  device.services.connectivity.state.update({ isOnline: false });

  await device.sessionManager.signOut();

  expect(await listRows(await signIn(device, device.server.account), items)).toEqual([]);
});

test("stays signed in after a captive portal's 401", async () => {
  const { routes, session } = await startDevice();
  routes['GET /sync'] = () => new Response('<html>Campus Wi-Fi</html>', { status: 401 });

  await session.syncNow();

  expect(session.hasEnded).toBe(false);
});

test('syncs when the device reconnects', async () => {
  const { services, server, session } = await startDevice();
  services.connectivity.state.update({ isOnline: false });
  await session.syncNow();
  await server.pushChanges({ items: [buildItem()] });

  services.connectivity.state.update({ isOnline: true });

  await waitFor(async () => expect(await listRows(session, items)).toHaveLength(1));
});

import { generatedApi, type Account, type PushedChanges } from '../api/generatedApi';
import type { ApiConnection } from '../api/sendRequest';
import { openLocalDatabase, type LocalDatabase } from '../db/database';
import { getTableTag, localApi } from '../db/localApi';
import { subscribeToForeground } from '../lib/foreground';
import type { Services } from '../services/services';
import { retryRejectedEntries } from '../sync/outbox';
import { RecordWriter } from '../sync/recordWriter';
import { synchronizeDatabase } from '../sync/synchronize';
import { createSyncScheduler } from '../sync/syncScheduler';
import type { SyncTransport } from '../sync/transport';
import { accountSlice } from './accountSlice';
import { connectionSlice } from './connectionSlice';
import { createStore, type AppStore } from './store';

/** Everything that belongs to one signed-in account. It is also that account's ApiConnection. */
export interface Session extends ApiConnection {
  services: Services;
  token: string;
  userId: string;
  database: LocalDatabase;
  store: AppStore;
  /** Writes synced records in one transaction, and schedules a sync. */
  writeRecords: <Result>(mutate: (writer: RecordWriter) => Promise<Result>) => Promise<Result>;
  /** Resolves with whether the sync succeeded. */
  syncNow: () => Promise<boolean>;
  /** Stores an account that the server returned. */
  setAccount: (account: Account) => Promise<void>;
  /** True from the start of a sign-out. Background work that is still running must then stop. */
  hasEnded: boolean;
  close: () => Promise<void>;
}

export function getDatabaseName(userId: string): string {
  return `${userId}.db`;
}

export async function openSession(
  services: Services,
  token: string,
  initialAccount: Account,
  onUnauthorized: () => void,
): Promise<Session> {
  const database = await openLocalDatabase(services.sqlite, getDatabaseName(initialAccount.id));
  const store = createStore({ services, token, onUnauthorized, database }, initialAccount);

  async function writeRecords<Result>(
    mutate: (writer: RecordWriter) => Promise<Result>,
  ): Promise<Result> {
    const result = await database.write((executor) =>
      mutate(new RecordWriter(executor, services.getCurrentTime())),
    );
    scheduler.syncSoon();
    return result;
  }

  async function setAccount(account: Account): Promise<void> {
    const previousAccount = store.getState().account;
    if (JSON.stringify(account) === JSON.stringify(previousAccount)) return;
    store.dispatch(accountSlice.actions.setAccount(account));
    // Changes that the previous tier's limits rejected may be accepted now.
    if (account.tier !== previousAccount.tier)
      await writeRecords((writer) => retryRejectedEntries(writer.executor));
  }

  const { pushChanges, pullChanges } = generatedApi.endpoints;
  const transport: SyncTransport = {
    pushChanges: (changes) =>
      store
        .dispatch(
          pushChanges.initiate({ body: { changes: changes as PushedChanges } }, { track: false }),
        )
        .unwrap(),
    async pullChanges(since) {
      const accountAtRequest = store.getState().account;
      const response = await store
        .dispatch(pullChanges.initiate({ since }, { track: false }))
        .unwrap();
      // An account that another response stored during the pull is at least as recent.
      if (store.getState().account === accountAtRequest) await setAccount(response.account);
      return response;
    },
  };
  const scheduler = createSyncScheduler(
    () => synchronizeDatabase(database, transport, services.getCurrentTime),
    (hasSucceeded) => store.dispatch(connectionSlice.actions.setSyncFailed(!hasSucceeded)),
  );

  const subscriptions = [
    database.subscribe((tableNames) =>
      store.dispatch(localApi.util.invalidateTags(tableNames.map(getTableTag))),
    ),
    subscribeToForeground(() => void scheduler.syncNow()),
    services.connectivity.subscribe((isOnline) => {
      store.dispatch(connectionSlice.actions.setDeviceOnline(isOnline));
      void scheduler.syncNow();
    }),
  ];

  return {
    services,
    token,
    onUnauthorized,
    userId: initialAccount.id,
    database,
    store,
    writeRecords,
    syncNow: scheduler.syncNow,
    setAccount,
    hasEnded: false,
    close() {
      scheduler.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
      return database.close();
    },
  };
}

import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Account } from '../api/generatedApi';
import { remoteApi } from '../api/remoteApi';
import type { ApiConnection } from '../api/sendRequest';
import type { LocalDatabase } from '../db/database';
import { localApi } from '../db/localApi';
import { accountSlice } from './accountSlice';
import { connectionSlice } from './connectionSlice';
import { upgradeSlice } from './upgradeSlice';

const reducer = combineSlices(remoteApi, localApi, accountSlice, connectionSlice, upgradeSlice);

export type StoreState = ReturnType<typeof reducer>;
export type AppStore = Store<StoreState> & {
  dispatch: ThunkDispatch<StoreState, unknown, UnknownAction>;
};

/** Each session has its own store, so nothing of one account can reach the next. */
export function createStore(
  extraArgument: ApiConnection & { database?: LocalDatabase },
  account?: Account,
): AppStore {
  return configureStore({
    reducer,
    preloadedState: { account },
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole state on every action, which is slow with a large account.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(remoteApi.middleware, localApi.middleware),
    // The default waits for the next animation frame before it renders a query's result.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

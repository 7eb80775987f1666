import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { generatedApi, type Account, type SignInResult } from '../../api/generatedApi';
import { createObservable, type Observable } from '../../lib/observable';
import type { Services } from '../../services/services';
import { getDatabaseName, openSession, type Session } from '../../store/session';

const TOKEN_KEY = 'token';
const ACCOUNT_KEY = 'account';

export interface AuthState {
  session: Session | null;
  /** The address of the account whose token the server last refused. */
  expiredEmail?: string;
}

export interface SessionManager {
  state: Observable<AuthState>;
  signIn: (result: SignInResult) => Promise<void>;
  /** Revokes the token, and removes the account's data from the device. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, and then signs out. Throws if the request fails. */
  deleteAccount: () => Promise<void>;
}

type CleanupStep = (session: Session) => Promise<void>;

/** The steps run while the session's database is still open. One that fails does not stop the others. */
export interface SessionCleanup {
  onEverySignOut: CleanupStep[];
  onDeliberateSignOut: CleanupStep[];
}

/** Restores the stored session, if there is one, without using the network. */
export async function createSessionManager(
  services: Services,
  cleanup: SessionCleanup,
): Promise<SessionManager> {
  const state = createObservable<AuthState>({ session: null });
  const mutex = new Mutex();

  async function startSession(token: string, account: Account): Promise<void> {
    const session = await openSession(
      services,
      token,
      account,
      () => void mutex.runExclusive(() => endSession(session, 'expired')),
    );
    let storedAccount = account;
    session.store.subscribe(() => {
      if (session.hasEnded || session.store.getState().account === storedAccount) return;
      storedAccount = session.store.getState().account;
      void AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(storedAccount));
    });
    state.set({ session });
  }

  /** An expired session keeps its database, so unsynced work survives until the account's next sign-in. */
  async function endSession(
    session: Session | null,
    reason: 'expired' | 'deliberate',
  ): Promise<void> {
    if (!session || session.hasEnded) return;
    session.hasEnded = true;
    await AsyncStorage.removeItem(ACCOUNT_KEY);
    await services.secureStore.deleteItem(TOKEN_KEY);
    state.set({
      session: null,
      expiredEmail: reason === 'expired' ? session.store.getState().account.email : undefined,
    });
    await Promise.allSettled(cleanup.onEverySignOut.map((runStep) => runStep(session)));
    if (reason === 'expired') return session.close();

    void session.store.dispatch(generatedApi.endpoints.logOut.initiate());
    await Promise.allSettled(cleanup.onDeliberateSignOut.map((runStep) => runStep(session)));
    await session.close();
    await services.sqlite.deleteDatabase(getDatabaseName(session.userId));
  }

  // The iOS keychain outlives an uninstall and AsyncStorage does not, so both must be present.
  const [token, accountJson] = await Promise.all([
    services.secureStore.getItem(TOKEN_KEY),
    AsyncStorage.getItem(ACCOUNT_KEY),
  ]);
  if (token && accountJson) await startSession(token, JSON.parse(accountJson) as Account);

  return {
    state,
    signIn: (result) =>
      mutex.runExclusive(async () => {
        if (state.get().session) return;
        await services.secureStore.setItem(TOKEN_KEY, result.token);
        await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(result.user));
        await startSession(result.token, result.user);
      }),
    signOut: () => mutex.runExclusive(() => endSession(state.get().session, 'deliberate')),
    // Holds the lock during the request, so that another request's 401 cannot keep the local data.
    deleteAccount: () =>
      mutex.runExclusive(async () => {
        const { session } = state.get();
        await session?.store.dispatch(generatedApi.endpoints.deleteAccount.initiate()).unwrap();
        await endSession(session, 'deliberate');
      }),
  };
}

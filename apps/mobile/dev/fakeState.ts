import { createObservable, type Observable } from '../src/lib/observable';

export type FakeStorage = Pick<Storage, 'getItem' | 'setItem'>;

export interface FakeState<State> extends Observable<State> {
  update: (changes: Partial<State>) => void;
}

export function createMemoryStorage(): FakeStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
}

/** The state of one fake, which the dev menu and the tests read and change. */
export function createFakeState<State extends object>(
  storage: FakeStorage,
  name: string,
  initialState: State,
): FakeState<State> {
  const key = `fake.${name}`;
  const state = createObservable<State>({
    ...initialState,
    ...(JSON.parse(storage.getItem(key) ?? '{}') as object),
  });
  state.subscribe((value) => storage.setItem(key, JSON.stringify(value)));
  return { ...state, update: (changes) => state.set({ ...state.get(), ...changes }) };
}

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { expoConnectivity } from './connectivity.expo';

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

const WIFI = { type: 'WIFI', isConnected: true };
const NO_NETWORK = { type: 'NONE', isConnected: false };

const flushPromises = () => new Promise(setImmediate);

async function recordReports(initialState) {
  const reports = [];
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  expoConnectivity.subscribe((isOnline) => reports.push(isOnline));
  await flushPromises();
  return reports;
}

test('reports the current state, and then only changes', async () => {
  const reports = await recordReports(WIFI);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;

  for (const state of [WIFI, NO_NETWORK, NO_NETWORK, WIFI]) emitState(state);

  expect(reports).toEqual([true, false, true]);
});

test('counts a network of unknown type as online', async () => {
  expect(await recordReports({ type: 'UNKNOWN', isConnected: false })).toEqual([true]);
});

test('reads the state again on return to the foreground', async () => {
  const reports = await recordReports(NO_NETWORK);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  jest.mocked(getNetworkStateAsync).mockResolvedValue(WIFI);

  emitAppState('active');
  await flushPromises();

  expect(reports).toEqual([false, true]);
});

test('drops a state that arrives after unsubscribing', async () => {
  const listener = jest.fn();
  jest.mocked(getNetworkStateAsync).mockResolvedValue(WIFI);
  const unsubscribe = expoConnectivity.subscribe(listener);

  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

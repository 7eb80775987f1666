import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { subscribeToForeground } from '../lib/foreground';
import type { Connectivity } from './services';

export const expoConnectivity: Connectivity = {
  subscribe(listener) {
    let isSubscribed = true;
    let wasOnline: boolean | undefined;

    function reportState({ type }: NetworkState): void {
      // `isConnected` is also false on a working network whose type Android does not name.
      const isOnline = type !== NetworkStateType.NONE;
      // Android sends an event for every change of a network's capabilities, such as its bandwidth.
      if (!isSubscribed || isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    }

    const readState = (): void => void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    // Android reports no network while it restricts a background app, and no event follows.
    const unsubscribeFromForeground = subscribeToForeground(readState);
    readState();
    return () => {
      isSubscribed = false;
      subscription.remove();
      unsubscribeFromForeground();
    };
  },
};

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Connectivity } from './services';

export const expoConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};

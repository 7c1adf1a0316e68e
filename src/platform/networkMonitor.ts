import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { ConnectionType, NetworkMonitor } from '@/shared/services';

function convertToConnectionType({ type, isConnected }: NetworkState): ConnectionType {
  if (!isConnected) return 'none';
  if (type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET) return 'wifi';
  return type === NetworkStateType.CELLULAR ? 'cellular' : 'other';
}

export const networkMonitor: NetworkMonitor = {
  getConnectionType: async () => convertToConnectionType(await getNetworkStateAsync()),
  watchConnectionType(onChange) {
    const subscription = addNetworkStateListener((state) =>
      onChange(convertToConnectionType(state)),
    );
    return () => subscription.remove();
  },
};

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { NetworkMonitor } from "../network";

// Not isInternetReachable: Android reports false on a site network that reaches only the server.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { NetworkMonitor } from "../network";

// Not isInternetReachable: Android reports false on a site network that reaches only the server.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    // Android repeats the state on every change of signal strength, and each event starts a sync.
    let lastStateKey: string | undefined;
    const subscription = addNetworkStateListener((state) => {
      const stateKey = `${state.type}:${state.isConnected}:${state.isInternetReachable}`;
      if (stateKey !== lastStateKey) {
        lastStateKey = stateKey;
        listener(isConnected(state));
      }
    });
    return () => subscription.remove();
  },
};

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/dependencies/NetworkMonitor';

/** An unknown state counts as connected, so that a request decides. */
function hasConnection(state: NetworkState): boolean {
  return state.isConnected ?? true;
}

export class ExpoNetworkMonitor implements NetworkMonitor {
  async isConnected(): Promise<boolean> {
    return hasConnection(await getNetworkStateAsync());
  }

  addListener(listener: (isConnected: boolean) => void): () => void {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  }
}

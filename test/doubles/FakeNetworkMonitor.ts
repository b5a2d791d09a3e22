import type { NetworkMonitor } from '@/dependencies/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private hasConnection = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  /** While it is false, StubApi rejects every request as fetch does. */
  setConnected(isConnected: boolean) {
    this.hasConnection = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }

  removeAllListeners() {
    this.listeners.clear();
  }

  async isConnected() {
    return this.hasConnection;
  }

  addListener(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

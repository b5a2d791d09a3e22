import { createStore } from 'zustand/vanilla';

import { sendWithTimeout } from '@/data/sendWithTimeout';
import type { AppDependencies } from '@/dependencies/AppDependencies';

const PROBE_INTERVAL_MS = 5_000;
const PROBE_TIMEOUT_MS = 5_000;

/** The app is offline when the system reports no network, or when a request gets no response. */
export class Connectivity {
  readonly store = createStore(() => ({ isOffline: false }));

  private probeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly dependencies: Pick<AppDependencies, 'apiUrl' | 'networkMonitor' | 'sendRequest'>,
  ) {}

  async start(): Promise<void> {
    const { networkMonitor } = this.dependencies;
    networkMonitor.addListener((isConnected) => this.setOffline(!isConnected));
    this.setOffline(!(await networkMonitor.isConnected()));
  }

  isOffline(): boolean {
    return this.store.getState().isOffline;
  }

  setOffline(isOffline: boolean): void {
    clearTimeout(this.probeTimer);
    if (isOffline) {
      this.probeTimer = setTimeout(() => this.probeServer(), PROBE_INTERVAL_MS);
    }
    if (isOffline !== this.isOffline()) {
      this.store.setState({ isOffline });
    }
  }

  /** Calls `listener` each time the app comes back online. Returns the function that removes it. */
  addReconnectListener(listener: () => void): () => void {
    return this.store.subscribe(({ isOffline }) => {
      if (!isOffline) {
        listener();
      }
    });
  }

  /** The system sends no event when a silent network starts to answer again. */
  private async probeServer(): Promise<void> {
    const { apiUrl, sendRequest } = this.dependencies;
    const isReachable = await sendWithTimeout(
      sendRequest,
      new Request(`${apiUrl}/health`),
      PROBE_TIMEOUT_MS,
    ).then(
      () => true,
      () => false,
    );
    if (this.isOffline()) {
      this.setOffline(!isReachable);
    }
  }
}

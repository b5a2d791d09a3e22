import PQueue from 'p-queue';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { unwrapResponse, type ApiClient } from '@/data/apiClient';
import { reportUnexpectedError } from '@/data/reportUnexpectedError';
import type { StudyWrite } from '@/data/types';
import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import type { Connectivity } from '@/services/connectivity/Connectivity';
import type { UserService } from '@/services/session/UserService';
import type { PlanSettingsStore } from '@/services/study/PlanSettingsStore';
import type { StudyStore } from '@/services/study/StudyStore';

import { isRefusal } from './isRefusal';

const BATCH_SIZE = 100;
const WRITE_DELAY_MS = 1_000;
/** A position is saved every 4 s during playback, which would keep the radio on if each one were sent. */
const POSITION_DELAY_MS = 20_000;
const RETRY_DELAY_MS = 30_000;

interface StudySyncOptions {
  api: ApiClient;
  connectivity: Connectivity;
  errorReporter: ErrorReporter;
  planSettings: PlanSettingsStore;
  study: StudyStore;
}

interface SyncState {
  /** False until this device has received the account's records once. */
  hasSynced: boolean;
  /** The cause of the latest sync's failure, or null. */
  error: unknown;
}

/** Sends the study store's outbox to the server and merges the changes of other devices into the store. */
export class StudySync implements UserService {
  readonly store = createStore<SyncState>(() => ({ hasSynced: false, error: null }));

  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly timersByDelayMs = new Map<number, ReturnType<typeof setTimeout>>();
  private unsubscribeFunctions: (() => void)[] = [];
  /** Aborted when the service stops, so that a response never reaches the store of a later session. */
  private abortController = new AbortController();

  constructor(private readonly options: StudySyncOptions) {}

  start(): void {
    const { connectivity, planSettings, study } = this.options;
    this.abortController = new AbortController();
    this.store.setState({ hasSynced: study.getCursor() !== undefined, error: null });

    // Leaving the foreground also syncs, because the system may suspend the app before a timer fires.
    const appStateSubscription = AppState.addEventListener('change', () => this.syncRecords());
    this.unsubscribeFunctions = [
      () => appStateSubscription.remove(),
      connectivity.addReconnectListener(() => this.syncRecords()),
      study.playbackStates.store.subscribe(() => this.scheduleFlush(POSITION_DELAY_MS)),
      study.completionStore.subscribe(() => this.scheduleFlush(WRITE_DELAY_MS)),
      study.reviewCards.store.subscribe(() => this.scheduleFlush(WRITE_DELAY_MS)),
      study.quizAttempts.store.subscribe(() => this.scheduleFlush(WRITE_DELAY_MS)),
      planSettings.store.subscribe(() => this.scheduleFlush(WRITE_DELAY_MS)),
    ];
    void this.syncRecords();
  }

  stop(): void {
    this.abortController.abort();
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.unsubscribeFunctions = [];
    this.clearTimers();
  }

  clearUserData(): void {
    this.store.setState(this.store.getInitialState());
  }

  /** Never rejects: a failure is published in `store` and retried. One sync runs at a time, and at most one waits. */
  syncRecords(): Promise<void> {
    if (this.queue.size === 0) {
      void this.queue.add(() => this.runSync());
    }
    return this.queue.onIdle();
  }

  getUnsentWriteCount(): number {
    const { planSettings, study } = this.options;
    return study.getUnsentWrites().length + (planSettings.hasUnsentUpdate() ? 1 : 0);
  }

  private scheduleFlush(delayMs: number): void {
    if (this.getUnsentWriteCount() > 0) {
      this.scheduleSync(delayMs);
    }
  }

  /** Nothing is scheduled offline, because reconnection starts a sync. */
  private scheduleSync(delayMs: number): void {
    if (!this.options.connectivity.isOffline() && !this.timersByDelayMs.has(delayMs)) {
      const timer = setTimeout(() => this.syncRecords(), delayMs);
      this.timersByDelayMs.set(delayMs, timer);
    }
  }

  private clearTimers(): void {
    this.timersByDelayMs.forEach((timer) => clearTimeout(timer));
    this.timersByDelayMs.clear();
  }

  private async runSync(): Promise<void> {
    const { signal } = this.abortController;
    this.clearTimers();
    const writes = this.options.study.getUnsentWrites();
    try {
      // An empty outbox still sends one request, which fetches the changes.
      do {
        await this.sendBatch(writes.splice(0, BATCH_SIZE), signal);
      } while (writes.length > 0);
      await this.options.planSettings.sendUpdate(signal);
    } catch (error) {
      reportUnexpectedError(this.options.errorReporter, error);
      if (!signal.aborted) {
        this.store.setState({ error });
        this.scheduleSync(RETRY_DELAY_MS);
      }
    }
  }

  /** The server refuses a request as a whole, so a refused batch is halved until the refused write is alone. */
  private async sendBatch(writes: StudyWrite[], signal: AbortSignal): Promise<void> {
    try {
      await this.exchangeChanges(writes, signal);
    } catch (error) {
      if (!isRefusal(error) || writes.length === 0) {
        throw error;
      }
      if (writes.length === 1) {
        this.options.errorReporter.captureError(error);
        await this.options.study.removeWrites(writes);
        return;
      }
      const middleIndex = Math.ceil(writes.length / 2);
      await this.sendBatch(writes.slice(0, middleIndex), signal);
      await this.sendBatch(writes.slice(middleIndex), signal);
    }
  }

  private async exchangeChanges(writes: StudyWrite[], signal: AbortSignal): Promise<void> {
    const { api, study } = this.options;
    if (signal.aborted) {
      return;
    }
    const body = { writes, cursor: study.getCursor() };
    const changes = await unwrapResponse(api.POST('/study/sync', { body }));
    if (!signal.aborted) {
      await study.applyChanges(writes, changes);
      this.store.setState({ hasSynced: true, error: null });
    }
  }
}

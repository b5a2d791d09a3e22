import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { accountQueryKey } from '@/data/account';
import { unwrapResponse, type ApiClient } from '@/data/apiClient';
import type { User } from '@/data/types';
import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import type { UserService } from '@/services/session/UserService';
import { isRefusal } from '@/services/sync/isRefusal';
import { StoredValue } from '@/storage/StoredValue';

export type PlanSettings = Pick<User, 'examName' | 'examDate' | 'notifyTime'>;

const updateSchema = z
  .object({ examName: z.string().nullable(), examDate: z.iso.date().nullable(), notifyTime: z.iso.time() })
  .partial();

interface PlanSettingsStoreOptions {
  api: ApiClient;
  errorReporter: ErrorReporter;
  queryClient: QueryClient;
}

/** Holds changes to the exam and the reminder time until the server has them, so Plan is editable offline. */
export class PlanSettingsStore implements UserService {
  readonly store = createStore<{ unsentUpdate: Partial<PlanSettings> | undefined }>(() => ({
    unsentUpdate: undefined,
  }));

  private readonly storedUpdate = new StoredValue('study.planSettings', updateSchema);

  constructor(private readonly options: PlanSettingsStoreOptions) {}

  async start(): Promise<void> {
    this.store.setState({ unsentUpdate: await this.storedUpdate.readValue() });
  }

  clearUserData(): Promise<void> {
    this.store.setState({ unsentUpdate: undefined });
    return this.storedUpdate.removeValue();
  }

  hasUnsentUpdate(): boolean {
    return this.store.getState().unsentUpdate !== undefined;
  }

  saveSettings(update: Partial<PlanSettings>): Promise<void> {
    const unsentUpdate = { ...this.store.getState().unsentUpdate, ...update };
    this.store.setState({ unsentUpdate });
    return this.storedUpdate.writeValue(unsentUpdate);
  }

  /** Rejects when the update should be retried. A refused update is reported and dropped. */
  async sendUpdate(signal: AbortSignal): Promise<void> {
    const { unsentUpdate } = this.store.getState();
    if (unsentUpdate === undefined || signal.aborted) {
      return;
    }
    try {
      await this.updateAccount(unsentUpdate, signal);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      this.options.errorReporter.captureError(error);
    }
    // A change that was saved during the request is still unsent.
    if (this.store.getState().unsentUpdate === unsentUpdate) {
      await this.clearUserData();
    }
  }

  private async updateAccount(body: Partial<PlanSettings>, signal: AbortSignal): Promise<void> {
    const { api, queryClient } = this.options;
    const account = await unwrapResponse(api.PATCH('/account', { body }));
    if (!signal.aborted) {
      await queryClient.cancelQueries({ queryKey: accountQueryKey });
      queryClient.setQueryData(accountQueryKey, account);
    }
  }
}

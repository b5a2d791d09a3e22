import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { ZodType } from 'zod';

import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import type { UserService } from '@/services/session/UserService';
import { StoredValue } from '@/storage/StoredValue';

interface PersistedQueryOptions<Data> {
  errorReporter: ErrorReporter;
  queryClient: QueryClient;
  queryKey: QueryKey;
  schema: ZodType<Data>;
}

/** Keeps the data of one query on the device, with no expiry, for a cold start offline. */
export class PersistedQuery<Data> implements UserService {
  private readonly storedData: StoredValue<Data>;
  private latestData: Data | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(private readonly options: PersistedQueryOptions<Data>) {
    const { queryClient, queryKey, schema } = options;
    this.storedData = new StoredValue(`query.${queryKey.join('.')}`, schema);
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }

  async start(): Promise<void> {
    const { queryClient, queryKey } = this.options;
    this.unsubscribe = queryClient.getQueryCache().subscribe(() => this.saveChangedData());
    this.latestData = await this.storedData.readValue();
    // With updatedAt 0 the data shows at once and is refetched when it is first used.
    queryClient.setQueryData(queryKey, this.latestData, { updatedAt: 0 });
  }

  stop(): void {
    this.unsubscribe?.();
  }

  clearUserData(): Promise<void> {
    this.latestData = undefined;
    return this.storedData.removeValue();
  }

  /** An unchanged response keeps its identity in the cache, so a poll that finds no change writes nothing. */
  private saveChangedData(): void {
    const { errorReporter, queryClient, queryKey } = this.options;
    const data = queryClient.getQueryData<Data>(queryKey);
    if (data !== undefined && data !== this.latestData) {
      this.latestData = data;
      this.storedData.writeValue(data).catch(errorReporter.captureError);
    }
  }
}

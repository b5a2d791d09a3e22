import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import type { QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query';

import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import type { UserService } from '@/services/session/UserService';
import { getStorageKey } from '@/storage/storageKeys';

/** Change this when a persisted response changes shape. Entries of another version are discarded. */
const CACHE_VERSION = '1';
const KEY_PREFIX = getStorageKey('query');

interface QueryPersistenceOptions {
  errorReporter: ErrorReporter;
  queryClient: QueryClient;
  /** The queries that a cold start needs offline. Each takes one AsyncStorage value. */
  queryKeys: QueryKey[];
}

async function readEntries(): Promise<[string, string][]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  return entries.filter((entry): entry is [string, string] => entry[1] !== null);
}

/** Keeps a copy of selected queries on the device, with no expiry. */
export class QueryPersistence implements UserService {
  private readonly persister = createQueryPersister({
    storage: { ...AsyncStorage, entries: readEntries },
    prefix: KEY_PREFIX,
    buster: CACHE_VERSION,
    maxAge: Infinity,
  });
  /** An unchanged response keeps its identity in the cache, so a poll that finds no change writes nothing. */
  private readonly persistedData = new Map<string, unknown>();
  private unsubscribe: (() => void) | undefined;

  constructor(private readonly options: QueryPersistenceOptions) {}

  async start(): Promise<void> {
    const { queryClient, queryKeys } = this.options;
    for (const queryKey of queryKeys) {
      queryClient.setQueryDefaults(queryKey, { gcTime: Infinity, meta: { isPersisted: true } });
    }
    try {
      await this.persister.restoreQueries(queryClient);
    } finally {
      this.unsubscribe = queryClient.getQueryCache().subscribe((event) => this.persistUpdate(event));
    }
    // A restored query shows at once and is refetched when it is first used, however recent it is.
    await queryClient.invalidateQueries({ refetchType: 'none' });
  }

  stop(): void {
    this.unsubscribe?.();
  }

  async clearUserData(): Promise<void> {
    this.options.queryClient.clear();
    this.persistedData.clear();
    await this.persister.removeQueries();
  }

  /** Cache events include setQueryData, which the library's `persister` query option does not store. */
  private persistUpdate(event: QueryCacheNotifyEvent): void {
    const isPersistedUpdate =
      event.type === 'updated' && event.action.type === 'success' && event.query.meta?.isPersisted;
    const { queryHash, state } = event.query;
    if (isPersistedUpdate && this.persistedData.get(queryHash) !== state.data) {
      this.persistedData.set(queryHash, state.data);
      this.persister.persistQuery(event.query).catch(this.options.errorReporter.captureError);
    }
  }
}

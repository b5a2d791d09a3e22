import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import type { Connectivity } from '@/services/connectivity/Connectivity';

import { ApiError } from './errors';
import { reportUnexpectedError } from './reportUnexpectedError';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;
const RETRY_DELAY_MS = 500;

interface QueryClientOptions {
  connectivity: Connectivity;
  errorReporter: ErrorReporter;
}

/** A NetworkError is not retried here, because reconnection refetches every query. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < MAX_RETRY_COUNT && error instanceof ApiError && error.status >= 500;
}

export function createQueryClient({ connectivity, errorReporter }: QueryClientOptions): QueryClient {
  const onError = (error: Error): void => reportUnexpectedError(errorReporter, error);
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // With networkMode 'always', an offline request fails instead of pausing, and a query keeps its cached data.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
        retryDelay: RETRY_DELAY_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  connectivity.addReconnectListener(() => queryClient.invalidateQueries({}, { cancelRefetch: false }));
  return queryClient;
}

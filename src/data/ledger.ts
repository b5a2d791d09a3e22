import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

import { unwrapResponse } from './apiClient';
import type { LedgerEntry } from './types';

export const ledgerQueryKey = ['ledger'];

/** `data` holds the entries of every loaded page, newest first. */
export function useLedger(): UseInfiniteQueryResult<LedgerEntry[]> {
  const { api } = useServices();

  return useInfiniteQuery({
    queryKey: ledgerQueryKey,
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      unwrapResponse(api.GET('/account/ledger', { params: { query: { cursor: pageParam } } })),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

import { unwrapResponse } from './apiClient';
import type { SourcePreview } from './types';

export function useSourcePreview(documentId: string): UseQueryResult<SourcePreview> {
  const { api } = useServices();

  return useQuery({
    queryKey: ['source', documentId],
    queryFn: () =>
      unwrapResponse(api.GET('/documents/{id}/source', { params: { path: { id: documentId } } })),
    // A new signed URL would reload an open PDF, and a cached one would have expired by the next visit.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
  });
}

import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDependencies } from '@/dependencies/DependenciesContext';
import type { UploadRequest } from '@/dependencies/FileUploader';
import type { PickedFile } from '@/dependencies/PdfPicker';
import { useServices } from '@/services/ServicesContext';

import { unwrapResponse } from './apiClient';
import { courseListQueryKey, getCourseQueryOptions } from './courses';
import { hasErrorCode } from './errors';
import type { SourceDocument } from './types';
import { uploadPdf } from './uploadPdf';

const POLL_INTERVAL_MS = 700;

export type Material =
  { kind: 'pdf'; file: PickedFile } | { kind: 'paste'; text: string } | { kind: 'url'; url: string };

interface Submission extends Pick<UploadRequest, 'signal' | 'onProgress'> {
  material: Material;
}

/** Resolves to the new document's id. */
export function useCreateDocument(): UseMutationResult<string, Error, Submission> {
  const { apiUrl, fileUploader } = useDependencies();
  const { api, session } = useServices();

  return useMutation({
    mutationFn: async ({ material, signal, onProgress }) => {
      if (material.kind === 'pdf') {
        return uploadPdf({ apiUrl, fileUploader, session }, { file: material.file, signal, onProgress });
      }
      return (await unwrapResponse(api.POST('/documents', { body: material, signal }))).id;
    },
  });
}

/** Polls until the document is ready, failed or deleted. Once `data` is ready, its course is in the cache. */
export function useDocument(documentId: string | undefined): UseQueryResult<SourceDocument> {
  const { api, queryClient } = useServices();

  async function fetchDocument(id: string): Promise<SourceDocument> {
    const document = await unwrapResponse(api.GET('/documents/{id}', { params: { path: { id } } }));
    if (document.status === 'ready' && document.courseId !== null) {
      void queryClient.invalidateQueries({ queryKey: courseListQueryKey });
      await queryClient.prefetchQuery(getCourseQueryOptions(api, document.courseId));
    }
    return document;
  }

  return useQuery({
    queryKey: ['documents', documentId, 'status'],
    queryFn: documentId === undefined ? skipToken : () => fetchDocument(documentId),
    refetchInterval: ({ state: { data, error } }) => {
      const isSettled = data?.status === 'ready' || data?.status === 'failed';
      return isSettled || hasErrorCode(error, 'notFound') ? false : POLL_INTERVAL_MS;
    },
  });
}

/** Cancels the processing of a document. */
export function useDeleteDocument(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (id) => unwrapResponse(api.DELETE('/documents/{id}', { params: { path: { id } } })),
    onSettled: () => queryClient.invalidateQueries({ queryKey: courseListQueryKey }),
  });
}

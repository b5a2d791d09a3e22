import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { AudioKey } from '@/domain/playbackQueue';
import type { LessonContentStore } from '@/services/lessons/LessonContentStore';
import { useServices } from '@/services/ServicesContext';

import { unwrapResponse, type ApiClient } from './apiClient';
import type { LessonDetail } from './types';

export function fetchLessonDetail(api: ApiClient, lessonId: string): Promise<LessonDetail> {
  return unwrapResponse(api.GET('/lessons/{id}', { params: { path: { id: lessonId } } }));
}

/** The URL is signed and expires, so it is never stored. */
export async function fetchAudioUrl(api: ApiClient, { lessonId, questionId }: AudioKey): Promise<string> {
  const request =
    questionId === undefined
      ? api.GET('/lessons/{id}/audio', { params: { path: { id: lessonId } } })
      : api.GET('/questions/{id}/audio', { params: { path: { id: questionId } } });
  return (await unwrapResponse(request)).url;
}

export function getLessonDetailQueryOptions(
  lessonContent: LessonContentStore,
  lessonId: string,
): UseQueryOptions<LessonDetail> {
  return { queryKey: ['lessons', lessonId], queryFn: () => lessonContent.getLesson(lessonId) };
}

/** Works offline for every lesson that LessonContentStore holds. */
export function useLessonDetail(lessonId: string): UseQueryResult<LessonDetail> {
  return useQuery(getLessonDetailQueryOptions(useServices().lessonContent, lessonId));
}

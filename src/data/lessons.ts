import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AudioKey } from '@/domain/playbackQueue';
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

/** Works offline for every lesson that LessonContentStore holds. */
export function useLessonDetail(lessonId: string): UseQueryResult<LessonDetail> {
  const { lessonContent } = useServices();

  return useQuery({ queryKey: ['lessons', lessonId], queryFn: () => lessonContent.getLesson(lessonId) });
}

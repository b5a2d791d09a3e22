import {
  keepPreviousData,
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { JobRequest } from '@/domain/generation';
import { useServices } from '@/services/ServicesContext';

import { invalidateCredits } from './account';
import { unwrapResponse } from './apiClient';
import { getCourseQueryOptions, subscribeToCourseList } from './courses';
import type { CourseSummary, Estimate } from './types';

const estimateQueryKey = ['estimate'];

function countProcessedLessons(courses: CourseSummary[]): number {
  return courses
    .flatMap(({ lessons }) => lessons)
    .filter(({ state }) => state === 'ready' || state === 'failed').length;
}

/** A lesson that becomes ready or fails can settle a job or use the free lesson, and only courses are polled. */
export function invalidateCreditsOnJobProgress(queryClient: QueryClient): void {
  subscribeToCourseList(queryClient, (courses, previousCourses) => {
    if (previousCourses && countProcessedLessons(courses) !== countProcessedLessons(previousCourses)) {
      invalidateCredits(queryClient);
    }
  });
}

export function useEstimate(courseId: string, lessonIds: string[]): UseQueryResult<Estimate> {
  const { api } = useServices();

  return useQuery({
    queryKey: [...estimateQueryKey, courseId, lessonIds],
    queryFn: () =>
      unwrapResponse(
        api.POST('/courses/{id}/estimate', { params: { path: { id: courseId } }, body: { lessonIds } }),
      ),
    enabled: lessonIds.length > 0,
    placeholderData: keepPreviousData,
    // An estimate includes the balance, so it is never reused.
    gcTime: 0,
  });
}

/** On success the mutation stays pending until the course shows its queued lessons. */
function useJobMutation<Variables>(
  courseId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const { api, queryClient } = useServices();
  const { queryKey: courseQueryKey } = getCourseQueryOptions(api, courseId);

  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: courseQueryKey }),
    onError: () => {
      void queryClient.invalidateQueries({ queryKey: courseQueryKey });
      void queryClient.invalidateQueries({ queryKey: estimateQueryKey });
    },
    onSettled: () => invalidateCredits(queryClient),
  });
}

/** Sends the requests in order and stops at the first refusal. */
export function useCreateJobs(courseId: string): UseMutationResult<unknown, Error, JobRequest[]> {
  const { api } = useServices();

  return useJobMutation(courseId, async (requests: JobRequest[]) => {
    for (const body of requests) {
      await unwrapResponse(api.POST('/jobs', { body }));
    }
  });
}

export function useRetryJob(courseId: string): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();

  return useJobMutation(courseId, (jobId: string) =>
    unwrapResponse(api.POST('/jobs/{id}/retry', { params: { path: { id: jobId } } })),
  );
}

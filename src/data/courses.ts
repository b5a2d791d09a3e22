import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

import { invalidateCredits } from './account';
import { unwrapResponse, type ApiClient } from './apiClient';
import { fromCourseSummary, toCourseSummary } from './courseSummaries';
import { hasErrorCode } from './errors';
import type { Course, CourseSummary } from './types';

const LIST_POLL_INTERVAL_MS = 4_000;
const COURSE_POLL_INTERVAL_MS = 1_500;

/** The prefix of the list's key and of each course's key. */
const coursesQueryKey = ['courses'];
export const courseListQueryKey = [...coursesQueryKey, 'list'];

function isCourseInProgress({ status }: CourseSummary): boolean {
  return status === 'outlining' || status === 'generating';
}

function updateCourseList(
  queryClient: QueryClient,
  update: (courses: CourseSummary[]) => CourseSummary[],
): void {
  const list = queryClient.getQueryState<CourseSummary[]>(courseListQueryKey);
  if (list?.data) {
    // The other courses are no fresher than before, so the list keeps its age.
    queryClient.setQueryData(courseListQueryKey, update(list.data), { updatedAt: list.dataUpdatedAt });
  }
}

function removeCourseFromList(queryClient: QueryClient, courseId: string): void {
  updateCourseList(queryClient, (courses) => courses.filter(({ id }) => id !== courseId));
}

/** Also updates or removes the course's entry in the list, so that the two never disagree. */
async function fetchCourse(api: ApiClient, queryClient: QueryClient, courseId: string): Promise<Course> {
  try {
    const course = await unwrapResponse(api.GET('/courses/{id}', { params: { path: { id: courseId } } }));
    updateCourseList(queryClient, (courses) =>
      courses.map((entry) => (entry.id === courseId ? toCourseSummary(course) : entry)),
    );
    return course;
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) {
      removeCourseFromList(queryClient, courseId);
    }
    throw error;
  }
}

/** Calls `listener` each time the cached list changes. `previousCourses` is undefined the first time. */
export function subscribeToCourseList(
  queryClient: QueryClient,
  listener: (courses: CourseSummary[], previousCourses: CourseSummary[] | undefined) => void,
): void {
  let latestCourses: CourseSummary[] | undefined;

  queryClient.getQueryCache().subscribe((event) => {
    // Other events can fire while React renders, when a listener must not update a store.
    if (event.type !== 'updated' || event.action.type !== 'success') {
      return;
    }
    const previousCourses = latestCourses;
    latestCourses = queryClient.getQueryData<CourseSummary[]>(courseListQueryKey);
    if (latestCourses !== undefined && latestCourses !== previousCourses) {
      listener(latestCourses, previousCourses);
    }
  });
}

export function getCourseListQueryOptions(api: ApiClient): UseQueryOptions<CourseSummary[]> {
  return {
    queryKey: courseListQueryKey,
    queryFn: async () => (await unwrapResponse(api.GET('/courses'))).courses,
    refetchInterval: ({ state }) => (state.data?.some(isCourseInProgress) ? LIST_POLL_INTERVAL_MS : false),
  };
}

export function getCourseQueryOptions(api: ApiClient, courseId: string): UseQueryOptions<Course> {
  return {
    queryKey: [...coursesQueryKey, 'detail', courseId],
    queryFn: ({ client }) => fetchCourse(api, client, courseId),
    staleTime: 0,
    refetchInterval: ({ state }) => {
      const isDeleted = hasErrorCode(state.error, 'notFound');
      return state.data && isCourseInProgress(state.data) && !isDeleted ? COURSE_POLL_INTERVAL_MS : false;
    },
  };
}

/** Newest first. The list is persisted, so it is available offline. */
export function useCourses(): UseQueryResult<CourseSummary[]> {
  return useQuery(getCourseListQueryOptions(useServices().api));
}

/** Offline, and until the first response, `data` comes from the course list and has no outline text. */
export function useCourse(courseId: string): UseQueryResult<Course> {
  const { api, queryClient } = useServices();

  return useQuery({
    ...getCourseQueryOptions(api, courseId),
    initialData: () => {
      const summary = queryClient
        .getQueryData<CourseSummary[]>(courseListQueryKey)
        ?.find(({ id }) => id === courseId);
      return summary && fromCourseSummary(summary);
    },
  });
}

/** Services learn of a deletion, here or on another device, from the course leaving the list. */
export function useDeleteCourse(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (courseId) =>
      unwrapResponse(api.DELETE('/courses/{id}', { params: { path: { id: courseId } } })),
    onSuccess: (_data, courseId) => removeCourseFromList(queryClient, courseId),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: courseListQueryKey });
      // Deleting a course settles its jobs, which changes the balance.
      invalidateCredits(queryClient);
    },
  });
}

import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/data/apiClient';
import { getCourseListQueryOptions } from '@/data/courses';
import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import type { StudyStore } from '@/services/study/StudyStore';

interface PruneOptions {
  api: ApiClient;
  errorReporter: ErrorReporter;
  queryClient: QueryClient;
  study: StudyStore;
}

/**
 * Removes the study records of each course that leaves the course list, until the returned function is called.
 * Absence from the list is not enough: sync can deliver a new course's records before the list is refetched.
 */
export function pruneDeletedCourses({ api, errorReporter, queryClient, study }: PruneOptions): () => void {
  const observer = new QueryObserver(queryClient, {
    ...getCourseListQueryOptions(api),
    enabled: false,
  });
  let previousCourses = observer.getCurrentResult().data ?? [];

  return observer.subscribe(({ data: courses = previousCourses }) => {
    const courseIds = new Set(courses.map(({ id }) => id));
    const deletedLessonIds = previousCourses
      .filter(({ id }) => !courseIds.has(id))
      .flatMap(({ lessons }) => lessons.map(({ id }) => id));
    previousCourses = courses;
    study.removeLessonRecords(new Set(deletedLessonIds)).catch(errorReporter.captureError);
  });
}

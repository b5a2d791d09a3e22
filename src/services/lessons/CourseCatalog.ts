import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/data/apiClient';
import { courseListQueryKey, getCourseListQueryOptions } from '@/data/courses';
import type { CourseSummary } from '@/data/types';
import type { CourseLesson } from '@/domain/courseLessons';
import { listReadyLessons } from '@/domain/listeningOrder';

/** The cached course list, for services outside React. */
export class CourseCatalog {
  constructor(private readonly options: { api: ApiClient; queryClient: QueryClient }) {}

  getReadyLessons(): CourseLesson[] {
    return listReadyLessons(this.getCourses() ?? []);
  }

  findReadyLesson(lessonId: string): CourseLesson | undefined {
    return this.getReadyLessons().find(({ lesson }) => lesson.id === lessonId);
  }

  /** Like findReadyLesson, but refetches the list when the cached one lacks the lesson. */
  async loadReadyLesson(lessonId: string): Promise<CourseLesson | undefined> {
    if (this.findReadyLesson(lessonId) === undefined) {
      await this.refetchCourses();
    }
    return this.findReadyLesson(lessonId);
  }

  async refetchCourses(): Promise<void> {
    const { api, queryClient } = this.options;
    await queryClient.fetchQuery({ ...getCourseListQueryOptions(api), staleTime: 0 });
  }

  /**
   * Calls `listener` with the id of every lesson each time the list changes. A lesson that is absent was deleted,
   * here or on another device.
   */
  addChangeListener(listener: (lessonIds: ReadonlySet<string>) => void): void {
    let previousCourses: CourseSummary[] | undefined;
    this.options.queryClient.getQueryCache().subscribe((event) => {
      const courses = this.getCourses();
      // Other events can fire while React renders, when a listener must not update a store.
      const isDataUpdate = event.type === 'updated' && event.action.type === 'success';
      if (isDataUpdate && courses !== undefined && courses !== previousCourses) {
        previousCourses = courses;
        listener(new Set(courses.flatMap(({ lessons }) => lessons.map(({ id }) => id))));
      }
    });
  }

  private getCourses(): CourseSummary[] | undefined {
    return this.options.queryClient.getQueryData<CourseSummary[]>(courseListQueryKey);
  }
}

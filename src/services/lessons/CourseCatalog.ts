import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/data/apiClient';
import { courseListQueryKey, getCourseListQueryOptions, subscribeToCourseList } from '@/data/courses';
import type { CourseSummary } from '@/data/types';
import type { CourseLesson } from '@/domain/courseLessons';
import { listReadyLessons } from '@/domain/listeningOrder';

function getLessonIds(courses: CourseSummary[]): ReadonlySet<string> {
  return new Set(courses.flatMap(({ lessons }) => lessons.map(({ id }) => id)));
}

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

  /** Calls `listener` with the id of every lesson each time the list changes. */
  addChangeListener(listener: (lessonIds: ReadonlySet<string>) => void): void {
    subscribeToCourseList(this.options.queryClient, (courses) => listener(getLessonIds(courses)));
  }

  /** Calls `listener` with the ids of the lessons that leave the list, deleted here or on another device. */
  addDeletionListener(listener: (deletedLessonIds: ReadonlySet<string>) => void): void {
    subscribeToCourseList(this.options.queryClient, (courses, previousCourses = []) => {
      const courseIds = new Set(courses.map(({ id }) => id));
      const deletedLessonIds = getLessonIds(previousCourses.filter(({ id }) => !courseIds.has(id)));
      if (deletedLessonIds.size > 0) {
        listener(deletedLessonIds);
      }
    });
  }

  private getCourses(): CourseSummary[] | undefined {
    return this.options.queryClient.getQueryData<CourseSummary[]>(courseListQueryKey);
  }
}

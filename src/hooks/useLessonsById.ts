import { useMemo } from 'react';

import { useCourses } from '@/data/courses';
import { listCourseLessons, type CourseLesson } from '@/domain/courseLessons';

/** Every lesson of the course list, with its course. Empty until the list has loaded. */
export function useLessonsById(): ReadonlyMap<string, CourseLesson> {
  const { data: courses } = useCourses();

  return useMemo(
    () => new Map(listCourseLessons(courses ?? []).map((entry) => [entry.lesson.id, entry])),
    [courses],
  );
}

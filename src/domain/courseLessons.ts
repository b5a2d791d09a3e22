import type { CourseSummary, LessonSummary } from '@/data/types';

export interface CourseLesson {
  course: CourseSummary;
  lesson: LessonSummary;
}

export function listCourseLessons(courses: CourseSummary[]): CourseLesson[] {
  return courses.flatMap((course) => course.lessons.map((lesson) => ({ course, lesson })));
}

import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import {
  courses,
  lessons,
  questions,
  type CourseRow,
  type LessonRow,
  type QuestionRow,
} from '../../db/schema/courses.ts';

export interface LessonWithCourse {
  lesson: LessonRow;
  course: CourseRow;
}

export function isLessonInProgress({ state }: Pick<LessonRow, 'state'>): boolean {
  return state === 'queued' || state === 'generating';
}

export async function findLessonWithCourse(
  db: Database,
  lessonId: string,
): Promise<LessonWithCourse | undefined> {
  const [row] = await db
    .select({ lesson: lessons, course: courses })
    .from(lessons)
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .where(eq(lessons.id, lessonId));
  return row;
}

export function listCourseLessons(db: Database, courseId: string): Promise<LessonRow[]> {
  return db.select().from(lessons).where(eq(lessons.courseId, courseId)).orderBy(lessons.index);
}

export function listJobLessons(db: Database, jobId: string): Promise<LessonRow[]> {
  return db.select().from(lessons).where(eq(lessons.jobId, jobId)).orderBy(lessons.index);
}

export function listLessonQuestions(db: Database, lessonId: string): Promise<QuestionRow[]> {
  return db.select().from(questions).where(eq(questions.lessonId, lessonId)).orderBy(questions.index);
}

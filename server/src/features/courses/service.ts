import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { groupBy, pick } from 'es-toolkit';
import type { Database } from '../../db/connection.ts';
import { courses, lessons } from '../../db/schema/courses.ts';
import { documents } from '../../db/schema/documents.ts';
import { requireRecord } from '../../http/ApiError.ts';
import { listCourseLessons } from '../lessons/queries.ts';
import { lessonSummarySchema } from '../lessons/schemas.ts';
import { serializeLesson } from '../lessons/service.ts';
import { getCourseStatus } from './getCourseStatus.ts';
import type { Course, CourseSummary } from './schemas.ts';

const COURSE_COLUMNS = {
  ...pick(getTableColumns(courses), ['id', 'documentId', 'title', 'paletteIndex', 'createdAt']),
  documentKind: documents.kind,
};
const LESSON_SUMMARY_COLUMNS = pick(getTableColumns(lessons), lessonSummarySchema.keyof().options);

/** Takes two queries, however many courses and lessons the user has. */
export async function listCourses(db: Database, userId: string): Promise<CourseSummary[]> {
  const courseRows = await db
    .select(COURSE_COLUMNS)
    .from(courses)
    .innerJoin(documents, eq(documents.id, courses.documentId))
    .where(eq(courses.userId, userId))
    .orderBy(desc(courses.createdAt), desc(courses.paletteIndex));
  const lessonRows = await db
    .select(LESSON_SUMMARY_COLUMNS)
    .from(lessons)
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .where(eq(courses.userId, userId))
    .orderBy(lessons.index);

  const lessonsByCourseId = groupBy(lessonRows, (lesson) => lesson.courseId);
  return courseRows.map((course) => {
    const courseLessons = lessonsByCourseId[course.id] ?? [];
    return { ...course, status: getCourseStatus(courseLessons), lessons: courseLessons };
  });
}

export async function getCourse(db: Database, userId: string, courseId: string): Promise<Course> {
  const [row] = await db
    .select({ ...COURSE_COLUMNS, skippedPages: courses.skippedPages, pageCount: documents.pageCount })
    .from(courses)
    .innerJoin(documents, eq(documents.id, courses.documentId))
    .where(and(eq(courses.id, courseId), eq(courses.userId, userId)));
  const course = requireRecord(row, `Course ${courseId}`);
  const courseLessons = await listCourseLessons(db, courseId);
  return { ...course, status: getCourseStatus(courseLessons), lessons: courseLessons.map(serializeLesson) };
}

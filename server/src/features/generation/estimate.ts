import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Database } from '../../db/connection.ts';
import type { UserRow } from '../../db/schema/accounts.ts';
import { courses, lessons, type LessonRow } from '../../db/schema/courses.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getUser } from '../account/users.ts';
import { calculateEstimatedCredits, calculateEstimatedMinutes } from '../credits/rules.ts';
import { getBalance } from '../credits/service.ts';
import { isEligibleForFreeLesson } from './freeLesson.ts';
import type { Estimate } from './schemas.ts';

export interface LessonSelection {
  courseId: string;
  /** In course order. */
  lessons: LessonRow[];
}

export async function getLessonSelection(
  db: Database,
  userId: string,
  lessonIds: string[],
): Promise<LessonSelection> {
  const rows = await db
    .select(getTableColumns(lessons))
    .from(lessons)
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .where(and(inArray(lessons.id, lessonIds), eq(courses.userId, userId)))
    .orderBy(lessons.index);
  const [courseId, otherCourseId] = uniq(rows.map((lesson) => lesson.courseId));
  if (!courseId || rows.length < uniq(lessonIds).length) {
    throw new ApiError('notFound', 'lessonIds includes a lesson that does not exist');
  }
  if (otherCourseId) throw new ApiError('invalidRequest', 'lessonIds spans more than one course');
  return { courseId, lessons: rows };
}

export function assertLessonsOutlined(selectedLessons: LessonRow[]): void {
  const startedLesson = selectedLessons.find((lesson) => lesson.state !== 'outlined');
  if (startedLesson) {
    throw new ApiError('lessonsNotOutlined', `Lesson ${startedLesson.id} has state ${startedLesson.state}`);
  }
}

export function calculatePrice(user: UserRow, selectedLessons: LessonRow[]): number {
  return calculateEstimatedCredits(
    selectedLessons.filter((lesson) => !isEligibleForFreeLesson(user, lesson)),
  );
}

export async function estimateLessons(
  db: Database,
  userId: string,
  courseId: string,
  lessonIds: string[],
): Promise<Estimate> {
  const selection = await getLessonSelection(db, userId, lessonIds);
  if (selection.courseId !== courseId)
    throw new ApiError('notFound', `lessonIds are not in course ${courseId}`);
  assertLessonsOutlined(selection.lessons);

  const user = await getUser(db, userId);
  const { availableCredits } = await getBalance(db, userId);
  const affordableLessons = selection.lessons.filter(
    (_lesson, index) => calculatePrice(user, selection.lessons.slice(0, index + 1)) <= availableCredits,
  );
  return {
    estimatedMinutes: calculateEstimatedMinutes(selection.lessons),
    estimatedCredits: calculatePrice(user, selection.lessons),
    availableCredits,
    affordableLessonIds: affordableLessons.map((lesson) => lesson.id),
  };
}

import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { users, type UserRow } from '../../db/schema/accounts.ts';
import { courses, lessons, type LessonRow } from '../../db/schema/courses.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { UserTransaction } from '../account/userTransaction.ts';

function createFreeLessonFilter(
  { db, user }: UserTransaction,
  states: LessonRow['state'][],
): SQL | undefined {
  const courseIds = db.select({ id: courses.id }).from(courses).where(eq(courses.userId, user.id));
  return and(inArray(lessons.courseId, courseIds), eq(lessons.isFree, true), inArray(lessons.state, states));
}

export function isEligibleForFreeLesson(user: UserRow, lesson: LessonRow): boolean {
  return !user.freeLessonUsed && lesson.index === 0;
}

export async function assertNoFreeLessonInProgress(transaction: UserTransaction): Promise<void> {
  const lessonCount = await transaction.db.$count(
    lessons,
    createFreeLessonFilter(transaction, ['queued', 'generating']),
  );
  if (lessonCount > 0) throw new ApiError('freeLessonInProgress', 'Another free lesson is being generated');
}

/** Free lessons that failed earlier return to "outlined", so that a retry cannot yield a second one. */
export async function consumeFreeLesson(transaction: UserTransaction): Promise<void> {
  const { db, user } = transaction;
  await db.update(users).set({ freeLessonUsed: true }).where(eq(users.id, user.id));
  await db
    .update(lessons)
    .set({ state: 'outlined', isFree: false, jobId: null })
    .where(createFreeLessonFilter(transaction, ['failed']));
}

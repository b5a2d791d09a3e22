import { inArray } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { lessons, type LessonRow } from '../../db/schema/courses.ts';
import { enqueueTask } from '../../queue/tasks.ts';
import type { UserTransaction } from '../account/userTransaction.ts';
import { isLessonInProgress, listCourseLessons } from '../lessons/queries.ts';

// A course has one task at a time, so its lessons run in order and occupy one worker slot. A named queue of
// graphile-worker would do the same, but it stays locked for hours when two workers finish the same task.

// A learner's first lesson runs before the later lessons of every other course.
const FIRST_LESSON_PRIORITY = 0;
const LATER_LESSON_PRIORITY = 1;

async function findLessonInProgress(db: Database, courseId: string): Promise<LessonRow | undefined> {
  return (await listCourseLessons(db, courseId)).find(isLessonInProgress);
}

/** `selectedLessons` belong to one course and are in course order. */
export async function enqueueLessons({ db }: UserTransaction, selectedLessons: LessonRow[]): Promise<void> {
  const [firstLesson] = selectedLessons;
  if (firstLesson && !(await findLessonInProgress(db, firstLesson.courseId))) {
    await enqueueTask(
      db,
      'generateLesson',
      { lessonId: firstLesson.id },
      { priority: FIRST_LESSON_PRIORITY },
    );
  }
  const lessonIds = selectedLessons.map((lesson) => lesson.id);
  await db.update(lessons).set({ state: 'queued' }).where(inArray(lessons.id, lessonIds));
}

/** Call it in the transaction in which a lesson of the course becomes ready or fails. */
export async function enqueueNextLesson({ db }: UserTransaction, courseId: string): Promise<void> {
  const lesson = await findLessonInProgress(db, courseId);
  if (!lesson) return;
  await enqueueTask(db, 'generateLesson', { lessonId: lesson.id }, { priority: LATER_LESSON_PRIORITY });
}

import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { jobs, lessons, lessonTranscripts, questions } from '../../db/schema/courses.ts';
import { enqueueTask } from '../../queue/tasks.ts';
import { tryUserTransaction, type UserTransaction } from '../account/userTransaction.ts';
import { findLessonWithCourse, isLessonInProgress, type LessonWithCourse } from '../lessons/queries.ts';
import { discardMedia, retainMedia } from '../media/service.ts';
import { consumeFreeLesson } from './freeLesson.ts';
import { enqueueNextLesson } from './lessonQueue.ts';
import type { LessonRecords } from './lessonRecords.ts';
import { reconcileJob } from './settlement.ts';

interface StoredAudio {
  audioPath: string;
  audioByteCount: number;
  durationSec: number;
}

/**
 * Resolves with false, without running `applyUpdate`, if the lesson has been deleted or another worker has
 * finished it. A stalled worker can resume after its task was taken over, and its result must not count twice.
 */
async function updateLessonInProgress(
  context: AppContext,
  { lesson, course }: LessonWithCourse,
  applyUpdate: (transaction: UserTransaction, jobId: string) => Promise<void>,
): Promise<boolean> {
  const outcome = await tryUserTransaction(context, course.userId, async (transaction) => {
    const currentLesson = (await findLessonWithCourse(transaction.db, lesson.id))?.lesson;
    if (!lesson.jobId || currentLesson?.jobId !== lesson.jobId || !isLessonInProgress(currentLesson))
      return false;
    await applyUpdate(transaction, lesson.jobId);
    return true;
  });
  return outcome?.result ?? false;
}

export function recordAttemptStart(
  context: AppContext,
  target: LessonWithCourse,
  attemptNumber: number,
): Promise<boolean> {
  return updateLessonInProgress(context, target, async ({ db }, jobId) => {
    await db.update(lessons).set({ state: 'generating' }).where(eq(lessons.id, target.lesson.id));
    await db
      .update(jobs)
      .set({ state: 'running', attempts: sql`greatest(${jobs.attempts}, ${attemptNumber})` })
      .where(eq(jobs.id, jobId));
  });
}

export async function recordLessonSuccess(
  context: AppContext,
  target: LessonWithCourse,
  audio: StoredAudio,
  records: LessonRecords,
): Promise<void> {
  const { id: lessonId, isFree } = target.lesson;
  const isRecorded = await updateLessonInProgress(context, target, async (transaction, jobId) => {
    const { db } = transaction;
    await db
      .update(lessons)
      .set({ ...audio, state: 'ready' })
      .where(eq(lessons.id, lessonId));
    await db
      .insert(lessonTranscripts)
      .values({ lessonId, segments: records.segments, passages: records.passages });
    await db.insert(questions).values(records.questions.map((question) => ({ ...question, lessonId })));
    await retainMedia(db, audio.audioPath);
    await enqueueTask(db, 'generateClips', { lessonId });
    if (isFree) await consumeFreeLesson(transaction);
    await reconcileJob(transaction, jobId);
    await enqueueNextLesson(transaction, target.course.id);
  });
  if (!isRecorded) await discardMedia(context.db, audio.audioPath);
}

export async function recordLessonFailure(context: AppContext, target: LessonWithCourse): Promise<void> {
  await updateLessonInProgress(context, target, async (transaction, jobId) => {
    await transaction.db
      .update(lessons)
      .set({ state: 'failed', isBillable: false })
      .where(eq(lessons.id, target.lesson.id));
    await reconcileJob(transaction, jobId);
    await enqueueNextLesson(transaction, target.course.id);
  });
}

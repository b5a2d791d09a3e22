import { and, eq, inArray } from 'drizzle-orm';
import { isEqual, omit } from 'es-toolkit';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/getOnlyRow.ts';
import { jobs, lessons } from '../../db/schema/courses.ts';
import { ApiError, requireRecord } from '../../http/ApiError.ts';
import { runUserTransaction, type UserTransaction } from '../account/userTransaction.ts';
import { reserveCredits } from '../credits/service.ts';
import { getEntitlement } from '../entitlements/queries.ts';
import { listJobLessons } from '../lessons/queries.ts';
import {
  assertLessonsOutlined,
  calculatePrice,
  getLessonSelection,
  type LessonSelection,
} from './estimate.ts';
import { assertNoFreeLessonInProgress, isEligibleForFreeLesson } from './freeLesson.ts';
import { enqueueLessons } from './lessonQueue.ts';
import type { GenerationJob, JobRequest } from './schemas.ts';

export async function getJob(db: Database, userId: string, jobId: string): Promise<GenerationJob> {
  const [job] = await db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, jobId), eq(jobs.userId, userId)));
  return omit(requireRecord(job, `Job ${jobId}`), ['userId', 'createdAt']);
}

/** A request for exactly the lessons of an existing job is a double tap or a resend. */
async function findDuplicateJob(
  { db, user }: UserTransaction,
  selection: LessonSelection,
): Promise<GenerationJob | undefined> {
  const jobId = selection.lessons[0]?.jobId;
  if (!jobId) return undefined;
  const job = await getJob(db, user.id, jobId);
  const lessonIds = selection.lessons.map((lesson) => lesson.id);
  return isEqual(job.lessonIds, lessonIds) ? job : undefined;
}

async function assertGenerationAllowed(transaction: UserTransaction, isFree: boolean): Promise<void> {
  if (isFree) return assertNoFreeLessonInProgress(transaction);
  const entitlement = await getEntitlement(transaction.db, transaction.user.id, transaction.now);
  if (!entitlement.active) throw new ApiError('proRequired', 'Generation requires an active entitlement');
}

async function startJob(
  transaction: UserTransaction,
  selection: LessonSelection,
  confirmedCredits: number,
): Promise<GenerationJob> {
  const { db, user, now } = transaction;
  const lessonIds = selection.lessons.map((lesson) => lesson.id);
  const isFree = selection.lessons.some((lesson) => isEligibleForFreeLesson(user, lesson));
  const estimatedCredits = calculatePrice(user, selection.lessons);

  assertLessonsOutlined(selection.lessons);
  if (isFree && lessonIds.length > 1) {
    throw new ApiError('freeLessonInPaidJob', 'Lesson 0 needs its own job while freeLessonUsed is false');
  }
  await assertGenerationAllowed(transaction, isFree);
  if (confirmedCredits !== estimatedCredits) {
    const message = `confirmedCredits ${confirmedCredits} differs from estimatedCredits ${estimatedCredits}`;
    throw new ApiError('estimateChanged', message, { estimatedCredits });
  }

  const values: typeof jobs.$inferInsert = {
    userId: user.id,
    courseId: selection.courseId,
    lessonIds,
    estimatedCredits,
    reservedCredits: estimatedCredits,
    state: 'reserved',
    createdAt: now,
  };
  const { id: jobId } = getOnlyRow(await db.insert(jobs).values(values).returning());
  await reserveCredits(transaction, jobId, estimatedCredits);
  await db.update(lessons).set({ jobId, isFree, isBillable: !isFree }).where(inArray(lessons.id, lessonIds));
  await enqueueLessons(transaction, selection.lessons);
  return getJob(db, user.id, jobId);
}

export function createJob(context: AppContext, userId: string, request: JobRequest): Promise<GenerationJob> {
  return runUserTransaction(context, userId, async (transaction) => {
    const selection = await getLessonSelection(transaction.db, userId, request.lessonIds);
    const duplicateJob = await findDuplicateJob(transaction, selection);
    return duplicateJob ?? startJob(transaction, selection, request.confirmedCredits);
  });
}

/** Failed lessons are no longer billable, so a retry writes no ledger entry. */
export function retryJob(context: AppContext, userId: string, jobId: string): Promise<GenerationJob> {
  return runUserTransaction(context, userId, async (transaction) => {
    const { db } = transaction;
    const job = await getJob(db, userId, jobId);
    const failedLessons = (await listJobLessons(db, jobId)).filter((lesson) => lesson.state === 'failed');
    if (failedLessons.length === 0) return job;

    const isFree = failedLessons.some((lesson) => lesson.isFree);
    await assertGenerationAllowed(transaction, isFree);
    await enqueueLessons(transaction, failedLessons);
    await db.update(jobs).set({ state: 'running' }).where(eq(jobs.id, jobId));
    return { ...job, state: 'running' };
  });
}

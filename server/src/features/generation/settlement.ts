import { and, eq, inArray } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { getOnlyRow } from '../../db/getOnlyRow.ts';
import { jobs, type JobRow, type LessonRow } from '../../db/schema/courses.ts';
import type { UserTransaction } from '../account/userTransaction.ts';
import { calculateEstimatedCredits, calculateSettledCredits } from '../credits/rules.ts';
import { releaseCredits, settleCredits } from '../credits/service.ts';
import { isLessonInProgress, listJobLessons } from '../lessons/queries.ts';

/** Releases the share of the lessons that have failed, and resolves with the updated job. */
async function shrinkReservation(
  transaction: UserTransaction,
  job: JobRow,
  jobLessons: LessonRow[],
): Promise<JobRow> {
  const reservedCredits = calculateEstimatedCredits(jobLessons.filter((lesson) => lesson.isBillable));
  if (reservedCredits === job.reservedCredits) return job;
  await releaseCredits(transaction, job.id, job.reservedCredits - reservedCredits);
  await transaction.db.update(jobs).set({ reservedCredits }).where(eq(jobs.id, job.id));
  return { ...job, reservedCredits };
}

/** Charges for the billable audio that is stored, releases the rest, and resolves with the charge. */
async function settleJob(
  transaction: UserTransaction,
  job: JobRow,
  jobLessons: LessonRow[],
): Promise<number> {
  const billableLessons = jobLessons.filter((lesson) => lesson.isBillable);
  const audioDurationSec = sumBy(billableLessons, (lesson) => lesson.durationSec ?? 0);
  const settledCredits = calculateSettledCredits(audioDurationSec, job.reservedCredits);
  await settleCredits(transaction, job.id, settledCredits);
  await releaseCredits(transaction, job.id, job.reservedCredits - settledCredits);
  return settledCredits;
}

async function closeJob(transaction: UserTransaction, job: JobRow, jobLessons: LessonRow[]): Promise<void> {
  // A job that a manual retry has reopened is already settled.
  const settledCredits = job.settledCredits ?? (await settleJob(transaction, job, jobLessons));
  const state = jobLessons.some((lesson) => lesson.state === 'ready') ? 'settled' : 'failed';
  await transaction.db.update(jobs).set({ settledCredits, state }).where(eq(jobs.id, job.id));
}

/** Brings the job's credits and state in line with its lessons. Call it when one becomes ready or fails. */
export async function reconcileJob(transaction: UserTransaction, jobId: string): Promise<void> {
  const storedJob = getOnlyRow(await transaction.db.select().from(jobs).where(eq(jobs.id, jobId)));
  const jobLessons = await listJobLessons(transaction.db, jobId);
  const job = await shrinkReservation(transaction, storedJob, jobLessons);
  if (!jobLessons.some(isLessonInProgress)) await closeJob(transaction, job, jobLessons);
}

/** For a course that is about to be deleted. */
export async function closeCourseJobs(transaction: UserTransaction, courseId: string): Promise<void> {
  const openJobs = await transaction.db
    .select()
    .from(jobs)
    .where(and(eq(jobs.courseId, courseId), inArray(jobs.state, ['reserved', 'running'])));
  for (const job of openJobs) await closeJob(transaction, job, await listJobLessons(transaction.db, job.id));
}

import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { DateTime } from 'luxon';
import type { AppContext } from '../src/context.ts';
import { updateAccount } from '../src/features/account/service.ts';
import { findOrCreateUser } from '../src/features/account/users.ts';
import { getDocument } from '../src/features/documents/service.ts';
import { submitDocument } from '../src/features/documents/submission.ts';
import { grantPro } from '../src/features/entitlements/service.ts';
import { estimateLessons } from '../src/features/generation/estimate.ts';
import { createJob } from '../src/features/generation/service.ts';
import { listCourseLessons } from '../src/features/lessons/queries.ts';

export const NEW_ACCOUNT_EMAIL = 'new@example.com';
export const PRO_ACCOUNT_EMAIL = 'pro@example.com';

const SAMPLE_FILE_NAME = 'cardiac-pharmacology.pdf';
const POLL_INTERVAL_MS = 200;

async function createSampleCourse(context: AppContext, userId: string): Promise<string> {
  const data = await readFile(new URL(`./samples/${SAMPLE_FILE_NAME}`, import.meta.url));
  const documentId = await submitDocument(context, userId, { kind: 'pdf', fileName: SAMPLE_FILE_NAME, data });
  for (;;) {
    const { status, courseId, failureReason } = await getDocument(context.db, userId, documentId);
    if (status === 'ready' && courseId) return courseId;
    if (status === 'failed')
      throw new Error(`${SAMPLE_FILE_NAME} failed with failureReason ${failureReason}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Gives the Pro test login a course through the real pipeline, once. A worker must be running. */
export async function seedTestLogins(context: AppContext): Promise<void> {
  const { id: userId, isOnboarded } = await findOrCreateUser(context, PRO_ACCOUNT_EMAIL, context.clock.now());
  if (isOnboarded) return;
  const courseId = await createSampleCourse(context, userId);
  const examDate = DateTime.now().plus({ weeks: 3 }).toISODate();
  await updateAccount(context.db, userId, { isOnboarded: true, examName: 'NCLEX-RN', examDate });
  await grantPro(context, userId, 'monthly');

  const allLessonIds = (await listCourseLessons(context.db, courseId)).map((lesson) => lesson.id);
  const freeLessonIds = allLessonIds.slice(0, 1);
  const paidLessonIds = allLessonIds.slice(1);
  const { estimatedCredits } = await estimateLessons(context.db, userId, courseId, paidLessonIds);
  await createJob(context, userId, { lessonIds: freeLessonIds, confirmedCredits: 0 });
  await createJob(context, userId, { lessonIds: paidLessonIds, confirmedCredits: estimatedCredits });
}

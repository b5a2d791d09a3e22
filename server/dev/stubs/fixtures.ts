import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import type { LessonOutline } from '../../src/content/types.ts';
import type { AppContext } from '../../src/context.ts';
import { getOnlyRow } from '../../src/db/getOnlyRow.ts';
import { entitlements } from '../../src/db/schema/credits.ts';
import { documents } from '../../src/db/schema/documents.ts';
import { runUserTransaction } from '../../src/features/account/userTransaction.ts';
import type { Course } from '../../src/features/courses/schemas.ts';
import { getCourse } from '../../src/features/courses/service.ts';
import { grantSubscriptionCredits } from '../../src/features/credits/service.ts';
import { recordExtraction, recordOutline } from '../../src/features/documents/progress.ts';
import { getDocument } from '../../src/features/documents/service.ts';
import { requireRecord } from '../../src/http/ApiError.ts';
import { SAMPLE_BLOCKS, SAMPLE_LESSON_OUTLINE } from './sampleLesson.ts';

/** Gives the user one month of Pro with exactly `subscriptionCredits`, which no real plan can do. */
export function insertProEntitlement(
  context: AppContext,
  userId: string,
  subscriptionCredits: number,
): Promise<void> {
  return runUserTransaction(context, userId, async (transaction) => {
    const periodEnd = DateTime.fromJSDate(transaction.now, { zone: 'utc' }).plus({ months: 1 }).toJSDate();
    await transaction.db.insert(entitlements).values({
      userId,
      plan: 'monthly',
      active: true,
      storeTransactionId: `fixture:${randomUUID()}`,
      purchasedAt: transaction.now,
      periodStart: transaction.now,
      periodEnd,
      nextGrantAt: periodEnd,
    });
    await grantSubscriptionCredits(transaction, subscriptionCredits);
  });
}

/** Stores an outlined course of sample lessons, without running extraction. */
export async function insertSampleCourse(
  context: AppContext,
  userId: string,
  title: string,
  lessonOverrides: Partial<LessonOutline>[],
): Promise<Course> {
  const document = getOnlyRow(
    await context.db
      .insert(documents)
      .values({ userId, kind: 'paste', status: 'extracting', createdAt: context.clock.now() })
      .returning(),
  );
  const extracted = { title, pageCount: null, blocks: SAMPLE_BLOCKS, skippedPages: [], isEnglish: true };
  const lessons = lessonOverrides.map((overrides) => ({ ...SAMPLE_LESSON_OUTLINE, ...overrides }));
  await recordExtraction(context, document, extracted);
  await recordOutline(context, document, extracted, { title, lessons, skippedPages: [] });

  const { courseId } = await getDocument(context.db, userId, document.id);
  return getCourse(context.db, userId, requireRecord(courseId, `The course of document ${document.id}`));
}

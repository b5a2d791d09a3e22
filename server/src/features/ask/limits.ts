import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { askMessages, type DocumentRow } from '../../db/schema/documents.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getEntitlement } from '../entitlements/queries.ts';

const FREE_QUESTION_LIMIT = 10;
const FAIR_USE_QUESTION_LIMIT = 200;
const FAIR_USE_WINDOW_MS = 24 * 60 * 60 * 1000;

/** Resolves with null while the document's owner has Pro. */
export async function getRemainingQuestionCount(
  db: Database,
  document: DocumentRow,
  now: Date,
): Promise<number | null> {
  const entitlement = await getEntitlement(db, document.userId, now);
  return entitlement.active ? null : Math.max(0, FREE_QUESTION_LIMIT - document.askCount);
}

async function assertWithinFairUse(db: Database, documentId: string, now: Date): Promise<void> {
  const [oldestCountedQuestion] = await db
    .select({ at: askMessages.at })
    .from(askMessages)
    .where(and(eq(askMessages.documentId, documentId), eq(askMessages.role, 'user')))
    .orderBy(desc(askMessages.sequenceNumber))
    .offset(FAIR_USE_QUESTION_LIMIT - 1)
    .limit(1);
  if (!oldestCountedQuestion) return;

  const retryAfterMs = oldestCountedQuestion.at.getTime() + FAIR_USE_WINDOW_MS - now.getTime();
  if (retryAfterMs > 0) {
    const message = `FAIR_USE_QUESTION_LIMIT ${FAIR_USE_QUESTION_LIMIT} reached in 24 hours; try again later`;
    throw new ApiError('fairUseLimitReached', message, { retryAfterSec: Math.ceil(retryAfterMs / 1000) });
  }
}

export async function assertQuestionAllowed(db: Database, document: DocumentRow, now: Date): Promise<void> {
  const remainingQuestionCount = await getRemainingQuestionCount(db, document, now);
  if (remainingQuestionCount === null) return assertWithinFairUse(db, document.id, now);
  if (remainingQuestionCount === 0) {
    throw new ApiError(
      'askLimitReached',
      `askCount ${document.askCount} has reached FREE_QUESTION_LIMIT ${FREE_QUESTION_LIMIT}`,
    );
  }
}

import { and, eq } from 'drizzle-orm';
import { questions } from '../../db/schema/courses.ts';
import { playbackStates, quizAttempts, reviewCards } from '../../db/schema/study.ts';
import type { UserTransaction } from '../account/userTransaction.ts';
import { clampToNow, mergePlaybackStates, selectLatest } from './mergeRules.ts';
import type { PlaybackState, QuizAttempt, ReviewCard, StudyWrite } from './schemas.ts';

async function savePlaybackState(
  { db, user, now }: UserTransaction,
  record: PlaybackState,
  revision: number,
): Promise<void> {
  const [stored] = await db.select().from(playbackStates).where(eq(playbackStates.lessonId, record.lessonId));
  const incoming = {
    ...record,
    updatedAt: clampToNow(record.updatedAt, now),
    completedAt: record.completedAt && clampToNow(record.completedAt, now),
  };
  const row = { ...mergePlaybackStates(stored, incoming), userId: user.id, revision };
  await db
    .insert(playbackStates)
    .values(row)
    .onConflictDoUpdate({ target: playbackStates.lessonId, set: row });
}

async function saveReviewCard(
  { db, user, now }: UserTransaction,
  record: ReviewCard,
  revision: number,
): Promise<void> {
  const [concept] = await db
    .select({ storedCard: reviewCards })
    .from(questions)
    .leftJoin(reviewCards, eq(reviewCards.conceptId, questions.conceptId))
    .where(and(eq(questions.conceptId, record.conceptId), eq(questions.lessonId, record.lessonId)));
  if (!concept) return;
  const incoming = { ...record, updatedAt: clampToNow(record.updatedAt, now) };
  const row = { ...selectLatest(concept.storedCard ?? undefined, incoming), userId: user.id, revision };
  await db.insert(reviewCards).values(row).onConflictDoUpdate({ target: reviewCards.conceptId, set: row });
}

async function saveQuizAttempt(
  { db, user, now }: UserTransaction,
  record: QuizAttempt,
  revision: number,
): Promise<void> {
  const row = { ...record, at: clampToNow(record.at, now), userId: user.id, revision };
  await db.insert(quizAttempts).values(row).onConflictDoNothing();
}

/** A record takes `revision` even when the write loses, so that the response tells the sender what won. */
export function applyWrite(transaction: UserTransaction, write: StudyWrite, revision: number): Promise<void> {
  switch (write.type) {
    case 'playbackState':
      return savePlaybackState(transaction, write.record, revision);
    case 'reviewCard':
      return saveReviewCard(transaction, write.record, revision);
    case 'quizAttempt':
      return saveQuizAttempt(transaction, write.record, revision);
  }
}

import { and, eq, getTableColumns, gt, inArray, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.ts';
import { users } from '../../db/schema/accounts.ts';
import { courses, lessons } from '../../db/schema/courses.ts';
import { clampedWrites, playbackStates, quizAttempts, reviewCards } from '../../db/schema/study.ts';
import { runUserTransaction, type UserTransaction } from '../account/userTransaction.ts';
import { applyWrite } from './applyWrite.ts';
import type { StudyChanges, StudyWrite, SyncRequest } from './schemas.ts';

const CLAMPED_WRITE_RETENTION_DAYS = 30;
const INTERNAL_COLUMNS = ['userId', 'revision'] as const;

type StudyTable = typeof playbackStates | typeof reviewCards | typeof quizAttempts;

async function dropWritesForUnknownLessons(
  { db, user }: UserTransaction,
  writes: StudyWrite[],
): Promise<StudyWrite[]> {
  const lessonIds = writes.map((write) => write.record.lessonId);
  const ownedLessons = await db
    .select({ id: lessons.id })
    .from(lessons)
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .where(and(eq(courses.userId, user.id), inArray(lessons.id, lessonIds)));
  const ownedLessonIds = new Set(ownedLessons.map((lesson) => lesson.id));
  return writes.filter((write) => ownedLessonIds.has(write.record.lessonId));
}

/**
 * A resent write normally changes nothing, because its timestamp is the same. A clamped one would get a later
 * timestamp the second time and could beat a newer write, so its id is remembered instead.
 */
async function dropResentClampedWrites(
  { db, user, now }: UserTransaction,
  writes: StudyWrite[],
): Promise<StudyWrite[]> {
  const writeIds = writes.map((write) => write.id);
  const knownWrites = await db
    .select()
    .from(clampedWrites)
    .where(and(eq(clampedWrites.userId, user.id), inArray(clampedWrites.writeId, writeIds)));
  const knownWriteIds = new Set(knownWrites.map((write) => write.writeId));

  const expiresAt = DateTime.fromJSDate(now).plus({ days: CLAMPED_WRITE_RETENTION_DAYS }).toJSDate();
  const newRows = writes
    .filter((write) => write.type !== 'quizAttempt' && write.record.updatedAt > now)
    .map((write) => ({ userId: user.id, writeId: write.id, expiresAt }));
  if (newRows.length > 0) await db.insert(clampedWrites).values(newRows).onConflictDoNothing();

  return writes.filter((write) => !knownWriteIds.has(write.id));
}

/** Resolves with the user's studyRevision after the writes. */
async function applyWrites(transaction: UserTransaction, writes: StudyWrite[]): Promise<number> {
  const { db, user } = transaction;
  if (writes.length === 0) return user.studyRevision;

  const revision = user.studyRevision + 1;
  await db.update(users).set({ studyRevision: revision }).where(eq(users.id, user.id));
  const ownedWrites = await dropWritesForUnknownLessons(transaction, writes);
  const newWrites = await dropResentClampedWrites(transaction, ownedWrites);
  for (const write of newWrites) await applyWrite(transaction, write, revision);
  return revision;
}

async function listChanges(
  { db, user }: UserTransaction,
  cursor: number,
): Promise<Omit<StudyChanges, 'cursor'>> {
  const isChanged = (table: StudyTable): SQL | undefined =>
    and(eq(table.userId, user.id), gt(table.revision, cursor));
  return {
    playbackStates: await db
      .select(omit(getTableColumns(playbackStates), INTERNAL_COLUMNS))
      .from(playbackStates)
      .where(isChanged(playbackStates)),
    reviewCards: await db
      .select(omit(getTableColumns(reviewCards), INTERNAL_COLUMNS))
      .from(reviewCards)
      .where(isChanged(reviewCards)),
    quizAttempts: await db
      .select(omit(getTableColumns(quizAttempts), INTERNAL_COLUMNS))
      .from(quizAttempts)
      .where(isChanged(quizAttempts)),
  };
}

export function syncStudyState(
  context: AppContext,
  userId: string,
  request: SyncRequest,
): Promise<StudyChanges> {
  return runUserTransaction(context, userId, async (transaction) => {
    const cursor = await applyWrites(transaction, request.writes);
    return { ...(await listChanges(transaction, request.cursor ?? 0)), cursor };
  });
}

import { eq, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { courses, lessons, questions } from '../../db/schema/courses.ts';
import { documents } from '../../db/schema/documents.ts';
import { runUserTransaction } from '../account/userTransaction.ts';
import { closeCourseJobs } from '../generation/settlement.ts';
import { scheduleMediaDeletion } from '../media/service.ts';
import { getOwnedDocument } from './queries.ts';

/** Each document's course, lessons, cards and chat go with it, through foreign keys. */
export async function deleteDocumentsWithMedia(transaction: Database, documentFilter: SQL): Promise<void> {
  const rows = await transaction
    .select({ source: documents.storagePath, audio: lessons.audioPath, clip: questions.clipPath })
    .from(documents)
    .leftJoin(courses, eq(courses.documentId, documents.id))
    .leftJoin(lessons, eq(lessons.courseId, courses.id))
    .leftJoin(questions, eq(questions.lessonId, lessons.id))
    .where(documentFilter);
  await scheduleMediaDeletion(
    transaction,
    uniq(rows.flatMap(({ source, audio, clip }) => [source, audio, clip])),
  );
  await transaction.delete(documents).where(documentFilter);
}

export function deleteDocument(context: AppContext, userId: string, documentId: string): Promise<void> {
  return runUserTransaction(context, userId, async (transaction) => {
    await getOwnedDocument(transaction.db, userId, documentId);
    const [course] = await transaction.db.select().from(courses).where(eq(courses.documentId, documentId));
    if (course) await closeCourseJobs(transaction, course.id);
    await deleteDocumentsWithMedia(transaction.db, eq(documents.id, documentId));
  });
}

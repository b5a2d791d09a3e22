import { and, eq, inArray, max } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { CourseOutline } from '../../content/types.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/getOnlyRow.ts';
import { courses, lessons } from '../../db/schema/courses.ts';
import { documentContents, documents, type DocumentRow } from '../../db/schema/documents.ts';
import type { ExtractedDocument } from '../../extraction/types.ts';
import { tryUserTransaction, type UserTransaction } from '../account/userTransaction.ts';
import { scheduleMediaDeletion } from '../media/service.ts';

const PROVISIONAL_COURSE_TITLE = 'New course';

type DocumentFailure = Pick<DocumentRow, 'failureReason'> & { pageCount?: number };

export async function findPendingDocument(
  db: Database,
  documentId: string,
): Promise<DocumentRow | undefined> {
  const [document] = await db
    .select()
    .from(documents)
    .where(and(eq(documents.id, documentId), inArray(documents.status, ['uploading', 'extracting'])));
  return document;
}

/** Skips `applyUpdate` if the learner has cancelled the document or another worker has finished it. */
async function updatePendingDocument(
  context: AppContext,
  document: DocumentRow,
  applyUpdate: (transaction: UserTransaction) => Promise<void>,
): Promise<void> {
  await tryUserTransaction(context, document.userId, async (transaction) => {
    if (await findPendingDocument(transaction.db, document.id)) await applyUpdate(transaction);
  });
}

async function getNextPaletteIndex(db: Database, userId: string): Promise<number> {
  const rows = await db
    .select({ latestIndex: max(courses.paletteIndex) })
    .from(courses)
    .where(eq(courses.userId, userId));
  const { latestIndex } = getOnlyRow(rows);
  return latestIndex === null ? 0 : latestIndex + 1;
}

/** Creates the course, whose status is "outlining" for as long as it has no lessons. */
export function recordExtraction(
  context: AppContext,
  document: DocumentRow,
  extracted: ExtractedDocument,
): Promise<void> {
  return updatePendingDocument(context, document, async ({ db, user, now }) => {
    const textLength = sumBy(extracted.blocks, (block) => block.text.length);
    await db
      .update(documents)
      .set({ pageCount: extracted.pageCount, textLength })
      .where(eq(documents.id, document.id));
    await db
      .insert(courses)
      .values({
        userId: user.id,
        documentId: document.id,
        title: extracted.title ?? document.title ?? PROVISIONAL_COURSE_TITLE,
        paletteIndex: await getNextPaletteIndex(db, user.id),
        createdAt: now,
      })
      .onConflictDoNothing();
  });
}

export function recordArticleFetch(context: AppContext, document: DocumentRow): Promise<void> {
  return updatePendingDocument(context, document, async ({ db }) => {
    await db.update(documents).set({ status: 'extracting' }).where(eq(documents.id, document.id));
  });
}

export function recordOutline(
  context: AppContext,
  document: DocumentRow,
  { blocks }: ExtractedDocument,
  outline: CourseOutline,
): Promise<void> {
  const { title, skippedPages } = outline;
  return updatePendingDocument(context, document, async ({ db }) => {
    const course = getOnlyRow(
      await db
        .update(courses)
        .set({ title, skippedPages })
        .where(eq(courses.documentId, document.id))
        .returning(),
    );
    await db
      .insert(lessons)
      .values(outline.lessons.map((lesson, index) => ({ ...lesson, index, courseId: course.id })));
    await db.insert(documentContents).values({ documentId: document.id, blocks });
    await db.update(documents).set({ status: 'ready', title }).where(eq(documents.id, document.id));
  });
}

/** Keeps only the reason: the refused material itself is deleted. */
export function recordDocumentFailure(
  context: AppContext,
  document: DocumentRow,
  failure: DocumentFailure,
): Promise<void> {
  return updatePendingDocument(context, document, async ({ db }) => {
    await db.delete(courses).where(eq(courses.documentId, document.id));
    await scheduleMediaDeletion(db, [document.storagePath]);
    await db
      .update(documents)
      .set({ ...failure, status: 'failed', storagePath: null })
      .where(eq(documents.id, document.id));
  });
}

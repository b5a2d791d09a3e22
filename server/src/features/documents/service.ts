import { eq } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { courses } from '../../db/schema/courses.ts';
import { createSignedUrl } from '../media/signedUrls.ts';
import { getDocumentBlocks, getOwnedDocument } from './queries.ts';
import type { SourceDocument, SourcePreview } from './schemas.ts';

export async function getDocument(db: Database, userId: string, documentId: string): Promise<SourceDocument> {
  const document = await getOwnedDocument(db, userId, documentId);
  const [course] = await db
    .select({ id: courses.id })
    .from(courses)
    .where(eq(courses.documentId, documentId));
  return { ...omit(document, ['userId', 'storagePath', 'createdAt']), courseId: course?.id ?? null };
}

export async function getSourcePreview(
  context: AppContext,
  userId: string,
  documentId: string,
  requestHost: string,
): Promise<SourcePreview> {
  const { kind, storagePath } = await getOwnedDocument(context.db, userId, documentId);
  if (kind === 'pdf' && storagePath)
    return { format: 'pdf', file: createSignedUrl(context, requestHost, storagePath) };
  const blocks = await getDocumentBlocks(context.db, documentId);
  return {
    format: 'text',
    blocks: blocks.map((block) => pick(block, ['index', 'kind', 'pageNumber', 'text'])),
  };
}

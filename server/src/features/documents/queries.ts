import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { documentContents, documents, type DocumentRow } from '../../db/schema/documents.ts';
import type { SourceBlock } from '../../extraction/types.ts';
import { requireRecord } from '../../http/ApiError.ts';

export async function getOwnedDocument(
  db: Database,
  userId: string,
  documentId: string,
): Promise<DocumentRow> {
  const [document] = await db
    .select()
    .from(documents)
    .where(and(eq(documents.id, documentId), eq(documents.userId, userId)));
  return requireRecord(document, `Document ${documentId}`);
}

export async function getDocumentBlocks(db: Database, documentId: string): Promise<SourceBlock[]> {
  const [content] = await db
    .select()
    .from(documentContents)
    .where(eq(documentContents.documentId, documentId));
  return requireRecord(content, `The text of document ${documentId}`).blocks;
}

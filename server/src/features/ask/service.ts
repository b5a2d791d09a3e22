import { desc, eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Answer } from '../../content/types.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { getOnlyRow } from '../../db/getOnlyRow.ts';
import { courses, lessons, type LessonRow } from '../../db/schema/courses.ts';
import { askMessages, documents, type Citation, type DocumentRow } from '../../db/schema/documents.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getUser } from '../account/users.ts';
import { runUserTransaction } from '../account/userTransaction.ts';
import { getDocumentBlocks, getOwnedDocument } from '../documents/queries.ts';
import { assertQuestionAllowed, getRemainingQuestionCount } from './limits.ts';
import type { AskMessage, AskResponse, Chat } from './schemas.ts';

const CHAT_MESSAGE_COUNT = 1000;
const HISTORY_MESSAGE_COUNT = 6;
const MESSAGE_COLUMNS = omit(getTableColumns(askMessages), ['sequenceNumber', 'documentId']);

async function listLatestMessages(
  db: Database,
  documentId: string,
  messageCount: number,
): Promise<AskMessage[]> {
  const messages = await db
    .select(MESSAGE_COLUMNS)
    .from(askMessages)
    .where(eq(askMessages.documentId, documentId))
    .orderBy(desc(askMessages.sequenceNumber))
    .limit(messageCount);
  return messages.reverse();
}

function addLessonToCitation(citation: Answer['citations'][number], courseLessons: LessonRow[]): Citation {
  const lesson = courseLessons.find(
    ({ firstBlockIndex, lastBlockIndex }) =>
      firstBlockIndex <= citation.blockIndex && citation.blockIndex <= lastBlockIndex,
  );
  return { ...citation, lessonId: lesson?.id ?? null, lessonIndex: lesson?.index ?? null };
}

async function generateAnswer(
  context: AppContext,
  document: DocumentRow,
  question: string,
): Promise<Pick<AskMessage, 'text' | 'citations'>> {
  const { db, contentGenerator } = context;
  const { examName } = await getUser(db, document.userId);
  const history = await listLatestMessages(db, document.id, HISTORY_MESSAGE_COUNT);
  const courseLessons = await db
    .select(getTableColumns(lessons))
    .from(lessons)
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .where(eq(courses.documentId, document.id))
    .orderBy(lessons.index);

  try {
    const { text, citations } = await contentGenerator.answerQuestion({
      documentId: document.id,
      loadBlocks: () => getDocumentBlocks(db, document.id),
      lessons: courseLessons,
      history,
      question,
      examName,
    });
    return { text, citations: citations.map((citation) => addLessonToCitation(citation, courseLessons)) };
  } catch (cause) {
    throw new ApiError('answerUnavailable', 'The content generator gave no valid answer', {}, { cause });
  }
}

export async function getChat(context: AppContext, userId: string, documentId: string): Promise<Chat> {
  const document = await getOwnedDocument(context.db, userId, documentId);
  return {
    messages: await listLatestMessages(context.db, documentId, CHAT_MESSAGE_COUNT),
    remainingQuestionCount: await getRemainingQuestionCount(context.db, document, context.clock.now()),
  };
}

/** A question is stored and counted only together with its answer. */
export async function askQuestion(
  context: AppContext,
  userId: string,
  documentId: string,
  question: string,
): Promise<AskResponse> {
  const document = await getOwnedDocument(context.db, userId, documentId);
  if (document.status !== 'ready')
    throw new ApiError('notFound', `Document ${documentId} has status ${document.status}`);
  await assertQuestionAllowed(context.db, document, context.clock.now());
  const answer = await generateAnswer(context, document, question);

  return runUserTransaction(context, userId, async ({ db, now }) => {
    // Concurrent requests can all pass the first check, so it is repeated under the lock.
    const lockedDocument = await getOwnedDocument(db, userId, documentId);
    await assertQuestionAllowed(db, lockedDocument, now);
    const askCount = lockedDocument.askCount + 1;
    await db.update(documents).set({ askCount }).where(eq(documents.id, documentId));
    await db.insert(askMessages).values({ documentId, role: 'user', text: question, citations: [], at: now });
    const messages = await db
      .insert(askMessages)
      .values({ documentId, role: 'assistant', ...answer, at: now })
      .returning(MESSAGE_COLUMNS);
    const remainingQuestionCount = await getRemainingQuestionCount(db, { ...lockedDocument, askCount }, now);
    return { ...getOnlyRow(messages), remainingQuestionCount };
  });
}

import { parse } from 'node:path';
import type { AppContext } from '../../context.ts';
import { getOnlyRow } from '../../db/getOnlyRow.ts';
import { documents } from '../../db/schema/documents.ts';
import { ApiError } from '../../http/ApiError.ts';
import { normalizeUserText } from '../../http/schemas.ts';
import { enqueueTask } from '../../queue/tasks.ts';
import { runUserTransaction } from '../account/userTransaction.ts';
import { retainMedia, writeProvisionalMedia } from '../media/service.ts';
import { MAX_PASTE_LENGTH, MIN_PASTE_LENGTH } from './schemas.ts';

const MAX_FILE_TITLE_LENGTH = 120;

export type Submission =
  | { kind: 'pdf'; fileName: string; data: Buffer }
  | { kind: 'paste'; text: string }
  | { kind: 'url'; url: string };

type SourceValues = Pick<typeof documents.$inferInsert, 'status' | 'title' | 'storagePath' | 'sourceUrl'>;

function assertPasteLength(textLength: number): void {
  if (textLength < MIN_PASTE_LENGTH) {
    throw new ApiError(
      'textTooShort',
      `textLength ${textLength} is below MIN_PASTE_LENGTH ${MIN_PASTE_LENGTH}`,
      { textLength },
    );
  }
  if (textLength > MAX_PASTE_LENGTH) {
    throw new ApiError(
      'textTooLong',
      `textLength ${textLength} exceeds MAX_PASTE_LENGTH ${MAX_PASTE_LENGTH}`,
      { textLength },
    );
  }
}

async function storeSource(context: AppContext, submission: Submission): Promise<SourceValues> {
  switch (submission.kind) {
    case 'pdf': {
      const title = normalizeUserText(parse(submission.fileName).name.slice(0, MAX_FILE_TITLE_LENGTH));
      const storagePath = await writeProvisionalMedia(context, 'pdf', submission.data);
      return { status: 'extracting', title: title || null, storagePath };
    }
    case 'paste': {
      const storagePath = await writeProvisionalMedia(context, 'txt', Buffer.from(submission.text));
      return { status: 'extracting', storagePath };
    }
    case 'url':
      return { status: 'uploading', title: new URL(submission.url).hostname, sourceUrl: submission.url };
  }
}

/** Stores the material and queues its processing. Resolves with the id of the new document. */
export async function submitDocument(
  context: AppContext,
  userId: string,
  submission: Submission,
): Promise<string> {
  if (submission.kind === 'paste') assertPasteLength(submission.text.length);
  const sourceValues = await storeSource(context, submission);

  return runUserTransaction(context, userId, async ({ db, now }) => {
    const values = { ...sourceValues, kind: submission.kind, userId, createdAt: now };
    const document = getOnlyRow(await db.insert(documents).values(values).returning());
    if (document.storagePath) await retainMedia(db, document.storagePath);
    await enqueueTask(db, 'processDocument', { documentId: document.id });
    return document.id;
  });
}

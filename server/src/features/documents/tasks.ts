import type { AppContext } from '../../context.ts';
import type { DocumentRow } from '../../db/schema/documents.ts';
import { MaterialError } from '../../extraction/MaterialError.ts';
import type { Source } from '../../extraction/types.ts';
import { runWithAttemptLimit } from '../../queue/runWithAttemptLimit.ts';
import type { TaskPayload } from '../../queue/tasks.ts';
import { getUser } from '../account/users.ts';
import { readMedia } from '../media/service.ts';
import {
  findPendingDocument,
  recordArticleFetch,
  recordDocumentFailure,
  recordExtraction,
  recordOutline,
} from './progress.ts';

async function loadSource(context: AppContext, document: DocumentRow): Promise<Source> {
  const { id, kind, sourceUrl, storagePath } = document;
  if (sourceUrl) {
    const html = await context.articleFetcher.fetchHtml(sourceUrl);
    await recordArticleFetch(context, document);
    return { kind: 'html', html, url: sourceUrl };
  }
  if (!storagePath) throw new Error(`Document ${id} has neither sourceUrl nor storagePath`);
  const data = await readMedia(context, storagePath);
  return kind === 'pdf' ? { kind: 'pdf', data } : { kind: 'text', text: data.toString() };
}

async function createCourseFromDocument(context: AppContext, document: DocumentRow): Promise<void> {
  const { examName } = await getUser(context.db, document.userId);
  const extracted = await context.documentExtractor.extractDocument(await loadSource(context, document));
  const supportsOtherLanguages = context.config.LLM_BASE_URL && context.config.TTS_BASE_URL;
  if (!extracted.isEnglish && !supportsOtherLanguages) {
    throw new MaterialError(
      'unsupportedLanguage',
      'Text that is not English needs LLM_BASE_URL and TTS_BASE_URL',
    );
  }
  await recordExtraction(context, document, extracted);

  const outline = await context.contentGenerator.generateOutline({
    document: extracted,
    fallbackTitle: document.title,
    examName,
  });
  await recordOutline(context, document, extracted, outline);
}

export async function processDocument(
  context: AppContext,
  { documentId }: TaskPayload<'processDocument'>,
  attemptNumber: number,
): Promise<void> {
  const document = await findPendingDocument(context.db, documentId);
  if (!document) return;

  await runWithAttemptLimit(context.logger, {
    attemptNumber,
    runAttempt: async () => {
      try {
        await createCourseFromDocument(context, document);
      } catch (error) {
        if (!(error instanceof MaterialError)) throw error;
        await recordDocumentFailure(context, document, { failureReason: error.code, ...error.details });
      }
    },
    recordFailure: () => recordDocumentFailure(context, document, { failureReason: 'processingFailed' }),
  });
}

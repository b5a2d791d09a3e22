import type { AppDependencies } from '@/dependencies/AppDependencies';

import type { CourseCatalog } from '../lessons/CourseCatalog';
import type { UserService } from '../session/UserService';

interface PdfCacheCleanerOptions extends Pick<AppDependencies, 'errorReporter' | 'pdfCache'> {
  catalog: CourseCatalog;
}

/** Deletes the cached copies of the learner's PDFs at launch and at sign-out. */
export class PdfCacheCleaner implements UserService {
  constructor(private readonly options: PdfCacheCleanerOptions) {
    const { catalog, errorReporter, pdfCache } = options;
    // Picked PDFs stay after a course deletion, because Create course may be about to upload one.
    catalog.addDeletionListener(() => pdfCache.deleteViewedPdf().catch(errorReporter.captureError));
  }

  start(): Promise<void> {
    return this.clearUserData();
  }

  async clearUserData(): Promise<void> {
    const { pdfCache } = this.options;
    await Promise.all([pdfCache.deleteViewedPdf(), pdfCache.deletePickedPdfs()]);
  }
}

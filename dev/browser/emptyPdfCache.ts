import type { PdfCache } from '@/dependencies/PdfCache';

/** The preview holds PDFs as object URLs, which end with the page. */
export const emptyPdfCache: PdfCache = {
  deleteViewedPdf: () => Promise.resolve(),
  deletePickedPdfs: () => Promise.resolve(),
};

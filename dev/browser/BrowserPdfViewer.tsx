import type { ReactElement } from 'react';

import type { PdfViewerProps } from '@/dependencies/PdfViewer';

/** The browser's own viewer, which reports neither page changes nor errors. */
export function BrowserPdfViewer({ url, initialPageNumber }: PdfViewerProps): ReactElement {
  return (
    <iframe
      title="PDF"
      src={`${url}#page=${initialPageNumber}&toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0 }}
    />
  );
}

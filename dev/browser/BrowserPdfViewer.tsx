import { useEffect, useState, type ReactElement } from 'react';

import type { PdfViewerProps } from '@/dependencies/PdfViewer';

async function downloadToObjectUrl(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`PDF download failed with status ${response.status}`);
  }
  return URL.createObjectURL(await response.blob());
}

/** Downloads the file, as the phone's viewer does, for the browser's own viewer, which reports no page changes. */
export function BrowserPdfViewer({ url, initialPageNumber, onError }: PdfViewerProps): ReactElement {
  const [objectUrl, setObjectUrl] = useState<string>();

  useEffect(() => {
    downloadToObjectUrl(url).then(setObjectUrl, onError);
  }, [url, onError]);

  return (
    <iframe
      key={objectUrl}
      title="PDF"
      src={objectUrl && `${objectUrl}#page=${initialPageNumber}&toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0 }}
    />
  );
}

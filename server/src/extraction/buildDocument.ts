import { finishDocument } from './cleanup/finishDocument.ts';
import { parseHtml } from './html/parseHtml.ts';
import { parsePdfPages } from './pdf/parsePdfPages.ts';
import type { PdfContent } from './pdf/types.ts';
import { parseText } from './text/parseText.ts';
import type { ExtractedDocument, Source } from './types.ts';

/** A source whose PDF, if it is one, has already been read. */
export type DocumentContent = Exclude<Source, { kind: 'pdf' }> | PdfContent;

export function buildDocument(content: DocumentContent): ExtractedDocument {
  switch (content.kind) {
    case 'text':
      return finishDocument(parseText(content.text));
    case 'html':
      return finishDocument(parseHtml(content.html));
    case 'pdf':
      return finishDocument(parsePdfPages(content.pages, content.metadataTitle));
  }
}

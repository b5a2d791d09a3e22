import { range } from 'es-toolkit';
import { finishDocument } from './cleanup/finishDocument.ts';
import { parseHtml } from './html/parseHtml.ts';
import { parsePdfPages } from './pdf/parsePdfPages.ts';
import { readPdfPages, readPdfSummary } from './pdf/readPdf.ts';
import { parseText } from './text/parseText.ts';
import type { ExtractedDocument, Source } from './types.ts';

/** Extracts on the calling thread, with no timeout or memory cap. The server uses ThreadedDocumentExtractor. */
export async function extractDocument(source: Source): Promise<ExtractedDocument> {
  if (source.kind === 'text') return finishDocument(parseText(source.text));
  if (source.kind === 'html') return finishDocument(parseHtml(source.html));
  const { pageCount, metadataTitle } = await readPdfSummary(source.data);
  const pages = await readPdfPages({ data: source.data, pageNumbers: range(1, pageCount + 1) });
  return finishDocument(parsePdfPages(pages, metadataTitle));
}

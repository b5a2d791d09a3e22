import { buildDocument } from './buildDocument.ts';
import { readPdf } from './pdf/readPdf.ts';
import type { ExtractedDocument, Source } from './types.ts';

/** Extracts on the calling thread, with no timeout or memory cap. The server uses ThreadedDocumentExtractor. */
export async function extractDocument(source: Source): Promise<ExtractedDocument> {
  if (source.kind !== 'pdf') return buildDocument(source);
  return buildDocument(await readPdf({ data: new Uint8Array(source.data), partIndex: 0, partCount: 1 }));
}

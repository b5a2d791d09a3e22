import { extractDocument } from './extractDocument.ts';
import { MaterialError } from './MaterialError.ts';
import type { ExtractedDocument, Source } from './types.ts';

/** An error loses its class and fields between threads, so a refusal travels as data. */
export type ExtractionResult =
  { document: ExtractedDocument } | { refusal: Pick<MaterialError, 'code' | 'message' | 'details'> };

export default async function runExtraction(source: Source): Promise<ExtractionResult> {
  try {
    return { document: await extractDocument(source) };
  } catch (error) {
    if (!(error instanceof MaterialError)) throw error;
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  }
}

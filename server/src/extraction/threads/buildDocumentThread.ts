import { buildDocument, type DocumentContent } from '../buildDocument.ts';
import type { ExtractedDocument } from '../types.ts';
import { captureRefusal, type ThreadResult } from './threadResult.ts';

export default function runBuildDocument(content: DocumentContent): Promise<ThreadResult<ExtractedDocument>> {
  return captureRefusal(() => buildDocument(content));
}

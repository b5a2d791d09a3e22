import { readPdf, type PdfRequest } from '../pdf/readPdf.ts';
import type { PdfContent } from '../pdf/types.ts';
import { captureRefusal, type ThreadResult } from './threadResult.ts';

export default function runReadPdf(request: PdfRequest): Promise<ThreadResult<PdfContent>> {
  return captureRefusal(() => readPdf(request));
}

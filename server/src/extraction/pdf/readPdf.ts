import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { getDocument, VerbosityLevel, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { MAX_PDF_PAGE_COUNT } from '../limits.ts';
import { MaterialError } from '../MaterialError.ts';
import { readPage } from './readPage.ts';
import type { Font, RunPage } from './types.ts';

export interface PdfSummary {
  pageCount: number;
  metadataTitle: string | null;
}

const PDF_SIGNATURE = '%PDF-';
const SIGNATURE_SEARCH_LENGTH = 1024;
const BROWSER_PRODUCER = /Skia|Qt|wkhtmltopdf|Quartz|cairo|WeasyPrint/i;

/** Reads the page count and title without parsing any page. */
export async function readPdfSummary(data: Uint8Array): Promise<PdfSummary> {
  if (!Buffer.from(data.subarray(0, SIGNATURE_SEARCH_LENGTH)).includes(PDF_SIGNATURE)) {
    throw new MaterialError('notPdf', `data has no ${PDF_SIGNATURE} signature`);
  }
  return withPdfDocument(data, async (pdf) => {
    const pageCount = pdf.numPages;
    if (pageCount > MAX_PDF_PAGE_COUNT) {
      const message = `pageCount ${pageCount} exceeds MAX_PDF_PAGE_COUNT ${MAX_PDF_PAGE_COUNT}`;
      throw new MaterialError('tooManyPages', message, { pageCount });
    }
    return { pageCount, metadataTitle: await readMetadata(pdf, 'Title') };
  });
}

export function readPdfPages(request: { data: Uint8Array; pageNumbers: number[] }): Promise<RunPage[]> {
  return withPdfDocument(request.data, async (pdf) => {
    const fonts = new Map<string, Font>();
    const hasDrawnBullets = BROWSER_PRODUCER.test((await readMetadata(pdf, 'Producer')) ?? '');
    const pages: RunPage[] = [];
    for (const pageNumber of request.pageNumbers) {
      const page = await pdf.getPage(pageNumber);
      pages.push(await readPage(page, fonts, hasDrawnBullets));
      page.cleanup();
    }
    return pages;
  });
}

async function withPdfDocument<Result>(
  data: Uint8Array,
  read: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const packageDirectory = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
  const loadingTask = getDocument({
    // pdf.js detaches the array that it is given, and rejects a Buffer.
    data: new Uint8Array(data),
    cMapUrl: join(packageDirectory, 'cmaps') + '/',
    // No image is decoded.
    maxImageSize: 0,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await read(await loadingTask.promise);
  } catch (error) {
    throw convertPdfError(error);
  } finally {
    await loadingTask.destroy();
  }
}

function convertPdfError(error: unknown): MaterialError {
  if (error instanceof MaterialError) return error;
  // Only the name is kept, since a pdf.js message can quote the document.
  const errorName = error instanceof Error ? error.name : typeof error;
  return errorName === 'PasswordException'
    ? new MaterialError('pdfEncrypted', 'the PDF requires a user password')
    : new MaterialError('pdfCorrupt', `pdf.js failed with ${errorName}`);
}

async function readMetadata(pdf: PDFDocumentProxy, field: 'Title' | 'Producer'): Promise<string | null> {
  const value: unknown = Reflect.get((await pdf.getMetadata()).info, field);
  return typeof value === 'string' ? value : null;
}

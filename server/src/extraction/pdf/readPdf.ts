import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { range } from 'es-toolkit';
import { getDocument, VerbosityLevel, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { MAX_PDF_PAGE_COUNT } from '../limits.ts';
import { MaterialError } from '../MaterialError.ts';
import { readPage } from './readPage.ts';
import type { Font, PdfContent, RunPage } from './types.ts';

/** Asks for one of `partCount` equal, consecutive page ranges. */
export interface PdfRequest {
  /** pdf.js detaches this array, and rejects a Buffer. */
  data: Uint8Array;
  partIndex: number;
  partCount: number;
}

const PDF_SIGNATURE = '%PDF-';
const SIGNATURE_SEARCH_LENGTH = 1024;
const BROWSER_PRODUCER = /Skia|Qt|wkhtmltopdf|Quartz|cairo|calibre|WeasyPrint/i;

export async function readPdf({ data, partIndex, partCount }: PdfRequest): Promise<PdfContent> {
  if (!Buffer.from(data.subarray(0, SIGNATURE_SEARCH_LENGTH)).includes(PDF_SIGNATURE)) {
    throw new MaterialError('notPdf', `data has no ${PDF_SIGNATURE} signature`);
  }
  const packageDirectory = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
  const loadingTask = getDocument({
    data,
    cMapUrl: `${join(packageDirectory, 'cmaps')}/`,
    // No image is decoded.
    maxImageSize: 0,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loadingTask.promise;
    assertPageCount(pdf.numPages);
    const getFirstPageNumber = (index: number): number => Math.ceil((pdf.numPages * index) / partCount) + 1;
    const pages = await readPages(
      pdf,
      range(getFirstPageNumber(partIndex), getFirstPageNumber(partIndex + 1)),
    );
    return { kind: 'pdf', metadataTitle: await readMetadata(pdf, 'Title'), pages };
  } catch (error) {
    throw convertPdfError(error);
  } finally {
    await loadingTask.destroy();
  }
}

function assertPageCount(pageCount: number): void {
  if (pageCount <= MAX_PDF_PAGE_COUNT) return;
  const message = `pageCount ${pageCount} exceeds MAX_PDF_PAGE_COUNT ${MAX_PDF_PAGE_COUNT}`;
  throw new MaterialError('tooManyPages', message, { pageCount });
}

async function readPages(pdf: PDFDocumentProxy, pageNumbers: number[]): Promise<RunPage[]> {
  const hasDrawnBullets = BROWSER_PRODUCER.test((await readMetadata(pdf, 'Producer')) ?? '');
  const fonts = new Map<string, Font>();
  const pages: RunPage[] = [];
  for (const pageNumber of pageNumbers) {
    const page = await pdf.getPage(pageNumber);
    pages.push(await readPage(page, fonts, hasDrawnBullets));
    page.cleanup();
  }
  return pages;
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

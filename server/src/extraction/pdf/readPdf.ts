import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { AnnotationMode, getDocument, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { MAX_PDF_PAGE_COUNT } from '../limits.ts';
import { MaterialError } from '../MaterialError.ts';
import { classifyFont } from './classifyFont.ts';
import type { Font, RunPage, TextRun } from './types.ts';

export interface PdfSummary {
  pageCount: number;
  metadataTitle: string | null;
}

const PDF_SIGNATURE = '%PDF-';
const SIGNATURE_SEARCH_LENGTH = 1024;
const MAX_BASELINE_SLOPE = 0.05;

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
    const { info } = await pdf.getMetadata();
    return {
      pageCount,
      metadataTitle: 'Title' in info && typeof info.Title === 'string' ? info.Title : null,
    };
  });
}

export function readPdfPages(request: { data: Uint8Array; pageNumbers: number[] }): Promise<RunPage[]> {
  return withPdfDocument(request.data, async (pdf) => {
    const fonts = new Map<string, Font>();
    const pages: RunPage[] = [];
    for (const pageNumber of request.pageNumbers) {
      const page = await pdf.getPage(pageNumber);
      pages.push(await readPage(page, fonts));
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

async function readPage(page: PDFPageProxy, fonts: Map<string, Font>): Promise<RunPage> {
  const { width, height, transform } = page.getViewport({ scale: 1 });
  const items = (await page.getTextContent()).items
    .filter((item) => 'str' in item)
    .filter((item) => item.str);
  const newFontIds = items.map((item) => item.fontName).filter((fontId) => !fonts.has(fontId));
  for (const [fontId, font] of await readFonts(page, newFontIds)) fonts.set(fontId, font);

  const runs: TextRun[] = [];
  for (const item of items) {
    const [scaleX, skewY, , scaleY, left, baseline] = Util.transform(transform, item.transform);
    const isHorizontal = Math.abs(skewY) < scaleX * MAX_BASELINE_SLOPE;
    const isOnPage = left + item.width >= 0 && left <= width && baseline >= 0 && baseline <= height;
    const font = fonts.get(item.fontName);
    if (!isHorizontal || !isOnPage || !font) continue;
    runs.push({
      text: item.str,
      left,
      right: left + item.width,
      baseline,
      fontSize: Math.abs(scaleY),
      ...font,
    });
  }
  return { pageNumber: page.pageNumber, width, height, runs };
}

/** pdf.js publishes a font's name only while it builds an operator list, which parses the page a second time. */
async function readFonts(page: PDFPageProxy, fontIds: string[]): Promise<Map<string, Font>> {
  const fonts = new Map<string, Font>();
  if (fontIds.length === 0) return fonts;
  await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  for (const fontId of new Set(fontIds)) {
    const fontName: unknown = page.commonObjs.has(fontId) ? page.commonObjs.get(fontId)?.name : null;
    fonts.set(fontId, classifyFont(typeof fontName === 'string' ? fontName : ''));
  }
  return fonts;
}

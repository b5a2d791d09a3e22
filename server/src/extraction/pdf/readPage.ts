import { AnnotationMode, Util, type PageViewport, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { classifyFont } from './classifyFont.ts';
import { readShapes } from './readShapes.ts';
import type { Font, RunPage, Shape, TextRun } from './types.ts';

interface TextItem {
  str: string;
  fontName: string;
  transform: number[];
  width: number;
}

const MAX_BASELINE_SLOPE = 0.05;

/** `fonts` caches the document's fonts by their pdf.js id. */
export async function readPage(
  page: PDFPageProxy,
  fonts: Map<string, Font>,
  hasDrawnBullets: boolean,
): Promise<RunPage> {
  const viewport = page.getViewport({ scale: 1 });
  const items = (await page.getTextContent()).items
    .filter((item) => 'str' in item)
    .filter((item) => item.str.trim());

  // Font names and shapes come only with the operator list, which parses the page a second time.
  const hasNewFont = items.some((item) => !fonts.has(item.fontName));
  const hasMath = items.some((item) => fonts.get(item.fontName)?.fontStyle === 'math');
  let shapes: Shape[] = [];
  if (hasNewFont || hasMath || hasDrawnBullets) {
    shapes = readShapes(
      await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE }),
      viewport.transform,
    );
  }

  const runs = items.flatMap((item) => {
    const font = fonts.get(item.fontName) ?? readFont(page, item.fontName);
    fonts.set(item.fontName, font);
    return createRun(item, font, viewport) ?? [];
  });
  return { pageNumber: page.pageNumber, height: viewport.height, runs, shapes };
}

function readFont(page: PDFPageProxy, fontId: string): Font {
  const name: unknown = page.commonObjs.has(fontId) ? page.commonObjs.get(fontId)?.name : null;
  return classifyFont(typeof name === 'string' ? name : '');
}

/** Returns null for text that is rotated, such as a watermark or a margin note, or that lies off the page. */
function createRun(item: TextItem, font: Font, viewport: PageViewport): TextRun | null {
  const [scaleX, skewY, , scaleY, left, baseline] = Util.transform(viewport.transform, item.transform);
  const right = left + item.width;
  const isHorizontal = Math.abs(skewY) < scaleX * MAX_BASELINE_SLOPE;
  const isOnPage = right >= 0 && left <= viewport.width && baseline >= 0 && baseline <= viewport.height;
  return isHorizontal && isOnPage
    ? { text: item.str, left, right, baseline, fontSize: Math.abs(scaleY), ...font }
    : null;
}

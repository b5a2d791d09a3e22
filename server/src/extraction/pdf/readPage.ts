import { AnnotationMode, Util, type PageViewport, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { findDominantValue } from '../collections.ts';
import { classifyFont } from './classifyFont.ts';
import { readShapes } from './readShapes.ts';
import type { Font, RunPage, Shape, TextRun } from './types.ts';

interface TextItem {
  str: string;
  fontName: string;
  transform: number[];
  width: number;
}

const QUARTER_TURN_DEGREES = 90;
const MAX_BASELINE_SLOPE = 0.05;

/** `fonts` caches the document's fonts by their pdf.js id. */
export async function readPage(
  page: PDFPageProxy,
  fonts: Map<string, Font>,
  hasDrawnBullets: boolean,
): Promise<RunPage> {
  const items = (await page.getTextContent()).items
    .filter((item) => 'str' in item)
    .filter((item) => item.str.trim());

  const viewport = findUprightViewport(page, items);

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

/** A landscape table can lie on its side on a portrait page, so the page is turned to suit most of its text. */
function findUprightViewport(page: PDFPageProxy, items: TextItem[]): PageViewport {
  const texts = items.map(({ str, transform: [cosine = 1, sine = 0] }) => ({
    text: str,
    angle: Math.atan2(sine, cosine),
  }));
  const quarterTurnCount = findDominantValue(texts, ({ angle }) => Math.round(angle / (Math.PI / 2))) ?? 0;
  return page.getViewport({ scale: 1, rotation: quarterTurnCount * QUARTER_TURN_DEGREES });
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

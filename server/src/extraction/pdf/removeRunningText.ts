import { difference, groupBy, uniqBy } from 'es-toolkit';
import { isPageNumber } from '../prose/isPageNumber.ts';
import { stripNumbering } from '../prose/markers.ts';
import type { BodyFont, Segment, SegmentPage } from './types.ts';

interface MarginSegment {
  segment: Segment;
  page: SegmentPage;
}

const MARGIN_HEIGHT_RATIO = 0.12;
const POSITION_TOLERANCE_PT = 3;
const SIZE_TOLERANCE_PT = 1;
const MAX_LINE_DISTANCE_EM = 1.7;
const MIN_RUNNING_PAGE_RATIO = 0.3;
const MIN_LARGE_RUNNING_PAGE_RATIO = 0.6;
const MAX_RUNNING_SIZE_RATIO = 1.05;

/** Removes running headers, running footers and page numbers. */
export function removeRunningText(pages: SegmentPage[], bodyFont: BodyFont): SegmentPage[] {
  const marginSegments = pages.flatMap((page) =>
    findMarginSegments(page).map((segment) => ({ segment, page })),
  );
  const repeated = Object.values(
    groupBy(marginSegments, ({ segment }) => getRepetitionKey(segment, bodyFont)),
  )
    .filter((occurrences) => isRepeated(occurrences, pages.length, bodyFont))
    .flat();
  // A footer's text can change with the chapter, but its position holds through the document.
  const running = Object.values(groupBy(repeated, getPositionKey))
    .filter((occurrences) => countPages(occurrences) >= pages.length * MIN_RUNNING_PAGE_RATIO)
    .flat();
  const runningSegments = new Set(running.map(({ segment }) => segment));

  return pages.map((page) => {
    const anchors = page.segments.filter((segment) => runningSegments.has(segment));
    const removed = findMarginSegments(page).filter(
      (segment) =>
        anchors.some((anchor) => belongsToAnchor(segment, anchor)) || isLonePageNumber(segment, page),
    );
    return { ...page, segments: difference(page.segments, removed) };
  });
}

/** A book's margins can be wide, so the first and last lines of a page always count. */
function findMarginSegments({ segments, height }: SegmentPage): Segment[] {
  const baselines = segments.map((segment) => segment.baseline);
  const top = Math.max(height * MARGIN_HEIGHT_RATIO, Math.min(...baselines) + POSITION_TOLERANCE_PT);
  const bottom = Math.min(height * (1 - MARGIN_HEIGHT_RATIO), Math.max(...baselines) - POSITION_TOLERANCE_PT);
  return segments.filter(({ baseline }) => baseline < top || baseline > bottom);
}

/** Whether `segment` is on the line of a running header, or is a chapter label directly under it. */
function belongsToAnchor(segment: Segment, anchor: Segment): boolean {
  if (Math.abs(segment.fontSize - anchor.fontSize) > SIZE_TOLERANCE_PT) return false;
  const isChapterLabel = stripNumbering(segment.text) === '';
  const maxDistance = isChapterLabel ? anchor.fontSize * MAX_LINE_DISTANCE_EM : POSITION_TOLERANCE_PT;
  return Math.abs(segment.baseline - anchor.baseline) < maxDistance;
}

/** A number that a sentence wraps onto has a line just above it, which a page number does not. */
function isLonePageNumber(segment: Segment, page: SegmentPage): boolean {
  if (!isPageNumber(segment.text)) return false;
  return !page.segments.some(
    (other) =>
      other !== segment &&
      Math.hypot(other.left - segment.left, other.baseline - segment.baseline) <
        segment.fontSize * MAX_LINE_DISTANCE_EM,
  );
}

/** Measures from the nearer edge, so that portrait and landscape pages agree. */
function getPositionKey({ segment, page }: MarginSegment): number {
  const offset = segment.baseline < page.height / 2 ? segment.baseline : segment.baseline - page.height;
  return Math.round(offset / POSITION_TOLERANCE_PT);
}

/** Numbers are ignored, except in large text such as "Lecture 3", which is a different heading on each page. */
function getRepetitionKey(segment: Segment, bodyFont: BodyFont): string {
  if (isPageNumber(segment.text)) return 'page number';
  return `text ${isLarge(segment, bodyFont) ? segment.text : segment.text.replace(/\d+/g, '#')}`;
}

function isLarge({ fontSize }: Segment, bodyFont: BodyFont): boolean {
  return fontSize > bodyFont.fontSize * MAX_RUNNING_SIZE_RATIO;
}

/** Large text must be on most pages, since consecutive slides often share a title. */
function isRepeated(occurrences: MarginSegment[], pageCount: number, bodyFont: BodyFont): boolean {
  const isTitle = occurrences.every(({ segment }) => isLarge(segment, bodyFont));
  return countPages(occurrences) >= Math.max(2, isTitle ? pageCount * MIN_LARGE_RUNNING_PAGE_RATIO : 0);
}

function countPages(occurrences: MarginSegment[]): number {
  return uniqBy(occurrences, ({ page }) => page).length;
}

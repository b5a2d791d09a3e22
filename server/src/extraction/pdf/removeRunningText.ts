import { groupBy, uniqBy } from 'es-toolkit';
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
    page.segments.filter((segment) => isInMargin(segment, page)).map((segment) => ({ segment, page })),
  );
  const repeated = Object.values(groupBy(marginSegments, getRepetitionKey))
    .filter((occurrences) => isRepeated(occurrences, pages.length, bodyFont))
    .flat();
  // A footer's text can change with the chapter, but its position holds through the document.
  const running = Object.values(groupBy(repeated, getPositionKey))
    .filter((occurrences) => countPages(occurrences) >= pages.length * MIN_RUNNING_PAGE_RATIO)
    .flat();
  const runningSegments = new Set(running.map(({ segment }) => segment));

  return pages.map((page) => {
    const anchors = page.segments.filter((segment) => runningSegments.has(segment));
    const segments = page.segments.filter(
      (segment) =>
        !isInMargin(segment, page) ||
        !(anchors.some((anchor) => belongsToAnchor(segment, anchor)) || isLonePageNumber(segment, page)),
    );
    return { ...page, segments };
  });
}

function isInMargin({ baseline }: Segment, { height }: SegmentPage): boolean {
  return Math.min(baseline, height - baseline) < height * MARGIN_HEIGHT_RATIO;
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

function getRepetitionKey({ segment }: MarginSegment): string {
  return `text:${isPageNumber(segment.text) ? '#' : segment.text.replace(/\d+/g, '#')}`;
}

/** Large text must be on most pages, since consecutive slides often share a title. */
function isRepeated(occurrences: MarginSegment[], pageCount: number, bodyFont: BodyFont): boolean {
  const isLarge = occurrences.every(
    ({ segment }) => segment.fontSize > bodyFont.fontSize * MAX_RUNNING_SIZE_RATIO,
  );
  return countPages(occurrences) >= Math.max(2, isLarge ? pageCount * MIN_LARGE_RUNNING_PAGE_RATIO : 0);
}

function countPages(occurrences: MarginSegment[]): number {
  return uniqBy(occurrences, ({ page }) => page).length;
}

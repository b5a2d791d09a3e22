import { maxBy, partition, sortBy, sumBy, uniq } from 'es-toolkit';
import { groupConsecutive } from '../collections.ts';
import { countWords } from '../prose/sentences.ts';
import type { Segment } from './types.ts';

/** A horizontal slice of a page: either two columns or text that runs across the gutter. */
interface Band {
  segments: Segment[];
  hasColumns: boolean;
}

const MIN_PROSE_WORD_COUNT = 3;
const MIN_COLUMN_LINE_COUNT = 3;
const MIN_COLUMN_WIDTH_PT = 100;
const MIN_SEGMENTS_PER_VISIT = 8;

/** Returns a page's columns and full-width parts in reading order. */
export function splitColumns(segments: Segment[]): Segment[][] {
  const sortedSegments = sortBy(segments, ['baseline']);
  const layouts = findGutterCandidates(segments).map((gutter) => {
    const bands = splitBands(sortedSegments, gutter);
    return { gutter, bands, score: sumBy(bands, (band) => (band.hasColumns ? band.segments.length : 0)) };
  });
  const layout = maxBy(layouts, ({ score }) => score);
  if (!layout || layout.score === 0) return [segments];

  const groups = groupConsecutive(layout.bands, (band, [first]) => !band.hasColumns && !first.hasColumns);
  return groups.flatMap((bands) => {
    const bandSegments = bands.flatMap((band) => band.segments);
    if (!bands[0].hasColumns) return [bandSegments];
    return splitAtGutter(bandSegments, layout.gutter).flatMap(splitColumns);
  });
}

function isProse(segment: Segment): boolean {
  return countWords(segment.text) >= MIN_PROSE_WORD_COUNT;
}

/** A gutter lies just left of where some line of prose starts. */
function findGutterCandidates(segments: Segment[]): number[] {
  const edges = uniq(segments.filter(isProse).map((segment) => Math.floor(segment.left) - 1));
  const leftEdge = Math.min(...edges);
  return edges.filter((edge) => edge > leftEdge + MIN_COLUMN_WIDTH_PT).sort((a, b) => a - b);
}

function splitBands(sortedSegments: Segment[], gutter: number): Band[] {
  const isCrossing = (segment: Segment): boolean => segment.left < gutter && segment.right > gutter;
  const groups = groupConsecutive(
    sortedSegments,
    (segment, [first]) => isCrossing(segment) === isCrossing(first),
  );
  return groups.map((segments) => ({
    segments,
    hasColumns: !isCrossing(segments[0]) && hasColumns(segments, gutter),
  }));
}

/** The content stream visits each column about once, whereas it changes sides in every row of a table. */
function hasColumns(segments: Segment[], gutter: number): boolean {
  const isLeft = (segment: Segment): boolean => segment.left < gutter;
  const sides = partition(segments, isLeft);
  if (sides.some((side) => side.filter(isProse).length < MIN_COLUMN_LINE_COUNT)) return false;
  const visits = groupConsecutive(
    sortBy(segments, ['streamIndex']),
    (segment, [first]) => isLeft(segment) === isLeft(first),
  );
  return visits.length <= Math.max(sides.length, segments.length / MIN_SEGMENTS_PER_VISIT);
}

/** A heading that stands above both columns comes first, even if it is set on the right. */
function splitAtGutter(segments: Segment[], gutter: number): Segment[][] {
  const [left, right] = partition(segments, (segment) => segment.left < gutter);
  const isHeading = (segment: Segment): boolean =>
    left.every(
      (other) =>
        segment.baseline < other.baseline - other.fontSize && segment.streamIndex < other.streamIndex,
    );
  const [heading, rightColumn] = partition(right, isHeading);
  return [heading, left, rightColumn].filter((part) => part.length > 0);
}

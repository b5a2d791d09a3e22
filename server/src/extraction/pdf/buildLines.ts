import { maxBy, sortBy } from 'es-toolkit';
import { getLast, groupConsecutive, type NonEmptyArray } from '../collections.ts';
import { stripListMarker } from '../prose/markers.ts';
import type { Line, Segment } from './types.ts';

const MAX_BASELINE_DRIFT_EM = 0.35;
const MAX_MARKER_GAP_EM = 4;
const SECTION_NUMBER = /^(?:[A-Z]\.)?\d[\d.]*$/;
const NOTE_SYMBOL = /^[†‡§¶]$/;
const HORIZONTAL_RULE = /^[-_=─]{4,}$/;

/** Groups the segments of one column by baseline, from top to bottom. */
export function buildLines(segments: Segment[], pageNumber: number): Line[] {
  const columnLeft = Math.min(...segments.map((segment) => segment.left));
  const columnRight = Math.max(...segments.map((segment) => segment.right));
  const rows = groupConsecutive(
    sortBy(segments, ['baseline']),
    (segment, [first]) => segment.baseline - first.baseline < segment.fontSize * MAX_BASELINE_DRIFT_EM,
  );
  return rows.flatMap((row) => {
    const [first, ...rest] = attachMarkers(sortBy(row, ['left']));
    if (!first || HORIZONTAL_RULE.test(first.text)) return [];
    // The spread comes last for speed, as in buildSegments.
    return {
      segments: [first, ...rest],
      pageNumber,
      columnLeft,
      columnRight,
      ...mergeSegments([first, ...rest]),
    };
  });
}

/** Joins a bullet or number to the text that a tab separates it from. */
function attachMarkers(row: Segment[]): Segment[] {
  const groups = groupConsecutive(row, (segment, [marker, ...attached], index) => {
    if (attached.length > 0 || segment.left - marker.right > segment.fontSize * MAX_MARKER_GAP_EM) {
      return false;
    }
    const isSectionNumber = index === 1 && SECTION_NUMBER.test(marker.text) && /^\p{Lu}/u.test(segment.text);
    return isSectionNumber || NOTE_SYMBOL.test(marker.text) || stripListMarker(`${marker.text} `) === '';
  });
  return groups.map((group) => {
    if (group.length === 1) return group[0];
    const { fontStyle, emphasizedPrefix } = getLast(group);
    return { ...mergeSegments(group), fontStyle, emphasizedPrefix };
  });
}

function mergeSegments(segments: NonEmptyArray<Segment>): Segment {
  const [first] = segments;
  if (segments.length === 1) return first;
  return {
    ...maxBy(segments, (segment) => segment.text.length),
    text: segments.map((segment) => segment.text).join(' '),
    left: first.left,
    right: getLast(segments).right,
    fontStyle: segments.every((segment) => segment.fontStyle === first.fontStyle)
      ? first.fontStyle
      : 'regular',
    emphasizedPrefix: first.emphasizedPrefix,
    hasMath: segments.some((segment) => segment.hasMath),
  };
}

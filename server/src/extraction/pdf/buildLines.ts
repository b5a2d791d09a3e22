import { last, maxBy, sortBy } from 'es-toolkit';
import { groupConsecutive, type NonEmptyArray } from '../collections.ts';
import { stripNumbering } from '../prose/markers.ts';
import type { Line, Segment } from './types.ts';

const MAX_BASELINE_DRIFT_EM = 0.35;
const MAX_MARKER_GAP_EM = 4;
const FORM_CHOICES = /^(?:\W{0,3}(?:Yes|No|N\/A|Not Applicable)\b){2,}$/i;
const FORM_CHOICE = /^(?:\W{0,3}(?:Yes|No|N\/A|Not Applicable)\b)*\W{0,3}$/i;
const RULE = /[-_=─]{4,}/g;

/** Groups the segments of one column by baseline, from top to bottom. */
export function buildLines(segments: Segment[], pageNumber: number): Line[] {
  const columnLeft = Math.min(...segments.map((segment) => segment.left));
  const columnRight = Math.max(...segments.map((segment) => segment.right));
  const rows = groupConsecutive(
    sortBy(segments, ['baseline']),
    (segment, [first]) => segment.baseline - first.baseline < segment.fontSize * MAX_BASELINE_DRIFT_EM,
  );
  return rows.flatMap((row) => {
    const [first, ...rest] = attachMarkers(removeFormChoices(sortBy(row, ['left'])));
    if (!first || !first.text.replace(RULE, '')) return [];
    return {
      ...mergeSegments([first, ...rest]),
      segments: [first, ...rest],
      pageNumber,
      columnLeft,
      columnRight,
    };
  });
}

/** Removes a checklist's "Yes No" boxes. */
function removeFormChoices(row: Segment[]): Segment[] {
  const choices = row.filter((segment) => FORM_CHOICE.test(segment.text));
  const text = choices.map((segment) => segment.text).join(' ');
  const isForm = FORM_CHOICES.test(text) && /^\W*Yes\W+No\b/i.test(text);
  return isForm ? row.filter((segment) => !choices.includes(segment)) : row;
}

/** Joins a bullet or number to the text that a tab separates it from. */
function attachMarkers(row: Segment[]): Segment[] {
  const groups = groupConsecutive(row, (segment, group, index) => {
    const [marker] = group;
    if (group.length > 1 || segment.left - marker.right > segment.fontSize * MAX_MARKER_GAP_EM) return false;
    const isNumberedText =
      index === 1 && stripNumbering(`${marker.text} ${segment.text}`) === stripNumbering(segment.text);
    return marker.text === '•' || (isNumberedText && /[.)]$|\p{L}/u.test(segment.text + marker.text));
  });
  return groups.map((group) => {
    const { fontStyle, emphasizedPrefix } = last(group);
    return { ...mergeSegments(group), fontStyle, emphasizedPrefix };
  });
}

function mergeSegments(segments: NonEmptyArray<Segment>): Segment {
  const [first] = segments;
  return {
    ...maxBy(segments, (segment) => segment.text.length),
    text: segments.map((segment) => segment.text).join(' '),
    left: first.left,
    right: last(segments).right,
    fontStyle: segments.every((segment) => segment.fontStyle === first.fontStyle)
      ? first.fontStyle
      : 'regular',
    emphasizedPrefix: first.emphasizedPrefix,
    hasMath: segments.some((segment) => segment.hasMath),
  };
}

import type { Segment } from './types.ts';

const YES_NO_BOXES = /^\W{0,3}Yes\W{1,4}No\b/i;
const YES_BOX = /^\W{0,3}Yes$/i;
const NO_BOX = /^\W{0,3}No$/i;
const MAX_BOX_GAP_EM = 2.5;

/** Removes a checklist's "Yes No" column, the columns after it and the header row, which leaves its statements. */
export function removeFormFields(segments: Segment[]): Segment[] {
  const boxes = segments.filter((segment) => startsYesNoBoxes(segment, segments));
  const fieldsLeft = Math.min(...boxes.map((box) => box.left - box.fontSize * MAX_BOX_GAP_EM));
  const hasStatementsBeside = boxes.some((box) =>
    segments.some((segment) => segment.right < box.left && isLevel(segment, box)),
  );
  if (!hasStatementsBeside) return segments;
  const fieldHeaders = segments.filter(
    (segment) => segment.left >= fieldsLeft && segment.fontStyle === 'bold',
  );
  const isHeader = (segment: Segment): boolean =>
    segment.fontStyle === 'bold' && fieldHeaders.some((header) => isLevel(header, segment));
  return segments.filter((segment) => segment.left < fieldsLeft && !isHeader(segment));
}

function startsYesNoBoxes(segment: Segment, segments: Segment[]): boolean {
  if (!YES_BOX.test(segment.text)) return YES_NO_BOXES.test(segment.text);
  return segments.some(
    (other) =>
      NO_BOX.test(other.text) &&
      isLevel(other, segment) &&
      Math.abs(other.left - segment.right) < segment.fontSize * MAX_BOX_GAP_EM,
  );
}

function isLevel(a: Segment, b: Segment): boolean {
  return Math.abs(a.baseline - b.baseline) < a.fontSize;
}

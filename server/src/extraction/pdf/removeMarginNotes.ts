import { countWords } from '../prose/sentences.ts';
import type { Segment } from './types.ts';

const MIN_PROSE_WORD_COUNT = 7;
const MIN_PROSE_LINE_RATIO = 0.6;
const MAX_CELL_OFFSET_EM = 5;

/**
 * Removes the short notes beside a page of prose, which would make the lines next to them look like a table.
 * Table cells and list markers can also stand outside the prose, but the content stream has them next to their line.
 */
export function removeMarginNotes(segments: Segment[]): Segment[] {
  const prose = segments.filter((segment) => countWords(segment.text) >= MIN_PROSE_WORD_COUNT);
  if (prose.length < segments.length * MIN_PROSE_LINE_RATIO) return segments;
  const textLeft = Math.min(...prose.map((segment) => segment.left));
  const textRight = Math.max(...prose.map((segment) => segment.right));
  return segments.filter(
    (segment) => (segment.right > textLeft && segment.left < textRight) || !isOutOfOrder(segment, prose),
  );
}

/** Whether the content stream has `note` after prose that is below it, or before prose that is above it. */
function isOutOfOrder(note: Segment, prose: Segment[]): boolean {
  return prose.some((line) => {
    const drop = line.baseline - note.baseline;
    return (line.streamIndex < note.streamIndex ? drop : -drop) > note.fontSize * MAX_CELL_OFFSET_EM;
  });
}

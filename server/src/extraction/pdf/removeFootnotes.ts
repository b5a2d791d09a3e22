import { dropRightWhile, takeRightWhile } from 'es-toolkit';
import type { BodyFont, Line } from './types.ts';

const FOOTNOTE_START = /^(?:[⁰¹²³⁴-⁹]+|[*∗†‡]|\d{1,3} \p{Lu})/u;
const MAX_FOOTNOTE_SIZE_RATIO = 0.93;
const SIZE_TOLERANCE_PT = 0.3;

/** Removes the small print at the foot of a column when a note marker starts one of its lines. */
export function removeFootnotes(lines: Line[], bodyFont: BodyFont): Line[] {
  const smallLines = takeRightWhile(
    lines,
    (line) => line.fontSize < bodyFont.fontSize * MAX_FOOTNOTE_SIZE_RATIO,
  );
  const footnote = smallLines.findLast((line) => line.fontStyle !== 'bold' && FOOTNOTE_START.test(line.text));
  if (!footnote) return lines;
  const textLines = dropRightWhile(lines, (line) => line.fontSize < footnote.fontSize + SIZE_TOLERANCE_PT);
  // With no larger text above it, the small print is the column's body.
  return textLines.length > 0 || footnote === lines[0] ? textLines : lines;
}

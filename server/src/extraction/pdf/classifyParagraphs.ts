import { takeWhile } from 'es-toolkit';
import type { DraftBlock } from '../draftBlock.ts';
import { NestingStack } from '../NestingStack.ts';
import { parseListMarker, parseSectionNumber } from '../prose/markers.ts';
import { isSameColumn } from './buildParagraphs.ts';
import { isLeftIndented, parseHeading } from './headings.ts';
import type { BodyFont, Line, Paragraph } from './types.ts';

const INDENT_TOLERANCE_PT = 6;
const MAX_UNMARKED_ITEM_LINE_COUNT = 8;

/** Returns the blocks that each paragraph gives, keyed by the paragraph's first line. */
export function classifyParagraphs(paragraphs: Paragraph[], bodyFont: BodyFont): Map<Line, DraftBlock[]> {
  const blocksByLine = new Map<Line, DraftBlock[]>();
  const headingStack = new NestingStack();
  const listStack = new NestingStack(INDENT_TOLERANCE_PT);
  let columnShift = 0;

  for (const [index, paragraph] of paragraphs.entries()) {
    const { text, firstLine, lastLine } = paragraph;
    const [previous, next] = [paragraphs[index - 1], paragraphs[index + 1]];
    // A list that continues in another column keeps its depths.
    if (
      previous &&
      !isSameColumn(previous.firstLine, firstLine) &&
      !listStack.has(firstLine.left - columnShift)
    ) {
      columnShift += firstLine.columnLeft - previous.firstLine.columnLeft;
    }
    const indent = firstLine.left - columnShift;
    const { pageNumber } = firstLine;
    const pages =
      lastLine.pageNumber > pageNumber ? { pageNumber, lastPageNumber: lastLine.pageNumber } : { pageNumber };
    const heading = parseHeading(paragraph, next, bodyFont);
    const marker = parseListMarker(text);
    const label = readLabel(paragraph);

    if (heading) {
      listStack.clear();
      const level = headingStack.push(-heading.prominence) + 1;
      const body: DraftBlock[] = heading.remainder
        ? [{ kind: 'paragraph', ...pages, text: heading.remainder }]
        : [];
      blocksByLine.set(firstLine, [{ kind: 'heading', pageNumber, text: heading.title, level }, ...body]);
    } else if (
      marker ||
      (hasItemShape(paragraph) &&
        (listStack.has(indent) ? !hasMarker(previous) : startsUnmarkedList(paragraph, previous, next)))
    ) {
      const depth = listStack.push(indent);
      blocksByLine.set(firstLine, [
        { kind: 'listItem', ...pages, text, label, depth, isOrdered: Boolean(marker?.ordinal) },
      ]);
    } else {
      listStack.clear();
      blocksByLine.set(firstLine, [
        { kind: 'paragraph', ...pages, text: parseSectionNumber(text)?.content ?? text, label },
      ]);
    }
  }
  return blocksByLine;
}

function hasMarker(paragraph: Paragraph | undefined): boolean {
  return parseListMarker(paragraph?.text ?? '') !== null;
}

function hasItemShape({ text, lines, firstLine }: Paragraph): boolean {
  const isFlush = lines.every(
    (line) => !isSameColumn(firstLine, line) || Math.abs(line.left - firstLine.left) < INDENT_TOLERANCE_PT,
  );
  return isFlush && lines.length <= MAX_UNMARKED_ITEM_LINE_COUNT && !parseSectionNumber(text);
}

/** Browsers draw bullets as shapes, which leaves only the indent to show a list. */
function startsUnmarkedList(
  { firstLine }: Paragraph,
  previous: Paragraph | undefined,
  next: Paragraph | undefined,
): boolean {
  if (!isLeftIndented(firstLine)) return false;
  const hasIndentedNeighbor = [previous, next].some(
    (neighbor) =>
      neighbor && !hasMarker(neighbor) && hasItemShape(neighbor) && isLeftIndented(neighbor.firstLine),
  );
  return hasIndentedNeighbor || (previous?.text.endsWith(':') ?? false);
}

/** The emphasized words can wrap onto further lines. */
function readLabel({ lines }: Paragraph): string | undefined {
  const emphasizedLineCount = takeWhile(lines, (line) => line.fontStyle === 'bold').length;
  const prefixes = lines.slice(0, emphasizedLineCount + 1).map((line) => line.emphasizedPrefix);
  return prefixes.join(' ').trim() || undefined;
}

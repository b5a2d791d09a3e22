import { takeWhile } from 'es-toolkit';
import { getPageSpan, type DraftBlock } from '../draftBlock.ts';
import { NestingStack } from '../NestingStack.ts';
import { parseListMarker, parseSectionNumber } from '../prose/markers.ts';
import { assignHeadingLevels } from './assignHeadingLevels.ts';
import { isSameColumn } from './paragraphBreaks.ts';
import { parseHeading } from './parseHeading.ts';
import type { BodyFont, Line, Paragraph } from './types.ts';

const INDENT_TOLERANCE_PT = 8;

/** Returns the blocks that each paragraph gives, keyed by the paragraph's first line. */
export function classifyParagraphs(paragraphs: Paragraph[], bodyFont: BodyFont): Map<Line, DraftBlock[]> {
  const listDepths = measureListDepths(paragraphs);
  const blocksByLine = new Map(
    paragraphs.map((paragraph) => [
      paragraph.firstLine,
      [createBodyBlock(paragraph, listDepths.get(paragraph))],
    ]),
  );

  const headings = paragraphs.flatMap(
    (paragraph, index) => parseHeading(paragraph, paragraphs[index + 1], bodyFont) ?? [],
  );
  for (const { paragraph, title, remainder, level } of assignHeadingLevels(headings, bodyFont)) {
    const blocks: DraftBlock[] = [
      { kind: 'heading', pageNumber: paragraph.firstLine.pageNumber, text: title, level },
    ];
    if (remainder) blocks.push({ kind: 'paragraph', ...getPageSpan(paragraph.lines), text: remainder });
    blocksByLine.set(paragraph.firstLine, blocks);
  }
  return blocksByLine;
}

function measureListDepths(paragraphs: Paragraph[]): Map<Paragraph, number> {
  const depths = new Map<Paragraph, number>();
  const listStack = new NestingStack(INDENT_TOLERANCE_PT);
  let columnShift = 0;
  for (const [index, paragraph] of paragraphs.entries()) {
    const { text, firstLine } = paragraph;
    const previousLine = paragraphs[index - 1]?.firstLine;
    // A list that continues in another column keeps its depths.
    if (
      previousLine &&
      !isSameColumn(previousLine, firstLine) &&
      !listStack.has(firstLine.left - columnShift)
    ) {
      columnShift += firstLine.columnLeft - previousLine.columnLeft;
    }
    if (parseListMarker(text)) depths.set(paragraph, listStack.push(firstLine.left - columnShift));
    else listStack.clear();
  }
  return depths;
}

function createBodyBlock({ text, lines }: Paragraph, listDepth: number | undefined): DraftBlock {
  const fields = { ...getPageSpan(lines), label: readLabel(lines) };
  if (listDepth === undefined) {
    return { kind: 'paragraph', ...fields, text: parseSectionNumber(text)?.content ?? text };
  }
  return {
    kind: 'listItem',
    ...fields,
    text,
    depth: listDepth,
    isOrdered: Boolean(parseListMarker(text)?.ordinal),
  };
}

/** The emphasized words can wrap onto further lines. */
function readLabel(lines: Line[]): string {
  const boldLineCount = takeWhile(lines, (line) => line.fontStyle === 'bold').length;
  const prefixes = lines.slice(0, boldLineCount + 1).map((line) => line.emphasizedPrefix);
  return prefixes.join(' ').trim();
}

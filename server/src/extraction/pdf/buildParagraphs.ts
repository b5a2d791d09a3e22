import { groupBy, last, mapValues, median } from 'es-toolkit';
import { groupConsecutive, type NonEmptyArray } from '../collections.ts';
import { joinLines, type Vocabulary } from '../prose/joinLines.ts';
import { parseListMarker, parseSectionNumber } from '../prose/markers.ts';
import { hasOpenEnding, hasSentenceEnd, startsInLowercase } from '../prose/sentences.ts';
import type { Line, Paragraph } from './types.ts';

/** The place between `previous`, which ends `paragraphLines`, and `line`. */
interface LineBreak {
  paragraphLines: NonEmptyArray<Line>;
  previous: Line;
  line: Line;
  next: Line | undefined;
  /** The usual baseline distance within a paragraph at this font size, in points. */
  leading: number;
}

const MAX_SIZE_DIFFERENCE_RATIO = 0.07;
const DEFAULT_LEADING_EM = 1.3;
const MAX_LEADING_EM = 2.6;
const MAX_LEADING_RATIO = 1.22;
const MAX_MID_SENTENCE_LEADING_RATIO = 1.6;
const MIN_INDENT_EM = 0.7;
const RAGGED_MARGIN_EM = 1.5;
const LIST_ITEM_END = /[:;]$|[,;] (?:and|or)$/;

const PARAGRAPH_BREAK_RULES = [
  hasSizeChange,
  hasVerticalGap,
  startsWithMarker,
  hasStyleChange,
  hasIndentChange,
  followsShortLine,
];

/** Groups a document's lines into paragraphs, also across columns and pages. */
export function buildParagraphs(lines: Line[], vocabulary: Vocabulary): Paragraph[] {
  const leadings = measureLeadings(lines);
  const groups = groupConsecutive(lines, (line, paragraphLines, index) => {
    const leading = leadings[line.fontSize] ?? line.fontSize * DEFAULT_LEADING_EM;
    const lineBreak = {
      paragraphLines,
      previous: last(paragraphLines),
      line,
      next: lines[index + 1],
      leading,
    };
    return !PARAGRAPH_BREAK_RULES.some((isParagraphBreak) => isParagraphBreak(lineBreak));
  });
  return groups.map((group) => createParagraph(group, vocabulary));
}

export function createParagraph(lines: NonEmptyArray<Line>, vocabulary: Vocabulary): Paragraph {
  return {
    text: joinLines(
      lines.map((line) => line.text),
      vocabulary,
    ),
    lines,
    firstLine: lines[0],
    lastLine: last(lines),
  };
}

export function isSameColumn(previous: Line, line: Line): boolean {
  return previous.pageNumber === line.pageNumber && line.baseline > previous.baseline;
}

/** Measures, by font size, the baseline distance at line breaks within a sentence. */
function measureLeadings(lines: Line[]): Record<number, number> {
  const samples = lines.flatMap((line, index) => {
    const previous = lines[index - 1];
    if (!previous || !isSameColumn(previous, line) || !isMidSentence({ previous, line })) return [];
    const distance = line.baseline - previous.baseline;
    return distance < line.fontSize * MAX_LEADING_EM ? { fontSize: line.fontSize, distance } : [];
  });
  return mapValues(
    groupBy(samples, (sample) => sample.fontSize),
    (group) => median(group.map((sample) => sample.distance)),
  );
}

function isMidSentence({ previous, line }: Pick<LineBreak, 'previous' | 'line'>): boolean {
  return hasOpenEnding(previous.text) || (startsInLowercase(line.text) && !parseListMarker(line.text));
}

function hasMarker(line: Line): boolean {
  return parseListMarker(line.text) !== null || parseSectionNumber(line.text) !== null;
}

function hasSizeChange({ previous, line }: LineBreak): boolean {
  return Math.abs(previous.fontSize - line.fontSize) > line.fontSize * MAX_SIZE_DIFFERENCE_RATIO;
}

function hasVerticalGap(lineBreak: LineBreak): boolean {
  const { previous, line, leading } = lineBreak;
  if (!isSameColumn(previous, line)) {
    const isFinished = hasSentenceEnd(previous.text) || previous.fontStyle === 'bold';
    return line.pageNumber > previous.pageNumber + 1 || (isFinished && !isMidSentence(lineBreak));
  }
  const maxRatio =
    isMidSentence(lineBreak) && !hasRoomForNextWord(lineBreak)
      ? MAX_MID_SENTENCE_LEADING_RATIO
      : MAX_LEADING_RATIO;
  return line.baseline - previous.baseline > leading * maxRatio;
}

/** A sentence can wrap just before an inline "2)" or a dash, so those also need the previous line to be finished. */
function startsWithMarker(lineBreak: LineBreak): boolean {
  const { paragraphLines, previous, line } = lineBreak;
  if (!hasMarker(line)) return false;
  if (!/^[\w(–+-]/.test(line.text)) return true;
  const [first] = paragraphLines;
  const isSibling = hasMarker(first) && line.left < first.left + line.fontSize * MIN_INDENT_EM;
  return (
    isSibling ||
    hasSentenceEnd(previous.text) ||
    LIST_ITEM_END.test(previous.text) ||
    hasRoomForNextWord(lineBreak)
  );
}

function hasStyleChange(lineBreak: LineBreak): boolean {
  const { paragraphLines, previous, line } = lineBreak;
  if (isMidSentence(lineBreak)) return false;
  if (paragraphLines.length === 1 && previous.fontFamily !== line.fontFamily) return true;
  if (previous.fontStyle !== 'bold') {
    return (
      line.fontStyle === 'bold' || (hasSentenceEnd(previous.text) && line.emphasizedPrefix.endsWith(':'))
    );
  }
  const followsHeading = paragraphLines[0].fontStyle === 'bold' && !previous.text.endsWith('.');
  return followsHeading && line.emphasizedPrefix === '';
}

function hasIndentChange(lineBreak: LineBreak): boolean {
  const { paragraphLines, previous, line } = lineBreak;
  if (isMidSentence(lineBreak) || !isSameColumn(previous, line) || isCentered(lineBreak)) return false;
  const indentEm = (line.left - previous.left) / line.fontSize;
  if (paragraphLines.length > 1) return Math.abs(indentEm) > MIN_INDENT_EM;
  return indentEm > MIN_INDENT_EM && !hasMarker(previous) && /[.:]$/.test(previous.text);
}

function isCentered({ previous, line }: LineBreak): boolean {
  const indent = line.left - previous.left;
  return Math.abs(indent) > 1 && Math.abs(indent - (previous.right - line.right)) < line.fontSize / 2;
}

function followsShortLine(lineBreak: LineBreak): boolean {
  const { previous, line } = lineBreak;
  if (hasOpenEnding(previous.text) || isCentered(lineBreak)) return false;
  if (!startsInLowercase(line.text)) return hasRoomForNextWord(lineBreak);
  const isLeftHalfOnly = previous.right < (previous.columnLeft + previous.columnRight) / 2;
  return hasRoomForNextWord(lineBreak) && (isLeftHalfOnly || /[.:]$/.test(previous.text));
}

/** Text in a box wraps before the column's edge, so lines that are known to wrap give the margin. */
function hasRoomForNextWord({ paragraphLines, previous, line, next }: LineBreak): boolean {
  const wrappedLine = paragraphLines.at(-2);
  const isLineWrapped =
    next !== undefined &&
    isSameColumn(previous, line) &&
    !hasMarker(line) &&
    isMidSentence({ previous: line, line: next });
  let margin = previous.columnRight;
  if (wrappedLine && isSameColumn(wrappedLine, previous)) margin = wrappedLine.right;
  else if (isLineWrapped && !startsInLowercase(line.text)) margin = line.right;
  const firstWordLength = `${line.text} `.indexOf(' ');
  const firstWordWidth = ((line.right - line.left) * firstWordLength) / line.text.length;
  return previous.right + firstWordWidth + line.fontSize * RAGGED_MARGIN_EM < margin;
}
